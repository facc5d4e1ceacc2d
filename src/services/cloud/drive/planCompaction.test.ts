import { createErrorResponse, createFakeDriveServer } from '@dev/fakes/cloud/fakeDriveServer';
import { buildCloudRecord, pullAllPages } from '@test/support/sync/cloudFixtures';
import { createDriveDependencies } from '@test/support/sync/testClouds';

import { createDriveStore } from './driveStore';

const LARGE_NOTE = 'x'.repeat(150_000);
const TOMBSTONE = buildCloudRecord({ updatedAt: 2_000, content: null });

let server;
let dependencies;
let store;

beforeEach(async () => {
  server = createFakeDriveServer();
  dependencies = createDriveDependencies(server);
  store = createDriveStore(dependencies);
  await store.pullRecords(null);
});

afterEach(() => jest.restoreAllMocks());

async function pushSmallFiles(fileCount) {
  for (let index = 0; index < fileCount; index++)
    await store.pushRecords([buildCloudRecord({ id: `id-${index}` })]);
}

function listFileKinds() {
  return [...server.files.values()].map(({ name }) => name.split('-')[0]);
}

test('leaves 50 small files alone', async () => {
  await pushSmallFiles(50);

  await store.compactRecords();

  expect(listFileKinds()).not.toContain('merged');
});

test('merges 51 small files into one', async () => {
  await pushSmallFiles(51);

  await store.compactRecords();

  expect(listFileKinds()).toEqual(['copy', 'merged']);
});

test('removes deleted content from a large file and keeps the tombstone', async () => {
  await store.pushRecords([buildCloudRecord({ note: LARGE_NOTE })]);
  await store.deleteRecords([TOMBSTONE]);

  await store.compactRecords();

  expect((await store.pullRecords(null)).records).toEqual([TOMBSTONE]);
});

test('does not rewrite a large file that has no superseded version', async () => {
  await store.pushRecords([buildCloudRecord({ id: 'other', note: LARGE_NOTE })]);
  await store.deleteRecords([TOMBSTONE]);

  await store.compactRecords();

  expect(listFileKinds()).toEqual(['copy', 'records', 'merged']);
});

test.each([
  [23, ['copy', 'merged', 'tombstones']],
  [25, ['copy', 'merged']],
])('%i hours after a compaction, another deletion leaves %j', async (hourCount, expectedKinds) => {
  await store.deleteRecords([TOMBSTONE]);
  await store.compactRecords();
  await store.deleteRecords([{ ...TOMBSTONE, id: 'other' }]);
  const laterTime = Date.now() + hourCount * 3_600_000;
  jest.spyOn(Date, 'now').mockReturnValue(laterTime);

  await store.compactRecords();

  expect(listFileKinds()).toEqual(expectedKinds);
});

test('keeps a record of a newer format over a later tombstone', async () => {
  const newerRecord = buildCloudRecord({ formatVersion: 99 });
  await store.pushRecords([newerRecord]);
  await store.deleteRecords([TOMBSTONE]);

  await store.compactRecords();

  expect((await store.pullRecords(null)).records).toEqual([newerRecord]);
});

test('never deletes a file that it cannot decrypt', async () => {
  await pushSmallFiles(52);
  [...server.files.values()][1].bytes[0] = 2;
  await pullAllPages(store);

  await store.compactRecords();

  expect(listFileKinds()).toEqual(['copy', 'records', 'merged']);
});

test('loses nothing when the merged file cannot be uploaded', async () => {
  await pushSmallFiles(51);
  server.interceptRequest = (_url, { method }) =>
    method === 'POST' ? createErrorResponse(503, 'backendError') : undefined;

  await expect(store.compactRecords()).rejects.toMatchObject({ problem: 'slow' });

  expect((await pullAllPages(store)).records).toHaveLength(51);
});

test('lists again when another device compacts during a pull', async () => {
  await pushSmallFiles(51);
  const otherStore = createDriveStore({
    ...dependencies,
    async fetch(url, request) {
      const response = await server.fetch(url, request);
      if (url.includes('spaces=appDataFolder')) await store.compactRecords();
      return response;
    },
  });

  expect((await pullAllPages(otherStore)).records).toHaveLength(51);
});
