import { buildHolding } from '@test/support/holdingFixtures';
import { buildAccount, buildTransaction } from '@test/support/ledgerFixtures';
import { openTestDatabase, seedRecords } from '@test/support/testDatabase';

import { accountTable } from '../accounts/accountTable';
import { holdingTable } from '../holdings/holdingTable';
import { transactionTable } from '../transactions/transactionTable';
import { holdingSnapshotTable } from './holdingSnapshotTable';
import { readNetWorth } from './readNetWorth';

async function readHistory({ accounts, transactions = [], holdings = [], snapshots = {} }) {
  const database = await openTestDatabase();
  await seedRecords(database, accountTable, accounts.map(buildAccount));
  await seedRecords(database, transactionTable, transactions.map(buildTransaction));
  await seedRecords(database, holdingTable, holdings.map(buildHolding));
  const holdingSnapshots = Object.entries(snapshots).map(([month, valueCents]) => ({
    id: month,
    accountId: 'account-1',
    month,
    valueCents,
    quoteDate: null,
  }));
  await seedRecords(database, holdingSnapshotTable, holdingSnapshots);
  const netWorth = await database.runQuery((reader) => readNetWorth(reader, '2027-03-18', 'USD'));
  return netWorth.snapshots.map(({ valueCents }) => valueCents);
}

const DECEMBER_ACCOUNT = { openingDate: '2026-12-01', openingBalanceCents: 500 };
const CASH_HOLDING = { kind: 'cash', quantity: '9' };

test('has one snapshot of 0 without accounts', async () => {
  expect(await readHistory({ accounts: [] })).toEqual([0]);
});

test('ignores transactions and holdings whose account is missing', async () => {
  const history = await readHistory({
    accounts: [],
    transactions: [{ date: '2027-01-05' }],
    holdings: [CASH_HOLDING],
  });

  expect(history).toEqual([0]);
});

test('extends the first accounts back over the imported history of one of them', async () => {
  const history = await readHistory({
    accounts: [
      { openingDate: '2027-03-18', openingBalanceCents: 500 },
      { id: 'home', type: 'property', openingDate: '2027-03-17', openingBalanceCents: 9_000 },
    ],
    transactions: [
      { id: 'january', date: '2027-01-05', amountCents: 70 },
      { id: 'february', date: '2027-02-05', amountCents: 100 },
    ],
  });

  expect(history).toEqual([9_400, 9_500, 9_500]);
});

test('counts an account that was opened later from its opening month', async () => {
  const loan = { id: 'loan', type: 'loan', openingDate: '2027-02-10', openingBalanceCents: -200 };

  expect(await readHistory({ accounts: [DECEMBER_ACCOUNT, loan] })).toEqual([500, 500, 300, 300]);
});

test('values past months at the latest recorded holding value, not at the current one', async () => {
  const history = await readHistory({
    accounts: [DECEMBER_ACCOUNT],
    holdings: [CASH_HOLDING],
    snapshots: { '2027-01': 700 },
  });

  expect(history).toEqual([500, 700, 700, 900]);
});

test('returns to the balance in the month in which the last holding was removed', async () => {
  const history = await readHistory({
    accounts: [DECEMBER_ACCOUNT],
    snapshots: { '2026-12': 700, '2027-02': null },
  });

  expect(history).toEqual([700, 700, 500, 500]);
});

test('limits the history of a mistyped year to 50 years', async () => {
  const history = await readHistory({
    accounts: [DECEMBER_ACCOUNT],
    transactions: [{ date: '1027-01-05' }],
  });

  expect(history).toHaveLength(601);
});
