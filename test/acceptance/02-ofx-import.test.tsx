import { screen } from '@testing-library/react-native';

import { importBatchTable } from '@/data/import/importTables';
import { transactionTable } from '@/data/transactions/transactionTable';
import { chooseFiles, renderWithAccounts } from '@test/support/importFlow';
import { pressControl } from '@test/support/renderApp';
import { readRecords } from '@test/support/testDatabase';

test('OFX import', async () => {
  const { database } = await renderWithAccounts('/activity');

  await pressControl('Import');
  await chooseFiles('acceptance-40-rows.ofx');
  await pressControl('Continue');
  expect(screen.getByText('The balance matches')).toBeOnTheScreen();
  await pressControl('Import 40 transactions');

  expect(screen.getByText('40 transactions imported')).toBeOnTheScreen();
  expect(screen.getByText('Validated')).toBeOnTheScreen();
  expect(await readRecords(database, importBatchTable)).toMatchObject([{ status: 'validated' }]);
  expect(await readRecords(database, transactionTable)).toHaveLength(40);
});
