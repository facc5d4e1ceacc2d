import type { Database } from '@/data/database/database';
import type { RecordTable } from '@/data/records/recordTable';
import type { SyncStatus } from '@/lib/sync/syncStatus';

import type { CloudStore } from '../cloud/cloudStore';
import type { Connectivity } from '../connectivity/connectivity';
import type { ImageStore } from '../images/imageStore';
import type { KeyValueStorage } from './syncState';

export interface SyncDependencies {
  cloudStore: CloudStore;
  connectivity: Connectivity;
  database: Database;
  imageStore: ImageStore;
  storage: KeyValueStorage;
  tables: readonly RecordTable[];
  reportStatus(changes: Partial<SyncStatus>): void;
}

/** What the steps of a sync receive. */
export interface SyncContext extends SyncDependencies {
  /** Called between requests, so that an erase does not wait for a long sync. */
  throwIfCancelled(): void;
}
