import { screen } from '@testing-library/react-native';

import { transactionTable } from '@/data/transactions/transactionTable';
import { fillField, pressControl, renderApp } from '@test/support/renderApp';
import { readRecords } from '@test/support/testDatabase';
import { saveTestLedger } from '@test/support/testLedger';

test('refuses a second category with the same name', async () => {
  await renderApp('/settings/categories');

  await pressControl('Add a category');
  await fillField('Name', ' groceries ');

  expect(screen.getByText('You already have a category with this name.')).toBeOnTheScreen();
});

test('moves the transactions of a deleted category to the chosen one', async () => {
  const { database } = await renderApp('/settings/categories', {
    seedDatabase: (writer) => saveTestLedger(writer, [{ categoryId: 'category-fuel' }]),
  });

  await pressControl('Fuel');
  await pressControl('Delete category');
  await pressControl(/^Move everything to/);
  await pressControl('Transportation', 'radio');
  await pressControl('Delete');

  expect(await readRecords(database, transactionTable)).toMatchObject([
    { categoryId: 'category-transportation' },
  ]);
});
