import { requeuePulledRecords } from '@/data/sync/changeQueue';
import { clearHeldRecords, hasHeldRecords, listKnownHeldRecords } from '@/data/sync/heldRecords';
import { mergePulledRecords } from '@/data/sync/mergePulledRecords';
import { isTombstone, type CloudRecord } from '@/lib/sync/cloudRecord';
import { splitIntoBatches } from '@/lib/sync/splitIntoBatches';

import { CopyLostError, type RecordPage } from '../cloud/cloudStore';
import type { SyncContext } from './syncContext';
import { readSyncState, updateSyncState } from './syncState';

/** Records per transaction. Screens read and write between transactions. */
const MERGE_BATCH_SIZE = 1_000;

async function mergeRecords(context: SyncContext, records: CloudRecord[]): Promise<void> {
  const { database, storage, tables } = context;
  const { pushedSequence } = await readSyncState(storage);
  for (const batch of splitIntoBatches(records, { maximumCount: MERGE_BATCH_SIZE })) {
    await database.runTransaction((writer) =>
      mergePulledRecords(writer, tables, batch, pushedSequence),
    );
  }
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
  let { cursor } = await readSyncState(storage);
  if (cursor === null) await requeueEverything(context);

  let recordCount = 0;
  let page: RecordPage;
  do {
    context.throwIfCancelled();
    page = await cloudStore.pullRecords(cursor);
    if (page.records.length > 0) await updateSyncState(storage, { isPullIncomplete: true });
    await mergeRecords(context, page.records);
    cursor = page.cursor;
    await updateSyncState(storage, { cursor, isPullIncomplete: page.hasMore });
    recordCount += page.records.filter((record) => !isTombstone(record)).length;
    if (recordCount > 0) reportProgress?.(recordCount);
  } while (page.hasMore);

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
