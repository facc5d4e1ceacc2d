import { SyncError } from '@/lib/sync/syncError';

import { pullChanges, retryHeldRecords } from './pullChanges';
import { pushChanges } from './pushChanges';
import type { SyncContext } from './syncContext';
import { syncImages } from './syncImages';
import { readSyncState, updateSyncState } from './syncState';

/** Runs one sync. It can be interrupted at any await: the next one repeats the unfinished step. */
export async function runSync(context: SyncContext): Promise<void> {
  const { cloudStore, connectivity, storage, reportStatus } = context;
  const { pauseReason, cursor, lastSyncedAt } = await readSyncState(storage);
  if (pauseReason) throw new SyncError(pauseReason);
  if (!(await connectivity.isOnline())) throw new SyncError('unreachable');

  if (cursor !== null) await retryHeldRecords(context);
  await pullChanges(context, (restoredCount) => {
    if (lastSyncedAt === null)
      reportStatus({ activity: 'restoring', restoredCount, problem: null });
  });
  const isRecoveryCodeUnsaved = (await cloudStore.keyRecovery?.isCodeUnsaved()) ?? false;
  reportStatus({ activity: 'syncing', isRecoveryCodeUnsaved });
  // A push that lost to another device's version leaves that version to pull.
  if (await pushChanges(context)) await pullChanges(context);
  await syncImages(context);
  await updateSyncState(storage, { lastSyncedAt: Date.now(), retryAt: 0 });

  context.throwIfCancelled();
  await cloudStore.compactRecords?.();

  const [refusal] = (await readSyncState(storage)).refusals;
  if (refusal) throw new SyncError('rejected', { providerCode: refusal.providerCode });
}
