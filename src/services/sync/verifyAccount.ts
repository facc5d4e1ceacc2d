import { SyncError } from '@/lib/sync/syncError';

import type { CloudStore } from '../cloud/cloudStore';
import type { SyncDependencies } from './syncContext';
import { readSyncState, updateSyncState } from './syncState';

export async function fetchAccountId(cloudStore: CloudStore): Promise<string> {
  const status = await cloudStore.getStatus();
  if (status.state !== 'available') throw new SyncError(status.state);
  return status.accountId;
}

/** Remembers the first account that the device sees, and rejects for any other. */
export async function verifyAccount({ cloudStore, storage }: SyncDependencies): Promise<void> {
  const accountId = await fetchAccountId(cloudStore);
  const state = await readSyncState(storage);
  if (state.accountId === null) await updateSyncState(storage, { accountId });
  else if (state.accountId !== accountId) throw new SyncError('accountChanged');
}
