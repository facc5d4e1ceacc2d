import { getSyncCoordinator } from '@/hooks/sync/useSyncCoordinator';

import { devCloudStore } from '../devCloudStore';
import { NORMAL_CONDITIONS } from '../fakes/cloud/fakeCloudStore';
import { simulateGoogleDrive } from '../fakes/cloud/simulateGoogleDrive';
import type { DevAction } from './devActions';

const { setConditions } = devCloudStore;

const CLOUD_CHANGES: Record<string, () => unknown> = {
  'Cloud works': () => setConditions(NORMAL_CONDITIONS),
  'Cloud latency 2 s': () => setConditions({ latencyMs: 2_000, pageSize: 100 }),
  'Cloud rate limit': () => setConditions({ outage: 'slow' }),
  'Cloud offline': () => setConditions({ outage: 'unreachable' }),
  'Cloud refuses accounts': () =>
    setConditions({ isRefused: ({ tableName }) => tableName === 'accounts' }),
  'Cloud full': () => setConditions({ isFull: true }),
  'Cloud signed out': () => setConditions({ accountId: null }),
  'Cloud account changed': () => setConditions({ accountId: 'account-b' }),
  'Cloud copy deleted': () => devCloudStore.deleteCopy(),
  'Cloud is Google Drive': () => simulateGoogleDrive(devCloudStore),
  'Cloud key missing': () => {
    simulateGoogleDrive(devCloudStore);
    setConditions({ ...NORMAL_CONDITIONS, isKeyMissing: true });
  },
};

export const CLOUD_ACTIONS: DevAction[] = Object.entries(CLOUD_CHANGES).map(
  ([label, changeCloud]) => ({
    label,
    async runAction(services) {
      await changeCloud();
      void getSyncCoordinator(services).syncNow();
    },
  }),
);
