import { act, screen } from '@testing-library/react-native';

import { readAccountBalances } from '@/data/accounts/balances';
import { transactionTable } from '@/data/transactions/transactionTable';
import { useSettingsStore } from '@/stores/settingsStore';
import { chooseFiles, FIXTURE_CHECKING, renderWithAccounts } from '@test/support/importFlow';
import { buildCsv } from '@test/support/importHarness';
import { fillField, pressControl, selectOption } from '@test/support/renderApp';
import { readRecords } from '@test/support/testDatabase';

const CARD = { id: 'card', name: 'Rewards card', type: 'creditCard', openingDate: '2027-03-01' };
const SAVINGS = { id: 'savings', name: 'Savings', type: 'savings', openingDate: '2027-03-01' };

test.each([
  ['We couldn’t read this file', 'sign-in-page.qfx'],
  ['This PDF has no text to read', 'image-only.pdf'],
  ['This PDF needs a password', 'password-protected.pdf'],
  ['This file is over 20 MB', { name: 'large.csv', contents: '', sizeBytes: 21 * 1024 ** 2 }],
])('explains a refused file: %s', async (message, file) => {
  await renderWithAccounts('/import');

  await chooseFiles(file);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('opens a protected PDF with its password, after a wrong one', async () => {
  await renderWithAccounts('/import?accountId=checking');
  await chooseFiles('password-protected.pdf');
  await fillField('PDF password', 'wrong');
  await pressControl('Unlock');
  expect(screen.getByText('That password didn’t open this PDF')).toBeOnTheScreen();

  await fillField('PDF password', 'sample-0042');
  await pressControl('Unlock');

  expect(screen.getByText('The balance matches')).toBeOnTheScreen();
});

test('creates the first account from a statement, and ends at the statement’s balance', async () => {
  const { database } = await renderWithAccounts('/import', []);

  await chooseFiles('credit-card.ofx');
  await pressControl('Add its account');
  await pressControl('Save');
  await pressControl('Continue');
  await pressControl('Import 12 transactions');

  const balances = await database.runQuery((reader) => readAccountBalances(reader, '2027-03-18'));
  expect([...balances.values()]).toEqual([-102_158]);
});

test('reads positive charges as outflows once a card is chosen for the file', async () => {
  await renderWithAccounts('/import', [FIXTURE_CHECKING, CARD]);
  const contents = buildCsv(
    '2027-01-13,FUEL,10.00',
    '2027-01-14,BOOKS,20.00',
    '2027-01-15,DELI,30.00',
  );
  await chooseFiles({ name: 'card.csv', contents });

  await selectOption('Import into', 'card');
  await pressControl('Continue');

  expect(screen.getByLabelText('3 transactions, −$60.00')).toBeOnTheScreen();
});

test('imports each account of a file into its own', async () => {
  const checking = { ...FIXTURE_CHECKING, openingDate: '2027-03-01' };
  const { database } = await renderWithAccounts('/import', [checking, SAVINGS, CARD]);

  await chooseFiles('multi-account.ofx');
  await pressControl('Continue');
  await pressControl('Import 3 statements');

  const accountIds = (await readRecords(database, transactionTable)).map((row) => row.accountId);
  const countRows = (id) => accountIds.filter((accountId) => accountId === id).length;
  expect(['checking', 'savings', 'card'].map(countRows)).toEqual([6, 1, 5]);
});

test('goes straight to the preview for a bank account that was imported before', async () => {
  await renderWithAccounts('/import');
  await chooseFiles('overlap-1.ofx');
  await pressControl('Continue');
  await pressControl('Import 11 transactions');
  await pressControl('Import more');

  await chooseFiles('overlap-2.ofx');

  expect(screen.getByRole('button', { name: 'Import 7 transactions' })).toBeOnTheScreen();
});

test('cancels slow work and keeps the chosen files', async () => {
  const { database } = await renderWithAccounts('/import');
  await chooseFiles('overlap-1.ofx');
  void database.runQuery(() => new Promise((resolve) => setTimeout(resolve, 1_000)));
  await pressControl('Continue');
  await act(() => jest.advanceTimersByTimeAsync(300));

  await pressControl('Cancel');
  await act(() => jest.advanceTimersByTimeAsync(1_000));

  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('opens the Paywall instead of the file picker after the trial', async () => {
  await renderWithAccounts('/import');
  act(() => void useSettingsStore.setState({ trialStart: '2027-01-01' }));

  await chooseFiles('overlap-1.ofx');

  expect(screen).toHavePathname('/paywall');
});
