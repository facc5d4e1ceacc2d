import { buildExchangeRate } from '@/lib/currencies/exchangeRate';
import type { CategoryTotal } from '@/lib/spending/cashFlow';
import type { Transaction } from '@/lib/transactions/transaction';
import { seedRecords } from '@test/support/testDatabase';
import { openTestLedger } from '@test/support/testLedger';

import { exchangeRateTable } from '../currencies/exchangeRateTable';
import { readCashFlow } from './readCashFlow';

const MARCH = { firstMonth: '2027-03', lastMonth: '2027-03' };

async function readMarch(transactions: Partial<Transaction>[], euroRate?: string) {
  const database = await openTestLedger(transactions);
  if (euroRate) {
    await seedRecords(database, exchangeRateTable, [buildExchangeRate('EUR', 'USD', euroRate)]);
  }
  return database.runQuery((reader) => readCashFlow(reader, MARCH, 'USD'));
}

function listAmounts(totals: CategoryTotal[]) {
  return totals.map(({ category, amountCents }) => [category.name, amountCents]);
}

test('subtracts refunds from the spending of their category', async () => {
  const { spending } = await readMarch([
    { categoryId: 'category-shopping', amountCents: -9_000 },
    { categoryId: 'category-shopping', amountCents: 2_500 },
  ]);
  expect(listAmounts(spending)).toEqual([['Shopping', 6_500]]);
});

test('counts the parts of a split in place of the transaction', async () => {
  const splits = [
    { amountCents: -700, categoryId: 'category-groceries', tags: [] },
    { amountCents: -300, categoryId: 'category-household', tags: [] },
  ];
  const { spending } = await readMarch([{ amountCents: -1_000, splits }]);
  expect(listAmounts(spending)).toEqual([
    ['Groceries', 700],
    ['Household', 300],
  ]);
});

test('leaves out transfers and card payments', async () => {
  const cashFlow = await readMarch([
    { isTransfer: true, categoryId: 'category-groceries' },
    { accountId: 'card', categoryId: 'category-cardPayment', amountCents: 50_000 },
  ]);
  expect(cashFlow).toEqual({ income: [], spending: [], unconvertedCurrencies: [] });
});

test('reports spending in a deleted category as uncategorized', async () => {
  const { spending } = await readMarch([{ categoryId: 'deleted' }, { categoryId: null }]);
  expect(listAmounts(spending)).toEqual([['Uncategorized', 2_000]]);
});

test('reports income as a positive amount', async () => {
  const { income } = await readMarch([{ categoryId: 'category-salary', amountCents: 470_000 }]);
  expect(listAmounts(income)).toEqual([['Salary', 470_000]]);
});

test('includes the first and last day of the range and no other', async () => {
  const dates = ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01'];
  const { spending } = await readMarch(dates.map((date) => ({ date })));
  expect(listAmounts(spending)).toEqual([['Uncategorized', 2_000]]);
});

test('converts another currency at its exchange rate', async () => {
  const { spending } = await readMarch([{ accountId: 'euro', amountCents: -10_000 }], '1.08');
  expect(listAmounts(spending)).toEqual([['Uncategorized', 10_800]]);
});

test('names a currency without an exchange rate instead of adding it', async () => {
  const cashFlow = await readMarch([{ accountId: 'euro' }]);
  expect(cashFlow).toEqual({ income: [], spending: [], unconvertedCurrencies: ['EUR'] });
});
