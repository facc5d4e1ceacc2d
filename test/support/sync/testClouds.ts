import { ACCOUNT_STATUSES, ERROR_CODES } from '@/services/cloud/cloudKit/cloudKitModule';
import { createCloudKitStore } from '@/services/cloud/cloudKit/cloudKitStore';
import type { CloudStore } from '@/services/cloud/cloudStore';
import type { DriveDependencies } from '@/services/cloud/drive/driveDependencies';
import { createDriveStore } from '@/services/cloud/drive/driveStore';
import { createFakeCloudKit } from '@dev/fakes/cloud/fakeCloudKit';
import { createFakeCloudStore } from '@dev/fakes/cloud/fakeCloudStore';
import {
  createErrorResponse,
  createFakeDriveServer,
  type FakeDriveServer,
} from '@dev/fakes/cloud/fakeDriveServer';
import { createFakeGoogleAccount } from '@dev/fakes/cloud/fakeGoogleAccount';

import { createMemoryStorage } from './memoryStorage';
import { nodeCryptography } from './nodeCryptography';

export const CLOUD_FAULTS = [
  'unreachable',
  'slow',
  'signedOut',
  'quotaExceeded',
  'rejected',
] as const;

/** The record that the `rejected` fault refuses. Drive refuses whole uploads instead. */
const REFUSED_RECORD_ID = 'record-0';

/** Wraps the object through which a store reaches the outside, to inject crashes. */
export type WrapBoundary = <Boundary extends object>(boundary: Boundary) => Boundary;

/** One user's cloud, which any number of devices can connect to. */
export interface TestCloud {
  connectDevice(wrapBoundary?: WrapBoundary): CloudStore;
  setFault(fault: (typeof CLOUD_FAULTS)[number] | null): void;
}

const keepBoundary: WrapBoundary = (boundary) => boundary;

function createFakeTestCloud(): TestCloud {
  const store = createFakeCloudStore();
  return {
    connectDevice: (wrapBoundary = keepBoundary) => wrapBoundary(store),
    setFault: (fault) =>
      store.setConditions({
        outage: fault === 'unreachable' || fault === 'slow' ? fault : null,
        accountId: fault === 'signedOut' ? null : 'account-a',
        isFull: fault === 'quotaExceeded',
        isRefused: ({ id }) => fault === 'rejected' && id === REFUSED_RECORD_ID,
      }),
  };
}

function createCloudKitTestCloud(): TestCloud {
  const { server, cloudKit } = createFakeCloudKit();
  return {
    connectDevice: (wrapBoundary = keepBoundary) =>
      createCloudKitStore(wrapBoundary(cloudKit), nodeCryptography),
    setFault(fault) {
      server.accountStatus = ACCOUNT_STATUSES[fault === 'signedOut' ? 'noAccount' : 'available'];
      server.requestError = null;
      if (fault === 'unreachable') server.requestError = { code: ERROR_CODES.networkUnavailable };
      if (fault === 'slow') server.requestError = { code: ERROR_CODES.requestRateLimited };
      server.findItemError = ({ payload }) => {
        if (fault === 'quotaExceeded') return { code: ERROR_CODES.quotaExceeded };
        const isRefused = fault === 'rejected' && payload.includes(`"${REFUSED_RECORD_ID}"`);
        return isRefused ? { code: ERROR_CODES.serverRejectedRequest } : undefined;
      };
    },
  };
}

/** Returns the dependencies of a new install, whose secure store is empty. */
export function createDriveDependencies(
  server: FakeDriveServer,
  googleAccount: DriveDependencies['googleAccount'] = createFakeGoogleAccount(server),
): DriveDependencies {
  const { getItem, setItem } = createMemoryStorage();
  const secureStore = { getItemAsync: getItem, setItemAsync: setItem };
  return { cryptography: nodeCryptography, fetch: server.fetch, googleAccount, secureStore };
}

function createDriveTestCloud(): TestCloud {
  const server = createFakeDriveServer();
  const googleAccount = createFakeGoogleAccount(server);
  return {
    connectDevice: (wrapBoundary = keepBoundary) =>
      createDriveStore(createDriveDependencies(wrapBoundary(server), wrapBoundary(googleAccount))),
    setFault(fault) {
      googleAccount.errorCode = fault === 'signedOut' ? 'CONSENT_REQUIRED' : null;
      server.interceptRequest = (_url, { method }) => {
        if (fault === 'unreachable') throw new TypeError('fetch failed');
        if (fault === 'slow') return createErrorResponse(429, 'rateLimitExceeded');
        if (method !== 'POST') return undefined;
        if (fault === 'quotaExceeded') return createErrorResponse(403, 'storageQuotaExceeded');
        return fault === 'rejected' ? createErrorResponse(400, 'badRequest') : undefined;
      };
    },
  };
}

/** The fake, and each release adapter over the stand-in for its platform. */
export const TEST_CLOUDS = [
  { name: 'fake', createCloud: createFakeTestCloud },
  { name: 'CloudKit', createCloud: createCloudKitTestCloud },
  { name: 'Drive', createCloud: createDriveTestCloud },
];
