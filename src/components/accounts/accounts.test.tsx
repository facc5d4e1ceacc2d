import { screen } from '@testing-library/react-native';

import { accountTable } from '@/data/accounts/accountTable';
import { holdingTable } from '@/data/holdings/holdingTable';
import { saveRecords } from '@/data/records/writeRecords';
import { transactionTable } from '@/data/transactions/transactionTable';
import { buildHolding } from '@test/support/holdingFixtures';
import { buildAccount, buildTransaction } from '@test/support/ledgerFixtures';
import { fillField, pressControl, renderApp, selectOption } from '@test/support/renderApp';
import { readRecords, seedRecords } from '@test/support/testDatabase';
import { saveTestLedger } from '@test/support/testLedger';

const LOAN = { name: 'Car loan', type: 'loan', openingBalanceCents: -900_000 };
const EURO_ACCOUNT = { currency: 'EUR', openingBalanceCents: 100_000 };

function renderWithAccount(url, account, { transactions = [], holdings = [], settings } = {}) {
  return renderApp(url, {
    settings,
    seedDatabase: async (writer) => {
      await saveRecords(writer, accountTable, [buildAccount(account)]);
      await saveRecords(writer, transactionTable, transactions.map(buildTransaction));
      await saveRecords(writer, holdingTable, holdings.map(buildHolding));
    },
  });
}

async function updateAmountOwed(text) {
  await pressControl('Update value');
  await fillField('Amount owed', text);
  await pressControl('Save');
}

test('lists a new card with the amount owed as a negative value', async () => {
  await renderApp('/money');
  await pressControl('Add account');
  await fillField('Name', 'Rewards card');
  await selectOption('Type', 'creditCard');
  await fillField('Amount owed', '$1,200.50');
  await pressControl('Save');

  expect(screen.getByText('−$1,200.50')).toBeVisible();
});

test('keeps a debt unchanged when only its name is edited', async () => {
  const { database } = await renderWithAccount('/accounts/account-1', LOAN);
  await pressControl('Account options');
  await pressControl('Edit account');
  await fillField('Name', 'Truck loan');
  await pressControl('Save');

  expect(await readRecords(database, accountTable)).toEqual([
    buildAccount({ ...LOAN, name: 'Truck loan' }),
  ]);
});

test('shows an updated value in the list after going back', async () => {
  await renderWithAccount('/money', LOAN);
  await pressControl(/^Car loan/);
  await updateAmountOwed('8,250');
  await pressControl('Back');

  expect(screen.getByText('−$8,250.00')).toBeVisible();
});

test('restores the earlier value when a value update is removed', async () => {
  await renderWithAccount('/accounts/account-1', LOAN);
  await updateAmountOwed('8,250');
  await pressControl('Remove the update of Mar 18, 2027');

  expect(screen.getByText('$9,000.00')).toBeVisible();
});

test('lists an archived account apart, with its value', async () => {
  await renderWithAccount('/money', LOAN);
  await pressControl(/^Car loan/);
  await pressControl('Account options');
  await pressControl(/^Archive/);
  await pressControl('Back');

  expect(screen.getByText('Archived · −$9,000')).toBeVisible();
});

test('counts what goes with an account before deleting it', async () => {
  await renderWithAccount(
    '/money',
    {},
    { transactions: [{ id: 'a' }, { id: 'b' }], holdings: [{}] },
  );
  await pressControl('Delete Everyday checking');

  expect(screen.getByText(/deletes 2 transactions, 1 holding and its history/)).toBeVisible();
});

test('returns to the list after an account is deleted from its screen', async () => {
  await renderWithAccount('/money', LOAN);
  await pressControl(/^Car loan/);
  await pressControl('Account options');
  await pressControl('Delete');
  await pressControl('Delete account');

  expect(screen.getByText('No accounts yet')).toBeVisible();
});

test('says that the total leaves out a currency without a rate', async () => {
  await renderWithAccount('/money?section=net-worth', EURO_ACCOUNT);

  expect(screen.getByLabelText('Net worth, $0.00')).toBeVisible();
  expect(screen.getByText(/leaves out your EUR accounts/)).toBeVisible();
});

test('counts a foreign account once its rate is typed', async () => {
  await renderWithAccount('/money?section=net-worth', EURO_ACCOUNT);
  await pressControl('Set up currencies');
  await pressControl(/Euro/);
  await fillField('1 EUR is worth', '1.085');
  await pressControl('Save');
  await pressControl('Back');

  expect(screen.getByLabelText('Net worth, $1,085.00')).toBeVisible();
});

test('shows the change over the selected range', async () => {
  const transactions = [
    { id: 'earlier', date: '2026-06-10', amountCents: 70_000 },
    { id: 'recent', date: '2027-01-10', amountCents: 20_000 },
  ];
  await renderWithAccount('/money', {}, { transactions });
  await pressControl('Net Worth', 'radio');
  await pressControl('6M', 'radio');

  expect(screen.getByLabelText('Up $200 in 6 months')).toBeVisible();
});

test('opens the Paywall from Add account after the trial', async () => {
  await renderWithAccount('/money', {}, { settings: { trialStart: '2027-01-01' } });
  await pressControl('Add account');

  expect(screen).toHavePathname('/paywall');
});

test('keeps an edit that syncs while the account form is open', async () => {
  const { database } = await renderWithAccount('/accounts/account-1', LOAN);
  await pressControl('Account options');
  await pressControl('Edit account');
  await seedRecords(database, accountTable, [buildAccount({ ...LOAN, openingBalanceCents: -500 })]);
  await fillField('Name', 'Truck loan');
  await pressControl('Save');

  expect(await readRecords(database, accountTable)).toMatchObject([
    { name: 'Truck loan', openingBalanceCents: -500 },
  ]);
});

test('adds a transaction to the account whose screen is open', async () => {
  const { database } = await renderApp('/accounts/savings', {
    seedDatabase: (writer) => saveTestLedger(writer, []),
  });
  await pressControl(/^Add transaction/);
  await pressControl('7');
  await fillField('Payee', 'Bank fee');
  await pressControl('Save');

  expect(await readRecords(database, transactionTable)).toMatchObject([
    { accountId: 'savings', amountCents: -700 },
  ]);
});
