import { act, fireEvent, screen } from '@testing-library/react-native';

import { loadCategorizer } from '@/data/merchants/merchantRuleQueries';
import { updateRecord } from '@/data/records/writeRecords';
import { transactionTable } from '@/data/transactions/transactionTable';
import { fillField, pressControl, renderApp } from '@test/support/renderApp';
import { readRecords } from '@test/support/testDatabase';
import { saveTestLedger } from '@test/support/testLedger';

function renderLedger(url, transactions) {
  return renderApp(url, { seedDatabase: (writer) => saveTestLedger(writer, transactions) });
}

test('offers a new category to the merchant’s other transactions', async () => {
  const { database } = await renderLedger('/transactions/t0', [
    {},
    { rawPayee: 'CORNER MARKET #7' },
  ]);

  await pressControl(/^Choose a category/);
  await pressControl('Groceries', 'radio');
  await pressControl('Change them all');

  expect((await readRecords(database, transactionTable))[1].categoryId).toBe('category-groceries');
});

test('edits the payee, note and tags but keeps the statement text', async () => {
  const { database } = await renderLedger('/transactions/t0', [{ importBatchId: 'batch' }]);

  await pressControl('Edit');
  await fillField('Payee', 'The corner shop');
  await fillField('Note', 'Milk');
  await fillField('Tags', 'Weekly, #home');
  await pressControl('Save');

  expect(await readRecords(database, transactionTable)).toMatchObject([
    { payee: 'The corner shop', rawPayee: 'CORNER MARKET', note: 'Milk', tags: ['weekly', 'home'] },
  ]);
});

test('keeps tags that sync delivered while the form was open', async () => {
  const { database } = await renderLedger('/transactions/t0', [{}]);
  await pressControl('Edit');

  await act(() =>
    database.runTransaction((writer) =>
      updateRecord(writer, transactionTable, 't0', { tags: ['home'] }),
    ),
  );
  await fillField('Note', 'Milk');
  await pressControl('Save');

  expect(await readRecords(database, transactionTable)).toMatchObject([
    { note: 'Milk', tags: ['home'] },
  ]);
});

test('remembers a new name for future imports on request', async () => {
  const { database } = await renderLedger('/transactions/t0', [{ importBatchId: 'batch' }]);

  await pressControl('Edit');
  await fillField('Payee', 'The corner shop');
  fireEvent(screen.getByLabelText('Remember for this merchant'), 'valueChange', true);
  await pressControl('Save');

  const categorizeRow = await database.runQuery(loadCategorizer);
  expect(
    categorizeRow({ rawPayee: 'CORNER MARKET #9', amountCents: -1, accountType: 'checking' }).payee,
  ).toBe('The corner shop');
});

test('edits the amount of a transaction added by hand', async () => {
  await renderLedger('/transactions/t0', [{}]);

  await pressControl('Edit');
  await fillField('Amount', '12.34');
  await pressControl('Save');

  expect(screen.getByText('−$12.34')).toBeOnTheScreen();
});

test('gives the first part of a split what the others leave', async () => {
  const { database } = await renderLedger('/transactions/t0', [
    { categoryId: 'category-groceries' },
  ]);

  await pressControl('Split between categories');
  await fillField('Amount of part 2', '3');
  await pressControl('Add a part');
  await fillField('Amount of part 3', '0.01');
  await pressControl('Save');

  expect((await readRecords(database, transactionTable))[0].splits).toEqual([
    { amountCents: -699, categoryId: 'category-groceries', tags: [] },
    { amountCents: -300, categoryId: null, tags: [] },
    { amountCents: -1, categoryId: null, tags: [] },
  ]);
});

test('saves a split without a part that was removed', async () => {
  const splits = [-500, -300, -200].map((amountCents) => ({
    amountCents,
    categoryId: null,
    tags: [],
  }));
  const { database } = await renderLedger('/transactions/t0', [{ splits }]);

  await pressControl('Edit split');
  fireEvent.press(screen.getAllByRole('button', { name: 'Remove' })[0]);
  await pressControl('Save');

  expect((await readRecords(database, transactionTable))[0].splits).toMatchObject([
    { amountCents: -800 },
    { amountCents: -200 },
  ]);
});

test('refuses parts that exceed the amount', async () => {
  await renderLedger('/transactions/t0', [{}]);

  await pressControl('Split between categories');
  await fillField('Amount of part 2', '10');

  expect(screen.getByText('Leave some of the $10.00 for part 1.')).toBeOnTheScreen();
});

test('moves to the next uncategorized transaction after each choice', async () => {
  await renderLedger('/transactions/uncategorized', [
    { payee: 'Quillon', rawPayee: 'QUILLON' },
    {},
  ]);

  await pressControl('Groceries');
  await pressControl('Fuel');

  expect(screen.getByText('All caught up')).toBeOnTheScreen();
});

test('counts the uncategorized transactions that were skipped', async () => {
  await renderLedger('/transactions/uncategorized', [{}, {}]);

  await pressControl('Skip');
  await pressControl('Skip');

  expect(screen.getByText(/You skipped 2 transactions/)).toBeOnTheScreen();
});
