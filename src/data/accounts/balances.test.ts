import { buildAccount, buildTransaction } from '@test/support/ledgerFixtures';
import { openTestDatabase, readRecords, seedRecords } from '@test/support/testDatabase';

import { transactionTable } from '../transactions/transactionTable';
import { accountTable } from './accountTable';
import { readAccountBalance, setAccountBalance } from './balances';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
  await seedRecords(database, accountTable, [
    buildAccount({ openingBalanceCents: 100_000, openingDate: '2027-02-10' }),
  ]);
});

const addTransaction = (date, amountCents) =>
  seedRecords(database, transactionTable, [
    buildTransaction({ id: `${date}:${amountCents}`, date, amountCents }),
  ]);
const readBalance = (date) =>
  database.runQuery((reader) => readAccountBalance(reader, 'account-1', date));
const setBalance = (date, balanceCents) =>
  database.runTransaction((writer) => setAccountBalance(writer, 'account-1', date, balanceCents));

test('adds a transaction on the opening date to the opening balance', async () => {
  await addTransaction('2027-02-10', -2_500);

  expect(await readBalance('2027-02-10')).toBe(97_500);
});

test('leaves out a transaction after the requested date', async () => {
  await addTransaction('2027-03-19', -2_500);

  expect(await readBalance('2027-03-18')).toBe(100_000);
});

test('keeps the current balance when rows before the opening date are added', async () => {
  await addTransaction('2027-01-15', -2_500);

  expect(await readBalance('2027-03-18')).toBe(100_000);
});

test('subtracts rows before the opening date to give an earlier balance', async () => {
  await addTransaction('2027-01-15', -2_500);

  expect(await readBalance('2027-01-14')).toBe(102_500);
});

test('includes the rows of its day in a balance that is set', async () => {
  await addTransaction('2027-03-01', -2_500);
  await setBalance('2027-03-01', 50_000);

  expect(await readBalance('2027-03-01')).toBe(50_000);
});

test('does not count earlier rows that are added after a balance was set', async () => {
  await setBalance('2027-03-01', 50_000);
  await addTransaction('2027-02-20', -2_500);

  expect(await readBalance('2027-03-18')).toBe(50_000);
});

test('adds later rows to a balance that was set', async () => {
  await setBalance('2027-03-01', 50_000);
  await addTransaction('2027-03-05', 1_000);

  expect(await readBalance('2027-03-18')).toBe(51_000);
});

test('keeps the current balance when a balance before the opening date is set', async () => {
  await setBalance('2026-06-30', 50_000);

  expect(await readBalance('2027-03-18')).toBe(100_000);
});

test('stores a balance on the opening date as the opening balance', async () => {
  await setBalance('2027-02-10', 50_000);

  expect(await readRecords(database, accountTable)).toMatchObject([
    { openingBalanceCents: 50_000 },
  ]);
});
