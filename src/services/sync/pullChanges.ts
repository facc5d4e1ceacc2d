import { sum } from 'd3-array';

import { requeuePulledRecords } from '@/data/sync/changeQueue';
import { clearHeldRecords, hasHeldRecords, listKnownHeldRecords } from '@/data/sync/heldRecords';
import { mergePulledRecords } from '@/data/sync/mergePulledRecords';
import { isTombstone, type CloudRecord } from '@/lib/sync/cloudRecord';
import { splitIntoBatches } from '@/lib/sync/splitIntoBatches';

import { CopyLostError, type RecordPage } from '../cloud/cloudStore';
import type { SyncContext } from './syncContext';
import { readSyncState, updateSyncState } from './syncState';
import { verifyAccount } from './verifyAccount';

/** Records per SQL statement. */
const MERGE_BATCH_SIZE = 2_000;

/** Records per transaction, at most. Screens read and write between transactions. */
const MAXIMUM_COMMIT_SIZE = 10_000;

/** A commit rewrites more index pages as the tables grow, so later commits hold more records. */
function getCommitSize(pulledCount: number): number {
  return Math.min(MAXIMUM_COMMIT_SIZE, Math.max(MERGE_BATCH_SIZE, pulledCount / 5));
}

async function mergeRecords(context: SyncContext, records: CloudRecord[]): Promise<void> {
  if (records.length === 0) return;
  const { database, storage, tables } = context;
  const { pushedSequence } = await readSyncState(storage);
  await database.runTransaction(async (writer) => {
    for (const batch of splitIntoBatches(records, { maximumCount: MERGE_BATCH_SIZE })) {
      await mergePulledRecords(writer, tables, batch, pushedSequence);
    }
  });
}

async function commitPages(context: SyncContext, pages: RecordPage[]): Promise<void> {
  const lastPage = pages.at(-1);
  if (!lastPage) return;
  const records = pages.flatMap((page) => page.records);
  if (records.length > 0) await updateSyncState(context.storage, { isPullIncomplete: true });
  await mergeRecords(context, records);
  const { cursor, hasMore } = lastPage;
  await updateSyncState(context.storage, { cursor, isPullIncomplete: hasMore });
}

/** Without a cursor nothing is known to be in the cloud. The pull then dequeues what is there. */
async function requeueEverything({ database, storage, tables }: SyncContext): Promise<void> {
  await database.runTransaction(async (writer) => {
    await clearHeldRecords(writer);
    await requeuePulledRecords(writer, tables);
  });
  await updateSyncState(storage, {
    pushedSequence: 0,
    refusals: [],
    imageNames: [],
    lastSyncedAt: null,
  });
}

async function pullPages(
  context: SyncContext,
  reportProgress?: (recordCount: number) => void,
): Promise<void> {
  const { cloudStore, database, storage } = context;
  await verifyAccount(context);
  let { cursor } = await readSyncState(storage);
  if (cursor === null) await requeueEverything(context);

  // Small pages share a commit, because each commit reruns the queries of the open screens.
  const pendingPages: RecordPage[] = [];
  let recordCount = 0;
  let page: RecordPage;
  try {
    do {
      context.throwIfCancelled();
      page = await cloudStore.pullRecords(cursor);
      cursor = page.cursor;
      pendingPages.push(page);
      recordCount += page.records.filter((record) => !isTombstone(record)).length;
      if (recordCount > 0) reportProgress?.(recordCount);
      const pendingCount = sum(pendingPages, ({ records }) => records.length);
      if (pendingCount >= getCommitSize(recordCount)) {
        await commitPages(context, pendingPages.splice(0));
      }
    } while (page.hasMore);
  } finally {
    await commitPages(context, pendingPages);
  }

  const hasUnreadableData = page.hasSkippedData || (await database.runQuery(hasHeldRecords));
  context.reportStatus({ hasUnreadableData });
}

/** @param reportProgress - Receives the number of records so far, after each page. */
export async function pullChanges(
  context: SyncContext,
  reportProgress?: (recordCount: number) => void,
): Promise<void> {
  try {
    await pullPages(context, reportProgress);
  } catch (error) {
    if (!(error instanceof CopyLostError)) throw error;
    await updateSyncState(context.storage, { cursor: null });
    await pullPages(context, reportProgress);
  }
}

/** Merges the held records that an update of the app has made readable. */
export async function retryHeldRecords(context: SyncContext): Promise<void> {
  const { database, tables } = context;
  const records = await database.runQuery((reader) => listKnownHeldRecords(reader, tables));
  await mergeRecords(context, records);
}
