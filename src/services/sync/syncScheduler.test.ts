import { SyncError } from '@/lib/sync/syncError';
import { createFakeCloudStore } from '@dev/fakes/cloud/fakeCloudStore';
import { saveNotes } from '@test/support/sync/deviceEdits';
import { createTestDevice } from '@test/support/sync/testDevice';

let cloud;
let phone;
let stopSyncing;

beforeEach(async () => {
  cloud = createFakeCloudStore();
  phone = await createTestDevice(cloud);
  jest.useFakeTimers({ now: 0 });
  stopSyncing = phone.startSyncing();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function rateLimitNextPull(retryAfterSeconds) {
  jest
    .spyOn(cloud, 'pullRecords')
    .mockRejectedValueOnce(new SyncError('slow', { retryAfterSeconds }));
}

test('sends edits made in quick succession as one push', async () => {
  const pushRecords = jest.spyOn(cloud, 'pushRecords');

  await saveNotes(phone, { a: '' });
  await jest.advanceTimersByTimeAsync(2_000);
  await saveNotes(phone, { b: '' });
  await jest.advanceTimersByTimeAsync(3_000);

  expect(pushRecords.mock.calls).toMatchObject([[[{ id: 'a' }, { id: 'b' }]]]);
});

test('sets no timer once the queue is empty', async () => {
  await saveNotes(phone, { a: '' });

  await jest.advanceTimersByTimeAsync(10_000);

  expect(jest.getTimerCount()).toBe(0);
});

test('keeps the queue while offline, and pushes it on reconnect', async () => {
  phone.connectivity.setOnline(false);
  await saveNotes(phone, { a: '' });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(phone.status).toMatchObject({ problem: 'unreachable', queuedCount: 1 });

  phone.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.status).toMatchObject({ problem: null, queuedCount: 0 });
});

test('doubles the wait between attempts on a slow store', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const attemptTimes = [];
  cloud.getStatus = async () => {
    attemptTimes.push(Date.now());
    throw new SyncError('slow');
  };

  await phone.syncNow();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(attemptTimes).toEqual([0, 4_000, 12_000, 28_000]);
});

test('an edit waits for the retry time that the store asked for', async () => {
  rateLimitNextPull(60);
  await phone.syncNow();

  await saveNotes(phone, { a: '' });
  await jest.advanceTimersByTimeAsync(120_000);

  expect(phone.status).toMatchObject({ queuedCount: 0, lastSyncedAt: 60_000 });
});

test('a relaunch waits for the retry time that the store asked for', async () => {
  rateLimitNextPull(60);
  await phone.syncNow();
  stopSyncing();
  const relaunched = await createTestDevice(cloud, {
    database: phone.database,
    storage: phone.storage,
  });

  relaunched.startSyncing();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(relaunched.status.lastSyncedAt).toBe(60_000);
});

test('reports a storage failure as a device error', async () => {
  phone.storage.getItem = () => Promise.reject(new Error('disk I/O error'));

  await phone.syncNow();

  expect(phone.status).toMatchObject({ activity: 'idle', problem: 'deviceError' });
});
