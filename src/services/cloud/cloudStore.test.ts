// The contract of `CloudStore`, which the fake and both release adapters must meet.
import { buildCloudRecord, pullAllPages } from '@test/support/sync/cloudFixtures';
import { TEST_CLOUDS } from '@test/support/sync/testClouds';

const IMAGE_NAME = 'a'.repeat(64);
const IMAGE_BYTES = Uint8Array.of(255, 216, 0, 13, 10);

describe.each(TEST_CLOUDS)('$name', ({ createCloud }) => {
  let cloud;
  let store;
  let cursor;

  beforeEach(async () => {
    cloud = createCloud();
    store = cloud.connectDevice();
    ({ cursor } = await store.pullRecords(null));
  });

  async function pullOnNewDevice() {
    return (await pullAllPages(cloud.connectDevice())).records;
  }

  async function connectOtherDevice() {
    const otherStore = cloud.connectDevice();
    await otherStore.pullRecords(null);
    return otherStore;
  }

  test('reports the signed-in account', async () => {
    expect(await store.getStatus()).toEqual({ state: 'available', accountId: 'account-a' });
  });

  test('reports being signed out', async () => {
    cloud.setFault('signedOut');

    expect(await store.getStatus()).toEqual({ state: 'signedOut' });
  });

  test('gives another device a pushed record unchanged', async () => {
    const record = buildCloudRecord({ note: 'Café 🥐 "quoted"\r\n\u0000 \\ end' });

    await store.pushRecords([record]);

    expect(await pullOnNewDevice()).toEqual([record]);
  });

  test('delivers every record of a push that spans several pages', async () => {
    const note = 'x'.repeat(3_000);

    await store.pushRecords(
      Array.from({ length: 1_100 }, (_, index) => buildCloudRecord({ id: `id-${index}`, note })),
    );

    expect(await pullOnNewDevice()).toHaveLength(1_100);
  });

  test('pulls only what arrived after the cursor, however old its updatedAt', async () => {
    await store.pushRecords([buildCloudRecord({ id: 'recent', updatedAt: 9_000 })]);
    const page = await pullAllPages(store, cursor);
    const offlineEdit = buildCloudRecord({ id: 'old', updatedAt: 5 });

    await (await connectOtherDevice()).pushRecords([offlineEdit]);

    expect((await pullAllPages(store, page.cursor)).records).toEqual([offlineEdit]);
  });

  test.each([
    ['a later edit replaces an earlier one', { updatedAt: 1 }, { updatedAt: 2 }, 2],
    ['an earlier edit leaves a later one', { updatedAt: 2 }, { updatedAt: 1 }, 2],
    [
      'a later edit leaves a newer format',
      { updatedAt: 1, formatVersion: 99 },
      { updatedAt: 2 },
      1,
    ],
  ])('%s', async (_title, stored, pushed, expectedUpdatedAt) => {
    await store.pushRecords([buildCloudRecord(stored)]);

    await store.pushRecords([buildCloudRecord(pushed)]);

    expect(await pullOnNewDevice()).toMatchObject([{ updatedAt: expectedUpdatedAt }]);
  });

  test('keeps a tombstone when an older edit arrives after it', async () => {
    const tombstone = buildCloudRecord({ updatedAt: 2, content: null });
    await store.deleteRecords([tombstone]);

    await store.pushRecords([buildCloudRecord({ updatedAt: 1 })]);

    expect(await pullOnNewDevice()).toEqual([tombstone]);
  });

  test('accepts a repeated push', async () => {
    await store.pushRecords([buildCloudRecord()]);

    expect(await store.pushRecords([buildCloudRecord()])).toEqual([]);
  });

  test.each(['unreachable', 'slow', 'quotaExceeded'])('fails a push as %s', async (problem) => {
    cloud.setFault(problem);

    await expect(store.pushRecords([buildCloudRecord()])).rejects.toMatchObject({ problem });
  });

  test('gives another device an uploaded image', async () => {
    await store.uploadImage(IMAGE_NAME, IMAGE_BYTES);

    expect(await (await connectOtherDevice()).downloadImage(IMAGE_NAME)).toEqual(IMAGE_BYTES);
  });

  test('finds only the images that it has', async () => {
    await store.uploadImage(IMAGE_NAME, IMAGE_BYTES);

    expect(await store.findImages([IMAGE_NAME, 'b'.repeat(64)])).toEqual([IMAGE_NAME]);
  });

  test('deletes an image that was uploaded twice', async () => {
    await store.uploadImage(IMAGE_NAME, IMAGE_BYTES);
    await store.uploadImage(IMAGE_NAME, IMAGE_BYTES);

    await store.deleteImage(IMAGE_NAME);

    expect(await (await connectOtherDevice()).downloadImage(IMAGE_NAME)).toBeNull();
  });

  test('is empty after its copy is deleted', async () => {
    await store.pushRecords([buildCloudRecord()]);

    await store.deleteCopy();

    expect(await pullOnNewDevice()).toEqual([]);
  });

  test('reports a copy that another device deleted', async () => {
    await cloud.connectDevice().deleteCopy();

    await expect(store.pullRecords(cursor)).rejects.toMatchObject({ problem: 'copyDeleted' });
  });

  test('reports a deleted copy after another device has started a new one', async () => {
    await cloud.connectDevice().deleteCopy();
    await (await connectOtherDevice()).pushRecords([buildCloudRecord()]);

    await expect(store.pullRecords(cursor)).rejects.toMatchObject({ problem: 'copyDeleted' });
  });
});
