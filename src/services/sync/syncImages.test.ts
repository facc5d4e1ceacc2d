import { z } from 'zod';

import { openDatabase } from '@/data/database/openDatabase';
import { MIGRATIONS } from '@/data/migrations/migrations';
import { deleteRecords } from '@/data/records/writeRecords';
import { imageNameSchema } from '@/lib/images/imageName';
import { SyncError } from '@/lib/sync/syncError';
import { createFakeCloudStore } from '@dev/fakes/cloud/fakeCloudStore';
import { syncInOrder } from '@test/support/sync/deviceEdits';
import { createTestDevice } from '@test/support/sync/testDevice';
import { openTestConnection, seedRecords } from '@test/support/testDatabase';

import { deleteUnreferencedImages } from './syncImages';

const IMAGE_BYTES = Uint8Array.of(1, 2, 3);

const CREATE_PHOTOS = 'CREATE TABLE photos (id PRIMARY KEY, imageName, updatedAt, changeSequence)';

const photoTable = {
  name: 'photos',
  schema: z.object({ id: z.string(), imageName: imageNameSchema.nullable() }),
  imageFields: ['imageName'],
};

let cloud;
let phone;
let tablet;
let imageName;

async function createPhotoDevice() {
  const database = await openDatabase(await openTestConnection(), [...MIGRATIONS, CREATE_PHOTOS]);
  return createTestDevice(cloud, { database, tables: [photoTable] });
}

async function savePhoto({ database, imageStore }, id, bytes) {
  const photo = { id, imageName: await imageStore.saveImage(bytes) };
  await seedRecords(database, photoTable, [photo]);
  return photo.imageName;
}

function deletePhoto({ database }, id) {
  return database.runTransaction((writer) => deleteRecords(writer, photoTable, [id]));
}

beforeEach(async () => {
  cloud = createFakeCloudStore();
  phone = await createPhotoDevice();
  tablet = await createPhotoDevice();
  imageName = await savePhoto(phone, 'a', IMAGE_BYTES);
});

test('gives another device the image of a record', async () => {
  await syncInOrder(phone, tablet);

  expect(await tablet.imageStore.readImage(imageName)).toEqual(IMAGE_BYTES);
});

test('deletes the cloud image with its record', async () => {
  await phone.syncNow();

  await deletePhoto(phone, 'a');
  await phone.syncNow();

  expect(await cloud.findImages([imageName])).toEqual([]);
});

test('keeps a cloud image that another record still references', async () => {
  await savePhoto(phone, 'b', IMAGE_BYTES);
  await phone.syncNow();

  await deletePhoto(phone, 'a');
  await syncInOrder(phone, tablet);

  expect(await tablet.imageStore.listImageNames()).toEqual([imageName]);
});

test('uploads an image again when Undo brings its record back', async () => {
  await phone.syncNow();
  await deletePhoto(phone, 'a');
  await phone.syncNow();

  await seedRecords(phone.database, photoTable, [{ id: 'a', imageName }]);
  await phone.syncNow();

  expect(await cloud.downloadImage(imageName)).toEqual(IMAGE_BYTES);
});

test('a refused image does not block another', async () => {
  const otherName = await savePhoto(phone, 'b', Uint8Array.of(4));
  jest.spyOn(cloud, 'uploadImage').mockRejectedValueOnce(new SyncError('rejected'));

  await phone.syncNow();

  expect(await cloud.findImages([imageName, otherName])).toHaveLength(1);
});

test('the cleanup at launch deletes only unreferenced images', async () => {
  await phone.imageStore.saveImage(Uint8Array.of(4));

  await deleteUnreferencedImages(phone);

  expect(await phone.imageStore.listImageNames()).toEqual([imageName]);
});
