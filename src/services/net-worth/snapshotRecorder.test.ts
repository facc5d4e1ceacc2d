import { accountTable } from '@/data/accounts/accountTable';
import { holdingTable } from '@/data/holdings/holdingTable';
import { saveQuotes } from '@/data/holdings/quotes';
import { holdingSnapshotTable } from '@/data/net-worth/holdingSnapshotTable';
import { deleteRecords } from '@/data/records/writeRecords';
import { buildHolding } from '@test/support/holdingFixtures';
import { buildAccount } from '@test/support/ledgerFixtures';
import { openTestDatabase, readRecords, seedRecords } from '@test/support/testDatabase';

import { startSnapshotRecorder } from './snapshotRecorder';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
  jest.useFakeTimers({ now: new Date(2027, 2, 18, 12) });
  await seedRecords(database, accountTable, [buildAccount({ type: 'investment' })]);
  await seedRecords(database, holdingTable, [buildHolding({ symbol: 'VTI', quantity: '10' })]);
  startSnapshotRecorder(database);
  await savePrice('100');
});

afterEach(() => jest.useRealTimers());

const savePrice = (price) =>
  database.runTransaction((writer) =>
    saveQuotes(writer, [{ symbol: 'VTI', price, asOf: Date.now() }]),
  );

const readChangeCounter = () =>
  database.runQuery((reader) => reader.queryRows('SELECT lastSequence FROM changeCounter'));

async function readValueByMonth() {
  const snapshots = await readRecords(database, holdingSnapshotTable);
  return Object.fromEntries(snapshots.map(({ month, valueCents }) => [month, valueCents]));
}

test('records the value at the first price refresh of a day', async () => {
  jest.setSystemTime(new Date(2027, 2, 19, 12));
  await savePrice('110');

  expect(await readValueByMonth()).toEqual({ '2027-03': 110_000 });
});

test('queues no push for later price refreshes on the same day', async () => {
  const counterBefore = await readChangeCounter();
  await savePrice('110');

  expect(await readChangeCounter()).toEqual(counterBefore);
});

test('records an edit of a holding at once', async () => {
  await seedRecords(database, holdingTable, [buildHolding({ symbol: 'VTI', quantity: '20' })]);

  expect(await readValueByMonth()).toEqual({ '2027-03': 200_000 });
});

test('leaves a past month unchanged when the price changes', async () => {
  jest.setSystemTime(new Date(2027, 3, 2, 12));
  await savePrice('110');

  expect(await readValueByMonth()).toEqual({ '2027-03': 100_000, '2027-04': 110_000 });
});

test('marks the month in which the last holding is removed', async () => {
  jest.setSystemTime(new Date(2027, 3, 2, 12));
  await database.runTransaction((writer) => deleteRecords(writer, holdingTable, ['holding-1']));

  expect(await readValueByMonth()).toEqual({ '2027-03': 100_000, '2027-04': null });
});
