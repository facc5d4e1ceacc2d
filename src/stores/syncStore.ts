import { create } from 'zustand';

import { INITIAL_SYNC_STATUS, type SyncStatus } from '@/lib/sync/syncStatus';

export const useSyncStore = create<SyncStatus>()(() => INITIAL_SYNC_STATUS);
