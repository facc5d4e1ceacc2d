import { screen } from '@testing-library/react-native';

import { transactionTable } from '@/data/transactions/transactionTable';
import { chooseFiles, renderWithAccounts } from '@test/support/importFlow';
import { pressControl } from '@test/support/renderApp';
import { readRecords } from '@test/support/testDatabase';

test('Balance mismatch', async () => {
  const { database } = await renderWithAccounts('/import?accountId=checking');

  await chooseFiles('acceptance-missing-row.csv');
  expect(screen.getByLabelText('Difference, −$152.95')).toBeOnTheScreen();

  await pressControl('Import 19 transactions');
  await pressControl('Cancel');
  expect(await readRecords(database, transactionTable)).toEqual([]);

  await pressControl('Import 19 transactions');
  await pressControl('Accept and import');
  expect(screen.getByText('Difference accepted')).toBeOnTheScreen();
  expect(await readRecords(database, transactionTable)).toHaveLength(19);
});
