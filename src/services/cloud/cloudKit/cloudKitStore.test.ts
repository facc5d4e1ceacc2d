import { createFakeCloudKit } from '@dev/fakes/cloud/fakeCloudKit';
import { buildCloudRecord, pullAllPages } from '@test/support/sync/cloudFixtures';
import { nodeCryptography } from '@test/support/sync/nodeCryptography';

import { CopyLostError } from '../cloudStore';
import { ACCOUNT_STATUSES, ERROR_CODES } from './cloudKitModule';
import { createCloudKitStore } from './cloudKitStore';

let server;
let cloudKit;
let store;
let cursor;

beforeEach(async () => {
  ({ server, cloudKit } = createFakeCloudKit());
  store = createCloudKitStore(cloudKit, nodeCryptography);
  ({ cursor } = await store.pullRecords(null));
});

afterEach(() => jest.useRealTimers());

function pushIds(ids) {
  return store.pushRecords(ids.map((id) => buildCloudRecord({ id })));
}

async function pullIds(since = null) {
  return (await pullAllPages(store, since)).records.map(({ id }) => id);
}

test('keeps an id out of the unencrypted record name', async () => {
  await pushIds(['rule:corner market']);

  expect(server.zone.changeLog.at(-1).recordName).toMatch(/^[0-9a-f]{64}$/);
});

test('halves a batch that exceeds the limit of the server', async () => {
  server.maximumBatchCount = 2;

  await pushIds(['a', 'b', 'c', 'd', 'e']);

  expect(await pullIds()).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('saves the rest of a batch that one refused record rolled back', async () => {
  server.findItemError = ({ payload }) =>
    JSON.parse(payload).id === 'b' ? { code: ERROR_CODES.permissionFailure } : undefined;

  const refusals = await pushIds(['a', 'b', 'c']);

  expect(refusals).toEqual([
    { tableName: 'transactions', id: 'b', providerCode: 'permissionFailure' },
  ]);
  expect(await pullIds()).toEqual(['a', 'c']);
});

test('backs off after 3 overwrites that each meet a new conflict', async () => {
  const serverItem = {
    payload: JSON.stringify(buildCloudRecord({ updatedAt: 1 })),
    systemFields: 'tag',
  };
  server.findItemError = jest.fn(() => ({ code: ERROR_CODES.serverRecordChanged, serverItem }));

  await expect(pushIds(['a'])).rejects.toMatchObject({ problem: 'slow' });
  expect(server.findItemError).toHaveBeenCalledTimes(4);
});

test('does not overwrite a payload that it cannot parse', async () => {
  await pushIds(['a']);
  server.zone.changeLog.at(-1).payload = 'unknown envelope';

  await store.pushRecords([buildCloudRecord({ id: 'a', updatedAt: 9_000 })]);

  expect(server.zone.changeLog.at(-1).payload).toBe('unknown envelope');
});

test('pulls from the start when the change token has expired', async () => {
  await pushIds(['a']);
  const expiredCursor = JSON.stringify({ ...JSON.parse(cursor), token: '99:0' });

  expect(await pullIds(expiredCursor)).toEqual(['a']);
});

test('restores from an iCloud that is full', async () => {
  await pushIds(['a']);
  server.findItemError = () => ({ code: ERROR_CODES.quotaExceeded });

  expect(await pullIds()).toEqual(['a']);
});

test('reports a keychain reset as a lost copy', async () => {
  server.isKeychainReset = true;

  await expect(store.pullRecords(cursor)).rejects.toBeInstanceOf(CopyLostError);
});

test('replaces the zone after a keychain reset', async () => {
  server.isKeychainReset = true;

  await store.pullRecords(null);
  await pushIds(['a']);

  expect(await pullIds()).toEqual(['a']);
});

test('reports a restricted account', async () => {
  server.accountStatus = ACCOUNT_STATUSES.restricted;

  expect(await store.getStatus()).toEqual({ state: 'restricted' });
});

test.each([
  ['zoneBusy', 'slow'],
  ['serviceUnavailable', 'slow'],
  ['networkFailure', 'unreachable'],
  ['serverResponseLost', 'unreachable'],
  ['notAuthenticated', 'signedOut'],
  ['userDeletedZone', 'copyDeleted'],
  ['badContainer', 'rejected'],
  ['missingEntitlement', 'rejected'],
])('maps %s to %s', async (providerCode, problem) => {
  server.requestError = { code: ERROR_CODES[providerCode] };

  await expect(store.pullRecords(cursor)).rejects.toMatchObject({
    problem,
    details: { providerCode },
  });
});

test('passes on the retry delay of the server', async () => {
  server.requestError = { code: ERROR_CODES.requestRateLimited, retryAfterSeconds: 40 };

  await expect(pushIds(['a'])).rejects.toMatchObject({ details: { retryAfterSeconds: 40 } });
});

test('fails as slow when CloudKit does not answer', async () => {
  jest.useFakeTimers();
  cloudKit.fetchChanges = () => new Promise(() => undefined);

  const failure = store.pullRecords(cursor).catch((error) => error);
  await jest.advanceTimersByTimeAsync(90_000);

  expect(await failure).toMatchObject({ problem: 'slow' });
});
