import type { Database } from '@/data/database/database';
import { RECORD_TABLES } from '@/data/records/recordTables';
import { INITIAL_SYNC_STATUS, type SyncStatus } from '@/lib/sync/syncStatus';
import type { CloudStore } from '@/services/cloud/cloudStore';
import type { SyncDependencies } from '@/services/sync/syncContext';
import { createSyncCoordinator, type SyncCoordinator } from '@/services/sync/syncCoordinator';
import { createFakeConnectivity } from '@dev/fakes/fakeConnectivity';

import { createMemoryImageStore } from '../memoryImageStore';
import { openTestDatabase } from '../testDatabase';
import { createMemoryStorage } from './memoryStorage';

export interface TestDevice extends SyncDependencies, SyncCoordinator {
  status: SyncStatus;
}

/** Creates a new install, or a relaunch when `overrides` has an earlier device's stores. */
export async function createTestDevice(
  cloudStore: CloudStore,
  overrides: Partial<SyncDependencies> = {},
): Promise<TestDevice> {
  const status = { ...INITIAL_SYNC_STATUS };
  const dependencies: SyncDependencies = {
    cloudStore,
    connectivity: createFakeConnectivity(),
    database: overrides.database ?? (await openTestDatabase()),
    imageStore: createMemoryImageStore(),
    storage: createMemoryStorage(),
    tables: RECORD_TABLES,
    reportStatus: (changes) => Object.assign(status, changes),
    ...overrides,
  };
  return { ...dependencies, ...createSyncCoordinator(dependencies), status };
}

/** Returns every synced column of every row and tombstone, as sorted JSON texts. */
export function dumpSyncedData(database: Database): Promise<string[]> {
  return database.runQuery(async (reader) => {
    const lines: string[] = [];
    for (const tableName of [...RECORD_TABLES.map(({ name }) => name), 'tombstones']) {
      for (const row of await reader.queryRows<object>(`SELECT * FROM ${tableName}`)) {
        lines.push(JSON.stringify([tableName, { ...row, changeSequence: undefined }]));
      }
    }
    return lines.sort();
  });
}
