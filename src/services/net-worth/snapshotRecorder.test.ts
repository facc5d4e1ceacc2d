import { accountTable } from '@/data/accounts/accountTable';
import { holdingTable } from '@/data/holdings/holdingTable';
import { saveQuotes } from '@/data/holdings/quotes';
import { holdingSnapshotTable } from '@/data/net-worth/holdingSnapshotTable';
import { buildHolding, readSnapshotValues } from '@test/support/holdingFixtures';
import { buildAccount } from '@test/support/ledgerFixtures';
import { openTestDatabase, seedRecords } from '@test/support/testDatabase';

import { startSnapshotRecorder } from './snapshotRecorder';

const FUND = buildHolding({ symbol: 'VTI', quantity: '10', costBasisCents: 40_000 });

let database;

beforeEach(async () => {
  database = await openTestDatabase();
  jest.useFakeTimers({ now: new Date(2027, 2, 18, 12) });
  await seedRecords(database, accountTable, [buildAccount({ type: 'investment' })]);
  await seedRecords(database, holdingTable, [FUND]);
});

afterEach(() => jest.useRealTimers());

function savePrice(price, asOf = Date.now()) {
  return database.runTransaction((writer) => saveQuotes(writer, [{ symbol: 'VTI', price, asOf }]));
}

function seedSnapshot(quoteDate) {
  const snapshot = { id: 'account-1:2027-03', accountId: 'account-1', month: '2027-03' };
  return seedRecords(database, holdingSnapshotTable, [
    { ...snapshot, valueCents: 100_000, quoteDate },
  ]);
}

test('records the value at the first quote of a day', async () => {
  await seedSnapshot('2027-03-17');
  startSnapshotRecorder(database);
  await savePrice('110');

  expect(await readSnapshotValues(database)).toEqual({ 'account-1:2027-03': 110_000 });
});

test('ignores later quotes of the same day', async () => {
  startSnapshotRecorder(database);
  await savePrice('100');
  await savePrice('110');

  expect(await readSnapshotValues(database)).toEqual({ 'account-1:2027-03': 100_000 });
});

test('leaves a past month unchanged when the price changes', async () => {
  await seedSnapshot('2027-03-17');
  jest.setSystemTime(new Date(2027, 3, 2, 12));
  startSnapshotRecorder(database);
  await savePrice('110');

  expect(await readSnapshotValues(database)).toEqual({
    'account-1:2027-03': 100_000,
    'account-1:2027-04': 110_000,
  });
});

test('keeps a pulled snapshot on a device that starts without quotes', async () => {
  await seedSnapshot('2027-03-17');
  startSnapshotRecorder(database);

  expect(await readSnapshotValues(database)).toEqual({ 'account-1:2027-03': 100_000 });
});

test('keeps a pulled snapshot on a device with older quotes', async () => {
  await seedSnapshot('2027-03-17');
  startSnapshotRecorder(database);
  await savePrice('90', new Date(2027, 2, 10, 12).getTime());

  expect(await readSnapshotValues(database)).toEqual({ 'account-1:2027-03': 100_000 });
});

test('records nothing for holdings that are pulled before their snapshot', async () => {
  startSnapshotRecorder(database);
  await seedRecords(database, holdingTable, [{ ...FUND, quantity: '20' }]);

  expect(await readSnapshotValues(database)).toEqual({});
});

test('records accrued interest in an account that uses no quotes', async () => {
  await seedRecords(database, holdingTable, [
    { ...FUND, kind: 'cd', quantity: '1000', ratePercent: '3.65', accrualStartDate: '2027-03-08' },
  ]);
  await seedSnapshot(null);
  startSnapshotRecorder(database);

  expect(await readSnapshotValues(database)).toEqual({ 'account-1:2027-03': 100_100 });
});
