import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openDatabase } from '@/data/database/openDatabase';
import { listRecords } from '@/data/records/readRecords';
import { RECORD_TABLES } from '@/data/records/recordTables';
import { createFileCipher } from '@/services/cloud/drive/fileCipher';
import { createFakeCloudStore } from '@dev/fakes/cloud/fakeCloudStore';

import { openDeviceStorage, restoreBytes } from '../support/archiveFixtures';
import { nodeCryptography } from '../support/sync/nodeCryptography';
import { createTestDevice } from '../support/sync/testDevice';
import { openTestConnection } from '../support/testDatabase';

const readFixture = (fileName) =>
  readFileSync(path.join(__dirname, '../fixtures/format-1', fileName));
const readBytes = (fileName) => Uint8Array.from(readFixture(fileName));
const expectedRecords = JSON.parse(readFixture('records.json'));
const cloudRecords = JSON.parse(readFixture('cloud-records.json'));

async function readRecordsByTable(database) {
  const recordsByTable = {};
  for (const table of RECORD_TABLES) {
    recordsByTable[table.name] = await database.runQuery((reader) =>
      listRecords(reader, table, 'ORDER BY id'),
    );
  }
  return recordsByTable;
}

test('opens a version 1 database whole', async () => {
  const database = await openDatabase(await openTestConnection(readBytes('longtally.db')));

  expect(await readRecordsByTable(database)).toMatchObject(expectedRecords);
});

test('pulls version 1 cloud records whole', async () => {
  const cloudStore = createFakeCloudStore();
  await cloudStore.pushRecords(cloudRecords);
  const device = await createTestDevice(cloudStore);
  await device.syncNow();

  expect(await readRecordsByTable(device.database)).toMatchObject(expectedRecords);
});

test('decrypts a version 1 Drive file', async () => {
  const cipher = createFileCipher(nodeCryptography, { getKey: async () => new Uint8Array(32) });
  const plaintext = await cipher.decryptFile(readBytes('drive-file.bin'));

  expect(JSON.parse(Buffer.from(plaintext))).toEqual(cloudRecords.slice(0, 1));
});

describe('a version 1 archive', () => {
  let storage;

  beforeAll(async () => {
    storage = await openDeviceStorage();
    await restoreBytes(storage, readBytes('archive.zip'));
  });

  test('restores its records whole', async () => {
    expect(await readRecordsByTable(storage.database)).toMatchObject(expectedRecords);
  });

  test('restores its goal image', async () => {
    const { imageName } = expectedRecords.goals.find((goal) => goal.imageName !== null);

    expect(await storage.imageStore.readImage(imageName)).toEqual(readBytes('goal-image.png'));
  });
});
