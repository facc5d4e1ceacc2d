import {
  RECORD_FORMAT_VERSION,
  selectLatestVersions,
  type CloudRecord,
} from '@/lib/sync/cloudRecord';
import type { CloudStore, RecordPage } from '@/services/cloud/cloudStore';

import { buildTransaction } from '../ledgerFixtures';

/** Builds a version of a transaction with the given `note`. */
export function buildCloudRecord({
  id = 'transaction-1',
  note = '',
  ...overrides
}: Partial<CloudRecord> & { note?: string } = {}): CloudRecord {
  const content = JSON.stringify(buildTransaction({ id, note }));
  return {
    tableName: 'transactions',
    id,
    formatVersion: RECORD_FORMAT_VERSION,
    updatedAt: 1_000,
    content,
    ...overrides,
  };
}

/** Pulls every page after `since`, and keeps the latest version of each record. */
export async function pullAllPages(
  store: CloudStore,
  since: string | null = null,
): Promise<RecordPage> {
  let page = await store.pullRecords(since);
  const records = [...page.records];
  while (page.hasMore) {
    page = await store.pullRecords(page.cursor);
    records.push(...page.records);
  }
  return { ...page, records: selectLatestVersions(records) };
}
