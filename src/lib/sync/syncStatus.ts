export type CloudProvider = 'iCloud' | 'Google Drive';

/** Why the last sync did not finish. */
export type SyncProblem =
  | 'slow'
  | 'unreachable'
  | 'signedOut'
  /** The build has no cloud module, or the phone has no Google Play services. */
  | 'unavailable'
  | 'quotaExceeded'
  | 'restricted'
  | 'rejected'
  /** The cloud copy is encrypted with a key that this device lacks. */
  | 'keyMissing'
  /** The user deleted the cloud copy, in the system's settings or on another device. */
  | 'copyDeleted'
  | 'accountChanged'
  | 'turnedOff'
  /** Sync is off because this phone was erased and the cloud copy was kept. */
  | 'phoneErased'
  | 'deviceError';

export interface SyncStatus {
  activity: 'idle' | 'syncing' | 'restoring';
  /** Records received so far, while `activity` is `restoring`. */
  restoredCount: number;
  problem: SyncProblem | null;
  /** The provider's own name for the problem. */
  providerCode: string | null;
  /** Local changes that are not in the cloud, refused ones included. */
  queuedCount: number;
  /** Whether the cloud holds data that this version of the app cannot read. */
  hasUnreadableData: boolean;
  /** Whether the user has yet to save the code that unlocks the cloud copy. */
  isRecoveryCodeUnsaved: boolean;
  /** Epoch milliseconds. */
  lastSyncedAt: number | null;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  activity: 'syncing',
  restoredCount: 0,
  problem: null,
  providerCode: null,
  queuedCount: 0,
  hasUnreadableData: false,
  isRecoveryCodeUnsaved: false,
  lastSyncedAt: null,
};

export function isSyncOff(problem: SyncProblem | null): boolean {
  return problem === 'turnedOff' || problem === 'phoneErased';
}
