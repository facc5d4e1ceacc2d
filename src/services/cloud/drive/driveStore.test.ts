import { createErrorResponse, createFakeDriveServer } from '@dev/fakes/cloud/fakeDriveServer';
import { FAKE_RECOVERY_CODE } from '@dev/fakes/cloud/simulateGoogleDrive';
import { buildCloudRecord, pullAllPages } from '@test/support/sync/cloudFixtures';
import { createDriveDependencies } from '@test/support/sync/testClouds';

import { createDriveStore } from './driveStore';

let server;
let dependencies;
let store;
let cursor;

beforeEach(async () => {
  server = createFakeDriveServer();
  dependencies = createDriveDependencies(server);
  store = createDriveStore(dependencies);
  ({ cursor } = await store.pullRecords(null));
  await store.pushRecords([buildCloudRecord()]);
});

afterEach(() => jest.useRealTimers());

test('stores no readable content', () => {
  const storedBytes = Buffer.concat([...server.files.values()].map(({ bytes }) => bytes));

  expect(storedBytes.toString('latin1')).not.toMatch(/Corner Market|transactions/);
});

test('skips and reports a file whose bytes were altered', async () => {
  [...server.files.values()].at(-1).bytes[30] ^= 1;

  expect(await pullAllPages(store)).toMatchObject({ records: [], hasSkippedData: true });
});

test('reads every page of the listing', async () => {
  for (let index = 0; index < 120; index++)
    await store.pushRecords([buildCloudRecord({ id: `id-${index}` })]);

  expect((await pullAllPages(store)).records).toHaveLength(121);
});

test('does not take a lagging listing for a deleted copy', async () => {
  server.interceptRequest = ({ pathname }) =>
    pathname === '/drive/v3/files' ? Response.json({ files: [] }) : undefined;

  expect((await store.pullRecords(cursor)).records).toEqual([]);
});

test('uploads an image above the multipart limit', async () => {
  await store.uploadImage('large', new Uint8Array(6_000_000));

  expect((await store.downloadImage('large')).length).toBe(6_000_000);
});

describe('authorization', () => {
  test('authorizes again after a 401', async () => {
    server.validAccessToken = 'token-2';

    expect((await pullAllPages(store)).records).toHaveLength(1);
  });

  test('becomes available after consent', async () => {
    dependencies.googleAccount.errorCode = 'CONSENT_REQUIRED';

    await store.requestAccess();

    expect(await store.getStatus()).toMatchObject({ state: 'available' });
  });

  test('stays signed out when the user closes the consent sheet', async () => {
    dependencies.googleAccount.errorCode = 'CANCELED';

    await store.requestAccess();

    expect(await store.getStatus()).toEqual({ state: 'signedOut' });
  });

  test('is unavailable without Play services', async () => {
    dependencies.googleAccount.errorCode = 'NO_PLAY_SERVICES';

    expect(await store.getStatus()).toEqual({ state: 'unavailable' });
  });
});

describe('errors', () => {
  test.each([
    [401, 'authError', 'signedOut'],
    [403, 'userRateLimitExceeded', 'slow'],
    [403, 'domainPolicy', 'restricted'],
    [403, 'accessNotConfigured', 'rejected'],
    [503, 'backendError', 'slow'],
  ])('maps %i %s to %s', async (status, reason, problem) => {
    server.interceptRequest = () => createErrorResponse(status, reason);

    await expect(store.pullRecords(cursor)).rejects.toMatchObject({ problem });
  });

  test('passes on Retry-After', async () => {
    server.interceptRequest = () =>
      createErrorResponse(429, 'rateLimitExceeded', { 'Retry-After': '40' });

    await expect(store.pullRecords(cursor)).rejects.toMatchObject({
      details: { retryAfterSeconds: 40 },
    });
  });

  test('aborts a request that gets no answer, as slow', async () => {
    jest.useFakeTimers();
    server.interceptRequest = (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

    const failure = store.pullRecords(cursor).catch((error) => error);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await failure).toMatchObject({ problem: 'slow' });
  });
});

describe('the key', () => {
  let newPhoneStore;

  beforeEach(async () => {
    newPhoneStore = createDriveStore(createDriveDependencies(server));
    await expect(newPhoneStore.pullRecords(null)).rejects.toMatchObject({ problem: 'keyMissing' });
  });

  test('comes from the recovery code on a phone without the Android backup', async () => {
    await newPhoneStore.keyRecovery.addRecoveryCode(await store.keyRecovery.getRecoveryCode());

    expect((await pullAllPages(newPhoneStore)).records).toEqual([buildCloudRecord()]);
  });

  test('is not taken from the code of another key', async () => {
    expect(await newPhoneStore.keyRecovery.addRecoveryCode(FAKE_RECOVERY_CODE)).toBe(false);
  });

  test('is not needed to start over', async () => {
    await newPhoneStore.deleteCopy();

    expect((await pullAllPages(newPhoneStore)).records).toEqual([]);
  });

  test('keeps its recovery code when a deleted copy is created again', async () => {
    const savedCode = await store.keyRecovery.getRecoveryCode();

    await store.deleteCopy();
    await store.pullRecords(null);

    expect(await store.keyRecovery.getRecoveryCode()).toBe(savedCode);
  });

  test('works when Block Store fails', async () => {
    dependencies.googleAccount.storeBackupEntry = () => Promise.reject(new Error('unavailable'));

    expect((await pullAllPages(createDriveStore(dependencies))).records).toHaveLength(1);
  });

  test('counts as unsaved until the user confirms saving its code', async () => {
    expect(await store.keyRecovery.isCodeUnsaved()).toBe(true);

    await store.keyRecovery.markCodeSaved();

    expect(await store.keyRecovery.isCodeUnsaved()).toBe(false);
  });
});
