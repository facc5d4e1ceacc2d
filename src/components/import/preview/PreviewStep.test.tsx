import { screen } from '@testing-library/react-native';

import { transactionTable } from '@/data/transactions/transactionTable';
import { buildPdf } from '@test/statements/buildPdf';
import { chooseFiles, importFile, renderWithAccounts } from '@test/support/importFlow';
import { buildCsv } from '@test/support/importHarness';
import { buildTransaction } from '@test/support/ledgerFixtures';
import { fillField, pressControl } from '@test/support/renderApp';
import { readRecords, seedRecords } from '@test/support/testDatabase';

const TWO_ROWS = {
  name: 'a.csv',
  contents: buildCsv('2027-03-13,FUEL,-10.00', '2027-03-14,BOOKS,-20.00'),
};

let database;

beforeEach(async () => {
  ({ database } = await renderWithAccounts('/import?accountId=checking'));
});

async function listStoredAmounts() {
  return (await readRecords(database, transactionTable)).map(({ amountCents }) => amountCents);
}

test('skips a row that the user deselects', async () => {
  await chooseFiles(TWO_ROWS);

  await pressControl('Import Fuel, Mar 13', 'checkbox');
  await pressControl('Import 1 transaction');

  expect(await listStoredAmounts()).toEqual([-2_000]);
});

test('keeps a duplicate that the user selects', async () => {
  await importFile(TWO_ROWS);
  await chooseFiles(TWO_ROWS);

  await pressControl('Import Fuel, Mar 13', 'checkbox');
  await pressControl('Import 1 transaction');

  expect(await listStoredAmounts()).toEqual([-1_000, -2_000, -1_000]);
});

test('checks the balance again after a PDF row is corrected', async () => {
  const contents = buildPdf([
    [
      'Beginning balance                           100.00',
      'Ending balance                               62.00',
      'Date          Description                   Amount',
      '03/13/2027    NORTHGATE FUEL                -83.00',
    ].join('\n'),
  ]);
  await chooseFiles({ name: 'march.pdf', contents });
  expect(screen.getByText('The balance doesn’t match')).toBeOnTheScreen();

  await pressControl(/^Northgate Fuel/);
  await pressControl('Correct this row');
  await fillField('Amount', '38');
  await pressControl('Save');
  await pressControl('Import 1 transaction');

  expect(await listStoredAmounts()).toEqual([-3_800]);
});

test('adds an unread line once the user completes it', async () => {
  await chooseFiles({ ...TWO_ROWS, contents: `${TWO_ROWS.contents}\n2027-03-15,DELI,#VALUE!` });

  await pressControl('Add the row of line 4');
  await fillField('Amount', '7.50');
  await pressControl('Save');
  await pressControl('Import 3 transactions');

  expect(await listStoredAmounts()).toEqual([-1_000, -2_000, -750]);
});

test('proposes the balance difference as the amount of a missing row', async () => {
  await chooseFiles('acceptance-missing-row.csv');

  await pressControl('Add a missing row');
  await pressControl('Save');

  expect(screen.getByText('The balance matches')).toBeOnTheScreen();
});

test('flags a row that sync delivered while the preview was open', async () => {
  await chooseFiles(TWO_ROWS);
  const synced = buildTransaction({ accountId: 'checking', date: '2027-03-13', rawPayee: 'FUEL' });
  await seedRecords(database, transactionTable, [synced]);

  await pressControl('Import 2 transactions');

  expect(screen.getByRole('radio', { name: 'Duplicates 1' })).toBeOnTheScreen();
});

test('asks before closing a preview that the user has changed', async () => {
  await chooseFiles(TWO_ROWS);
  await pressControl('Import Fuel, Mar 13', 'checkbox');

  await pressControl('Close import');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

describe('several files', () => {
  beforeEach(async () => {
    await chooseFiles(TWO_ROWS, 'overlap-2.ofx', 'overlap-1.ofx');
    await pressControl('Import 2 statements');
  });

  test('confirms the clean ones together, then reviews the one with duplicates', async () => {
    await pressControl('Import 7 transactions');

    expect(screen.getByText('20 transactions imported')).toBeOnTheScreen();
  });

  test('names a skipped statement in the result', async () => {
    await pressControl('Skip this one');

    expect(screen.getByText('overlap-2.ofx (Account ending 0042)')).toBeOnTheScreen();
  });
});
