import type { Transaction } from '@/lib/transactions/transaction';
import { openTestLedger } from '@test/support/testLedger';

import { readMonthlyAverages } from './readCashFlowHistory';

async function readAverages(transactions: Partial<Transaction>[]) {
  const database = await openTestLedger(transactions);
  return database.runQuery((reader) => readMonthlyAverages(reader, '2027-03-18', 'USD'));
}

test('averages income and each group from the first month with data', async () => {
  const averages = await readAverages([
    { date: '2027-01-20', categoryId: 'category-salary', amountCents: 800_000 },
    { date: '2027-01-21', categoryId: 'category-housing', amountCents: -300_000 },
    { date: '2027-02-05', categoryId: 'category-groceries', amountCents: -90_000 },
    { date: '2027-02-06', categoryId: 'category-dining', amountCents: -20_000 },
    { date: '2027-02-07', amountCents: -1_000 },
  ]);
  expect(averages).toEqual({
    monthCount: 2,
    incomeCents: 400_000,
    spendingCents: 205_500,
    spendingCentsByGroup: {
      fixed: 150_000,
      essentials: 45_000,
      extras: 10_000,
      uncategorized: 500,
    },
    unconvertedCurrencies: [],
  });
});

test('averages at most the last 12 full months', async () => {
  const averages = await readAverages([
    { date: '2026-02-28', amountCents: -999_000 },
    { date: '2026-03-01', amountCents: -12_000 },
    { date: '2027-03-01', amountCents: -999_000 },
  ]);
  expect(averages).toMatchObject({ monthCount: 12, spendingCents: 1_000 });
});

test('does not start the history at an earlier transfer', async () => {
  const averages = await readAverages([
    { date: '2026-06-01', accountId: 'loan' },
    { date: '2027-02-10' },
  ]);
  expect(averages?.monthCount).toBe(1);
});

test.each([
  ['an empty ledger', []],
  ['data in the current month only', [{ date: '2027-03-01' }]],
  ['data older than 12 months only', [{ date: '2025-06-01' }]],
])('returns null for %s', async (_description, transactions) => {
  expect(await readAverages(transactions)).toBeNull();
});
