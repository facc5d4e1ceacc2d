import { DEFAULT_CATEGORIES } from '@/lib/categories/defaultCategories';
import { getEditFormValues } from '@/lib/transactions/transactionForm';
import { buildTransaction } from '@test/support/ledgerFixtures';
import { readRecords } from '@test/support/testDatabase';
import { openTestLedger } from '@test/support/testLedger';

import { listOutdatedTransactionIds, loadCategorizer } from '../merchants/merchantRuleQueries';
import { merchantRuleTable } from '../merchants/merchantRuleTable';
import { transactionTable } from './transactionTable';
import {
  changeCategory,
  deleteTransactions,
  restoreSnapshot,
  saveEditForm,
} from './transactionWrites';

const TRANSFER_PAIR = [
  { isTransfer: true, transferPeerId: 't1' },
  { isTransfer: true, transferPeerId: 't0', accountId: 'savings', amountCents: 1_000 },
];

function categorizeFirst(database, categoryName) {
  const category = DEFAULT_CATEGORIES.find(({ name }) => name === categoryName);
  return database.runTransaction((writer) => changeCategory(writer, ['t0'], category));
}

test('gives the next import of a merchant the category last chosen for it', async () => {
  const database = await openTestLedger([{ rawPayee: 'LARKMOOR GROCERY #214' }]);
  await categorizeFirst(database, 'Shopping');
  await categorizeFirst(database, 'Household');

  const categorizeRow = await database.runQuery(loadCategorizer);

  const row = { rawPayee: 'SQ *Larkmoor Grocery 0931', amountCents: -1, accountType: 'creditCard' };
  expect(categorizeRow(row).categoryId).toBe('category-household');
});

test.each([
  ['a check', { rawPayee: 'CHECK 1042' }],
  ['a row of a loan', { accountId: 'loan' }],
])('learns no rule from %s', async (_, fields) => {
  const database = await openTestLedger([fields]);

  await categorizeFirst(database, 'Transfer');

  expect(await readRecords(database, merchantRuleTable)).toEqual([]);
});

test('undoes the rule that a category change created', async () => {
  const database = await openTestLedger([{}]);
  const snapshot = await categorizeFirst(database, 'Shopping');

  await database.runTransaction((writer) => restoreSnapshot(writer, snapshot));

  expect(await readRecords(database, merchantRuleTable)).toEqual([]);
});

test('stops a transfer being one when it gets a spending category', async () => {
  const database = await openTestLedger([{ isTransfer: true }]);

  await categorizeFirst(database, 'Shopping');

  expect(await readRecords(database, transactionTable)).toMatchObject([{ isTransfer: false }]);
});

test('offers a category only to the merchant’s other plain transactions', async () => {
  const otherMerchant = { rawPayee: 'CORNER CLEANERS' };
  const alreadyCategorized = { categoryId: 'category-shopping' };
  const database = await openTestLedger([
    {},
    {},
    otherMerchant,
    alreadyCategorized,
    { isTransfer: true },
    { accountId: 'loan' },
  ]);
  await categorizeFirst(database, 'Shopping');

  const ids = await database.runQuery((reader) =>
    listOutdatedTransactionIds(reader, 'CORNER MARKET', 'category-shopping'),
  );

  expect(ids).toEqual(['t1']);
});

test('deletes both sides of a transfer added by hand', async () => {
  const database = await openTestLedger(TRANSFER_PAIR);

  await database.runTransaction((writer) => deleteTransactions(writer, ['t0']));

  expect(await readRecords(database, transactionTable)).toEqual([]);
});

test('keeps the imported side of a deleted transfer', async () => {
  const database = await openTestLedger([
    TRANSFER_PAIR[0],
    { ...TRANSFER_PAIR[1], importBatchId: 'batch' },
  ]);

  await database.runTransaction((writer) => deleteTransactions(writer, ['t0']));

  expect(await readRecords(database, transactionTable)).toMatchObject([{ id: 't1' }]);
});

test('gives both sides of a transfer an edited amount and date', async () => {
  const database = await openTestLedger(TRANSFER_PAIR);
  const values = getEditFormValues(buildTransaction({ amountCents: -2_500, date: '2027-03-01' }));

  await database.runTransaction((writer) => saveEditForm(writer, 't0', values));

  expect((await readRecords(database, transactionTable))[1]).toMatchObject({
    amountCents: 2_500,
    date: '2027-03-01',
  });
});
