import { readChangeBatch, readChangesByKey } from '@/data/sync/changeQueue';
import { formatRecordKey, isTombstone, type CloudRecord } from '@/lib/sync/cloudRecord';

import type { Refusal } from '../cloud/cloudStore';
import type { SyncContext } from './syncContext';
import { readSyncState, updateSyncState } from './syncState';
import { verifyAccount } from './verifyAccount';

const PUSH_BATCH_SIZE = 1_000;

/** Pushing stops at this many refusals, which keeps the stored state small. */
const MAXIMUM_REFUSAL_COUNT = 1_000;

async function sendRecords(context: SyncContext, records: CloudRecord[]): Promise<Refusal[]> {
  const { cloudStore } = context;
  context.throwIfCancelled();
  // The account can change while a long sync is suspended in the background.
  await verifyAccount(context);
  const rows = records.filter((record) => !isTombstone(record));
  const tombstones = records.filter(isTombstone);
  return [
    ...(rows.length > 0 ? await cloudStore.pushRecords(rows) : []),
    ...(tombstones.length > 0 ? await cloudStore.deleteRecords(tombstones) : []),
  ];
}

async function retryRefusals(context: SyncContext): Promise<void> {
  const { database, storage, tables } = context;
  const { refusals } = await readSyncState(storage);
  if (refusals.length === 0) return;
  const records = await database.runQuery((reader) => readChangesByKey(reader, tables, refusals));
  await updateSyncState(storage, { refusals: await sendRecords(context, records) });
}

/** @returns `false` when there was nothing to push. */
async function pushNextBatch(context: SyncContext): Promise<boolean> {
  const { database, storage, tables } = context;
  const { pushedSequence, refusals } = await readSyncState(storage);
  if (refusals.length >= MAXIMUM_REFUSAL_COUNT) return false;
  const batch = await database.runQuery((reader) =>
    readChangeBatch(reader, tables, pushedSequence, PUSH_BATCH_SIZE),
  );
  if (!batch) return false;

  const newRefusals = await sendRecords(context, batch.records);
  const sentKeys = new Set(batch.records.map(formatRecordKey));
  const otherRefusals = refusals.filter((refusal) => !sentKeys.has(formatRecordKey(refusal)));
  await updateSyncState(storage, {
    pushedSequence: batch.lastSequence,
    refusals: [...otherRefusals, ...newRefusals],
  });
  return true;
}

/** Pushes the refused changes again, then the queue. Returns whether the queue had any. */
export async function pushChanges(context: SyncContext): Promise<boolean> {
  await retryRefusals(context);
  let hasPushed = false;
  while (await pushNextBatch(context)) hasPushed = true;
  return hasPushed;
}
