import { buildExchangeRate } from '@/lib/currencies/exchangeRate';
import { saveGoalWithAccount } from '@test/support/goalFixtures';
import { buildAccount, buildTransaction } from '@test/support/ledgerFixtures';
import { openTestDatabase, seedRecords } from '@test/support/testDatabase';

import { accountTable } from '../accounts/accountTable';
import { exchangeRateTable } from '../currencies/exchangeRateTable';
import { transactionTable } from '../transactions/transactionTable';
import { listGoalProgress } from './goalQueries';

const EURO_ACCOUNT = buildAccount({ id: 'euro', currency: 'EUR', openingBalanceCents: 100_000 });
/** An average of $100 over each of the last 6 full months. */
const RECENT_DEPOSITS = [buildTransaction({ date: '2026-12-10', amountCents: 60_000 })];

async function readProgress(goalFields, { accounts = [], transactions = [], rates = [] } = {}) {
  const database = await openTestDatabase();
  await database.runTransaction((writer) => saveGoalWithAccount(writer, goalFields));
  await seedRecords(database, accountTable, accounts);
  await seedRecords(database, transactionTable, transactions);
  await seedRecords(database, exchangeRateTable, rates);
  const [progress] = await database.runQuery((reader) => listGoalProgress(reader, '2027-03-18'));
  return progress;
}

test('subtracts a linked debt', async () => {
  const accounts = [buildAccount({ id: 'loan', type: 'loan', openingBalanceCents: -90_000 })];
  const progress = await readProgress({ linkedAccountIds: ['account-1', 'loan'] }, { accounts });
  expect(progress.savedCents).toBe(400_000);
});

test('converts linked accounts to the currency of the goal', async () => {
  const rates = [buildExchangeRate('EUR', 'USD', '1.25')];
  expect((await readProgress({ currency: 'EUR' }, { rates })).savedCents).toBe(392_000);
});

test('leaves out a linked account that has no exchange rate', async () => {
  const progress = await readProgress(
    { linkedAccountIds: ['account-1', 'euro'] },
    { accounts: [EURO_ACCOUNT] },
  );
  expect(progress.savedCents).toBe(490_000);
});

test('rounds the percentage down', async () => {
  expect((await readProgress({ targetCents: 490_001 })).percent).toBe(99);
});

test('rounds the needed monthly saving up to the next cent', async () => {
  expect((await readProgress({ targetDate: '2027-06-01' })).neededMonthlyCents).toBe(3_334);
});

test('needs the whole remainder in the month of the target date', async () => {
  const progress = await readProgress({ targetDate: '2027-03-18', annualRatePercent: 12 });
  expect(progress.neededMonthlyCents).toBe(10_000);
});

test('counts growth toward the needed monthly saving', async () => {
  // (10,000 - 4,900 * 1.01^12) / 12.682503 = 353.129.
  const progress = await readProgress({
    targetCents: 1_000_000,
    targetDate: '2028-03-18',
    annualRatePercent: 12,
  });
  expect(progress.neededMonthlyCents).toBe(35_313);
});

test.each([
  ['onTrack', { targetDate: '2028-01-31' }],
  ['behind', { targetDate: '2027-12-31' }],
  ['overdue', { targetDate: '2027-03-17' }],
  ['undated', { targetDate: null }],
  ['unlinked', { linkedAccountIds: ['deleted-account'] }],
  ['reached', { achievedAt: 1 }],
])('is %s with $1,000 to go at $100 a month and %j', async (expectedStatus, goalFields) => {
  const progress = await readProgress(
    { targetCents: 650_000, ...goalFields },
    { transactions: RECENT_DEPOSITS },
  );
  expect(progress.status).toBe(expectedStatus);
});

test('projects the month in which the recent saving meets the target', async () => {
  const progress = await readProgress({ targetCents: 650_000 }, { transactions: RECENT_DEPOSITS });
  expect(progress.projectedMonth).toBe('2028-01');
});

test('projects no month for a balance that does not grow', async () => {
  expect((await readProgress({})).projectedMonth).toBeNull();
});

test('does not count the opening balance of a recent account as saving', async () => {
  const accounts = [
    buildAccount({ id: 'new', openingDate: '2027-01-05', openingBalanceCents: 5_000 }),
  ];
  const progress = await readProgress({ linkedAccountIds: ['account-1', 'new'] }, { accounts });
  expect(progress.recentMonthlyCents).toBe(0);
});

test('gives no verdict before a linked account has a full month of history', async () => {
  const accounts = [buildAccount({ openingDate: '2027-02-20' })];
  expect((await readProgress({ targetDate: '2028-01-31' }, { accounts })).status).toBe('noHistory');
});
