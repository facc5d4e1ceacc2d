import { SyncError } from '@/lib/sync/syncError';
import type { CloudProvider } from '@/lib/sync/syncStatus';

import type { CloudStore } from './cloudStore';

async function rejectRequest(): Promise<never> {
  throw new SyncError('unavailable');
}

/** The store of a build without the native module. */
export function createUnavailableCloudStore(provider: CloudProvider): CloudStore {
  return {
    provider,
    getStatus: async () => ({ state: 'unavailable' }),
    pullRecords: rejectRequest,
    pushRecords: rejectRequest,
    deleteRecords: rejectRequest,
    findImages: rejectRequest,
    uploadImage: rejectRequest,
    downloadImage: rejectRequest,
    deleteImage: rejectRequest,
    deleteCopy: rejectRequest,
  };
}
