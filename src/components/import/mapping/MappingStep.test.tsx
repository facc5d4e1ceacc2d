import { screen } from '@testing-library/react-native';

import { chooseFiles, renderWithAccounts } from '@test/support/importFlow';
import { buildCsv } from '@test/support/importHarness';
import { pressControl, selectOption } from '@test/support/renderApp';

const AMBIGUOUS_FILE = { name: 'a.csv', contents: buildCsv('03/02/2027,NORTHGATE FUEL,-10.00') };

beforeEach(() => renderWithAccounts('/import?accountId=checking'));

test('asks only what the file does not settle', async () => {
  await chooseFiles(AMBIGUOUS_FILE);

  expect(screen.getByText('How are dates written?')).toBeOnTheScreen();
  expect(screen.queryByText('How are amounts written?')).toBeNull();
});

test('remembers an answer for the account’s next file', async () => {
  await chooseFiles(AMBIGUOUS_FILE);
  await pressControl('Day first', 'radio');
  await pressControl('Looks right');
  await pressControl('Import 1 transaction');
  await pressControl('Import more');

  await chooseFiles({ name: 'b.csv', contents: buildCsv('01/03/2027,NORTHGATE FUEL,-20.00') });

  expect(screen.getByText('Mar 1 · Fuel')).toBeOnTheScreen();
});

test('lets the user change a column of a file that asked nothing', async () => {
  const contents = 'Date,Description,Amount,Local\n2027-01-15,FUEL,-10.00,-12.00';
  await chooseFiles({ name: 'a.csv', contents });

  await pressControl('Import options');
  await pressControl(/^Change columns/);
  await selectOption('Amount', 3);
  await pressControl('Looks right');

  expect(screen.getByLabelText('1 transaction, −$12.00')).toBeOnTheScreen();
});

test('reads accented letters after a switch to the Windows encoding', async () => {
  const contents = Buffer.from(buildCsv('2027-01-15,CAFÉ LUMIÈRE,-4.00'), 'latin1');
  await chooseFiles({ name: 'a.csv', contents });

  await pressControl('Read it as a Windows file');

  expect(screen.getByText('Café Lumière')).toBeOnTheScreen();
});

test('applies one answer to every picked file of the layout', async () => {
  await chooseFiles(AMBIGUOUS_FILE, {
    name: 'b.csv',
    contents: buildCsv('01/03/2027,DELI,-20.00'),
  });

  await pressControl('Day first', 'radio');
  await pressControl('Looks right');

  expect(screen.getByText('Mar 1, 2027')).toBeOnTheScreen();
});
