import AsyncStorage from '@react-native-async-storage/async-storage';

import { RECORD_TABLES } from '@/data/records/recordTables';
import type { Services } from '@/services/services';
import { createSyncCoordinator, type SyncCoordinator } from '@/services/sync/syncCoordinator';
import { useSyncStore } from '@/stores/syncStore';

import { useServices } from '../app/useServices';

const coordinators = new WeakMap<Services, SyncCoordinator>();

/** Returns the one coordinator of `services`, which reports to the sync store. */
export function getSyncCoordinator(services: Services): SyncCoordinator {
  const coordinator =
    coordinators.get(services) ??
    createSyncCoordinator({
      ...services,
      storage: AsyncStorage,
      tables: RECORD_TABLES,
      reportStatus: (changes) => useSyncStore.setState(changes),
    });
  coordinators.set(services, coordinator);
  return coordinator;
}

export function useSyncCoordinator(): SyncCoordinator {
  return getSyncCoordinator(useServices());
}
