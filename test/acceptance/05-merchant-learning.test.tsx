import { screen } from '@testing-library/react-native';

import { transactionTable } from '@/data/transactions/transactionTable';
import { chooseFiles, renderWithAccounts } from '@test/support/importFlow';
import { buildCsv } from '@test/support/importHarness';
import { pressControl } from '@test/support/renderApp';
import { readRecords } from '@test/support/testDatabase';

async function previewRows(...rows) {
  await pressControl('Import');
  await chooseFiles({ name: 'checking.csv', contents: buildCsv(...rows) });
  await pressControl('Continue');
}

test('Merchant learning', async () => {
  const { database } = await renderWithAccounts('/activity');
  await previewRows('2027-02-13,HOLLIS & PIKE #12,-48.20', '2027-02-20,HOLLIS & PIKE #12,-15.00');
  await pressControl('Import 2 transactions');
  await pressControl('Done');

  await pressControl(/48\.20/);
  await pressControl(/^Choose a category/);
  await pressControl('Groceries', 'radio');
  await pressControl('Only this one');
  await pressControl('Back');

  await previewRows('2027-03-15,HOLLIS & PIKE #98,-22.75');
  expect(screen.getByText('Mar 15 · Groceries')).toBeOnTheScreen();
  await pressControl('Import 1 transaction');

  expect(await readRecords(database, transactionTable)).toContainEqual(
    expect.objectContaining({ date: '2027-03-15', categoryId: 'category-groceries' }),
  );
});
