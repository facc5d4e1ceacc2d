import { screen } from '@testing-library/react-native';

import { transactionTable } from '@/data/transactions/transactionTable';
import { importFile, renderWithAccounts } from '@test/support/importFlow';
import { pressControl } from '@test/support/renderApp';
import { readRecords } from '@test/support/testDatabase';

async function importFromAccountScreen(...fileNames) {
  const services = await renderWithAccounts('/money');
  await pressControl(/^Everyday checking/);
  await pressControl('Import statements');
  for (const fileName of fileNames) await importFile(fileName);
  await pressControl('Close import');
  return services;
}

test('undoes one import and keeps the other', async () => {
  const { database } = await importFromAccountScreen('overlap-1.ofx', 'overlap-2.ofx');

  await pressControl('Undo the import of overlap-2.ofx');
  await pressControl('Undo import');

  expect(await readRecords(database, transactionTable)).toHaveLength(11);
});

test('says that an undo keeps the rows that a later import skipped as duplicates', async () => {
  await importFromAccountScreen('overlap-1.ofx', 'overlap-2.ofx');

  await pressControl('Undo the import of overlap-1.ofx');

  expect(screen.getByText(/deletes 6 transactions.*keep 5 transactions/)).toBeOnTheScreen();
});

test('shows the months with no data', async () => {
  await importFromAccountScreen('overlap-1.ofx');

  expect(screen.getByText(/Apr 2026 to Feb 2027/)).toBeOnTheScreen();
});

test('shows the date of the last import in the account list', async () => {
  await importFromAccountScreen('overlap-1.ofx');

  await pressControl('Back');

  expect(screen.getByText(/Imported Mar 18/)).toBeOnTheScreen();
});
