import type { SyncDependencies } from './syncContext';
import { deleteUnreferencedImages } from './syncImages';
import { createSyncScheduler, type SyncScheduler } from './syncScheduler';
import { INITIAL_SYNC_STATE, readSyncState, updateSyncState, type SyncState } from './syncState';
import { fetchAccountId, verifyAccount } from './verifyAccount';

export type EraseScope = 'phone' | 'phoneAndCloud';

/** Each of the user's decisions resolves once it is stored, and starts a sync without awaiting it. */
export interface SyncCoordinator extends Omit<SyncScheduler, 'runBetweenSyncs'> {
  turnOnSync(): Promise<void>;
  turnOffSync(): Promise<void>;
  /** Answers `accountChanged` or `copyDeleted`: merges this device with the current account. */
  approveUpload(): Promise<void>;
  /** Answers `keyMissing` without the code: deletes the cloud copy and uploads this device's data. */
  replaceCloudCopy(): Promise<void>;
  markRecoveryCodeSaved(): Promise<void>;
  /**
   * Runs `eraseLocalData` while no sync runs, and resets the queue and cursor.
   *
   * - `phone` leaves sync off, or the next pull would undo the erase. Turning it on restores.
   * - `phoneAndCloud` deletes the cloud copy first. If that fails, it rejects with a `SyncError`
   *   and the phone is not erased.
   *
   * @param eraseLocalData - Must empty the record tables and `tombstones`, and add no tombstone.
   */
  eraseData(scope: EraseScope, eraseLocalData: () => Promise<void>): Promise<void>;
}

export function createSyncCoordinator(dependencies: SyncDependencies): SyncCoordinator {
  const { cloudStore, storage } = dependencies;
  const { runBetweenSyncs, ...scheduler } = createSyncScheduler(dependencies);

  async function applyDecision(task: () => Promise<void>): Promise<void> {
    try {
      await runBetweenSyncs(task);
    } finally {
      void scheduler.syncNow();
    }
  }

  async function resumeSync(changes: Partial<SyncState>): Promise<void> {
    await updateSyncState(storage, { ...changes, pauseReason: null });
    dependencies.reportStatus({ activity: 'syncing', problem: null });
  }

  /** Never deletes the copy of an account that the user has not approved. */
  async function deleteCloudCopy(): Promise<void> {
    await verifyAccount(dependencies);
    await cloudStore.deleteCopy();
  }

  return {
    ...scheduler,

    startSyncing() {
      // A failed cleanup only leaves files for the next launch.
      deleteUnreferencedImages(dependencies).catch(() => undefined);
      return scheduler.startSyncing();
    },

    turnOnSync: () => applyDecision(() => resumeSync({})),

    turnOffSync: () =>
      applyDecision(() => updateSyncState(storage, { pauseReason: 'turnedOff', retryAt: 0 })),

    approveUpload: () =>
      applyDecision(async () => {
        const accountId = await fetchAccountId(cloudStore);
        await resumeSync({ accountId, cursor: null });
      }),

    replaceCloudCopy: () =>
      applyDecision(async () => {
        await deleteCloudCopy();
        await resumeSync({ cursor: null });
      }),

    async markRecoveryCodeSaved() {
      await cloudStore.keyRecovery?.markCodeSaved();
      dependencies.reportStatus({ isRecoveryCodeUnsaved: false });
    },

    eraseData: (scope, eraseLocalData) =>
      applyDecision(async () => {
        const wasSyncOn = (await readSyncState(storage)).pauseReason === null;
        if (scope === 'phoneAndCloud') await deleteCloudCopy();
        // The state is reset first: an old cursor over an empty database would never restore.
        await updateSyncState(storage, { ...INITIAL_SYNC_STATE, pauseReason: 'turnedOff' });
        await eraseLocalData();
        if (scope === 'phone') await updateSyncState(storage, { pauseReason: 'phoneErased' });
        else if (wasSyncOn) await resumeSync({});
      }),
  };
}
