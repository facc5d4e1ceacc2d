import { openTestLedger } from '@test/support/testLedger';

import { resolveFilter } from './duplicateQueries';
import { loadTransactionPage } from './transactionQueries';
import { listCurrencyTotals } from './transactionTotals';

const SPLIT = {
  splits: [
    { amountCents: -700, categoryId: 'category-groceries', tags: ['party'] },
    { amountCents: -300, categoryId: 'category-household', tags: [] },
  ],
};

async function listMatchingIds(transactions, filter) {
  const database = await openTestLedger(transactions);
  const { entries } = await database.runQuery(async (reader) =>
    loadTransactionPage(reader, await resolveFilter(reader, filter)),
  );
  return entries.map(({ transaction }) => transaction.id).sort();
}

async function listTotals(transactions, filter) {
  const database = await openTestLedger(transactions);
  return database.runQuery((reader) => listCurrencyTotals(reader, filter));
}

test.each([
  ['café', { payee: 'CAFÉ ROUGE' }],
  ['cafe', { payee: 'CAFÉ ROUGE' }],
  ['CAFÉ', { payee: 'Cafe Rouge' }],
  ['кафе', { payee: 'КАФЕ' }],
  ['joe’s', { payee: "TRADER JOE'S" }],
  ["joe's", { payee: 'Trader Joe’s' }],
  ['%', { note: '5% back' }],
  ['_', { rawPayee: 'ACME_STORE' }],
  ['*', { rawPayee: 'SQ *CAFÉ' }],
  ['[a]?', { note: 'é [a]?' }],
  ['#party', { tags: ['party'] }],
  ['party', SPLIT],
  ['86.42', { amountCents: -8_642 }],
  ['86', { amountCents: -8_642 }],
  ['$1,200.50', { amountCents: 120_050 }],
  ['gift corner', { note: 'Birthday gift' }],
])('a search for %j finds only %j', async (text, fields) => {
  expect(await listMatchingIds([fields, {}, { payee: 'Crème' }], { text })).toEqual(['t0']);
});

test.each([
  [{ accountIds: ['card'] }, { accountId: 'card' }],
  [{ startDate: '2027-03-11' }, { date: '2027-03-11' }],
  [{ endDate: '2027-03-09' }, { date: '2027-03-09' }],
  [{ minimumCents: 1_001 }, { amountCents: -1_001 }],
  [{ maximumCents: 999 }, { amountCents: 999 }],
  [{ categoryIds: ['category-household'] }, SPLIT],
  [{ categoryIds: ['uncategorized'] }, { categoryId: 'deleted' }],
  [{ tags: ['party'] }, SPLIT],
  [{ isUntagged: true }, {}],
  [{ importBatchId: 'batch' }, { importBatchId: 'batch' }],
  [{ kind: 'transfer' }, { isTransfer: true, categoryId: 'category-dining' }],
  [{ kind: 'transfer' }, { categoryId: 'category-cardPayment' }],
  [{ kind: 'transfer' }, { accountId: 'loan' }],
  [{ kind: 'income' }, { amountCents: 500 }],
])('the filter %j selects only %j', async (filter, fields) => {
  const otherFields = { categoryId: 'category-dining', tags: ['party time'] };

  expect(await listMatchingIds([fields, otherFields], filter)).toEqual(['t0']);
});

test('does not list a transfer as uncategorized', async () => {
  expect(await listMatchingIds([{ isTransfer: true }], { categoryIds: ['uncategorized'] })).toEqual(
    [],
  );
});

test('counts an uncategorized credit on a card as a refund', async () => {
  expect(
    await listMatchingIds([{ accountId: 'card', amountCents: 500 }], { kind: 'spending' }),
  ).toEqual(['t0']);
});

test('leaves out the transactions of a deleted account', async () => {
  expect(await listMatchingIds([{ accountId: 'deleted' }], {})).toEqual([]);
});

test('ends a page with a whole day', async () => {
  const dates = ['2027-03-09', '2027-03-10', '2027-03-10', '2027-03-11'];
  const database = await openTestLedger(dates.map((date) => ({ date })));

  const page = await database.runQuery((reader) => loadTransactionPage(reader, {}, 2));

  expect(page.entries.map(({ transaction }) => transaction.id)).toEqual(['t3', 't2', 't1']);
  expect(page.nextEndDate).toBe('2027-03-09');
});

test.each([1, 5])('a page of %i lines has a filter that totals every page', async (lineCount) => {
  const database = await openTestLedger([SPLIT, { ...SPLIT, date: '2027-03-01' }, {}]);

  const totals = await database.runQuery(async (reader) => {
    const page = await loadTransactionPage(reader, { tags: ['party'] }, lineCount);
    return listCurrencyTotals(reader, page.totalFilter);
  });

  expect(totals).toMatchObject([{ outflowCents: 1_400 }]);
});

test('totals each currency apart and counts a split once', async () => {
  expect(await listTotals([SPLIT, { amountCents: 250 }, { accountId: 'euro' }], {})).toEqual([
    { currency: 'USD', transactionCount: 2, inflowCents: 250, outflowCents: 1_000 },
    { currency: 'EUR', transactionCount: 1, inflowCents: 0, outflowCents: 1_000 },
  ]);
});

test('totals only the matching part of a split', async () => {
  expect(await listTotals([SPLIT], { categoryIds: ['category-household'] })).toMatchObject([
    { outflowCents: 300 },
  ]);
});

describe('possible duplicates', () => {
  const IMPORTED = {
    payee: 'Corner Market',
    rawPayee: 'SQ *CORNER MARKET #12',
    importBatchId: 'a',
  };

  test.each([
    [
      'a typed transaction 2 days earlier',
      { payee: 'Corner', rawPayee: 'Corner', date: '2027-03-08' },
    ],
    ['a row of another import', { importBatchId: 'b' }],
    ['a row that posted on that day', { date: '2027-03-05', postedDate: '2027-03-10' }],
  ])('pairs an imported row with %s', async (_, fields) => {
    expect(await listMatchingIds([IMPORTED, fields], { isPossibleDuplicate: true })).toEqual([
      't0',
      't1',
    ]);
  });

  test.each([
    ['an equal row of the same import', IMPORTED],
    ['a row 3 days later', { date: '2027-03-13' }],
    ['a row of another account', { accountId: 'card' }],
    ['another amount', { amountCents: -1_001 }],
    ['another payee', { payee: 'Quillon Fuel', rawPayee: 'QUILLON FUEL' }],
  ])('does not pair an imported row with %s', async (_, fields) => {
    expect(await listMatchingIds([IMPORTED, fields], { isPossibleDuplicate: true })).toEqual([]);
  });
});
