import { screen } from '@testing-library/react-native';

import { transactionTable } from '@/data/transactions/transactionTable';
import { chooseFiles, importFile, renderWithAccounts } from '@test/support/importFlow';
import { pressControl } from '@test/support/renderApp';
import { readRecords } from '@test/support/testDatabase';

test('Duplicate detection', async () => {
  const { database } = await renderWithAccounts('/import?accountId=checking');
  await importFile('acceptance-40-rows.ofx');

  await chooseFiles('acceptance-40-rows.ofx');
  expect(screen.getByRole('radio', { name: 'Duplicates 40' })).toBeOnTheScreen();
  expect(screen.getAllByText('Duplicate of Jan 2 entry')[0]).toBeOnTheScreen();

  await pressControl('Finish with nothing new');
  expect(await readRecords(database, transactionTable)).toHaveLength(40);
});
