import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { transactionTable } from '@/data/transactions/transactionTable';
import { addDaysToDate } from '@/lib/dates/calendarDate';
import { buildTransactionsLink } from '@/lib/transactions/transactionFilter';
import {
  fillField,
  flushUpdates,
  pressControl,
  renderApp,
  selectOption,
} from '@test/support/renderApp';
import { readRecords } from '@test/support/testDatabase';
import { saveTestLedger } from '@test/support/testLedger';

const TRANSACTIONS = [
  { payee: 'Corner Market', date: '2027-03-18', amountCents: -8_642, tags: ['a&b 5%'] },
  { payee: 'Quillon Fuel', rawPayee: 'QUILLON FUEL', date: '2027-03-18', amountCents: -4_000 },
  { payee: 'Payroll', rawPayee: 'PAYROLL', date: '2027-02-15', amountCents: 200_000 },
];

function renderActivity(transactions = TRANSACTIONS, settings = {}) {
  return renderApp('/activity', {
    settings,
    seedDatabase: (writer) => saveTestLedger(writer, transactions),
  });
}

async function pressControls(...names) {
  for (const name of names) await pressControl(name);
}

test('shows each day with its net total', async () => {
  await renderActivity();

  expect(screen.getByText('Today')).toBeOnTheScreen();
  expect(screen.getByText('−$126.42')).toBeOnTheScreen();
});

test('loads the list on request after a failed query', async () => {
  const { database } = await renderActivity();
  const runQuery = jest.spyOn(database, 'runQuery').mockRejectedValue(new Error('disk I/O error'));
  await pressControls('Date filter', 'Last month');
  runQuery.mockRestore();

  await pressControl('Try again');

  expect(screen.getByText('$2,000.00 in')).toBeOnTheScreen();
});

test('totals the results of a search', async () => {
  await renderActivity();

  await fillField('Search transactions', 'fuel');
  await flushUpdates();
  await flushUpdates();

  expect(screen.getByText('$40.00 out')).toBeOnTheScreen();
});

test('filters by a date preset', async () => {
  await renderActivity();

  await pressControls('Date filter', 'Last month');

  expect(screen.getByText('$2,000.00 in')).toBeOnTheScreen();
  expect(screen.queryByText('Corner Market')).toBeNull();
});

test('opens the transactions behind a link whose tag has URL characters', async () => {
  await renderActivity();

  act(() => router.push(buildTransactionsLink({ tags: ['a&b 5%'], kind: 'spending' })));
  await flushUpdates();

  expect(screen.getByText('$86.42 out')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  const dates = Array.from({ length: 70 }, (_, index) => addDaysToDate('2027-03-18', -index));
  await renderActivity(dates.map((date) => ({ date })));

  fireEvent(screen.UNSAFE_getByProps({ onEndReachedThreshold: 1 }), 'endReached');
  await flushUpdates();

  expect(screen.UNSAFE_getByProps({ onEndReachedThreshold: 1 }).props.data.at(-1).key).toBe('t69');
});

test('categorizes the selected transactions', async () => {
  const { database } = await renderActivity();

  await pressControl('Select');
  await pressControl(/^Quillon Fuel/, 'checkbox');
  await pressControl('Categorize');
  await pressControl('Fuel', 'radio');

  const transactions = await readRecords(database, transactionTable);
  expect(transactions.map(({ categoryId }) => categoryId)).toEqual([null, 'category-fuel', null]);
});

test('tags every transaction after Select all', async () => {
  await renderActivity();

  await pressControls('Select', 'Select all', 'Tags');
  await fillField('Tags', '#Trip');
  await pressControl('Add tags');

  expect(screen.getAllByText(/#trip/)).toHaveLength(3);
});

test('restores deleted transactions with Undo', async () => {
  await renderActivity();
  await pressControls('Select', 'Select all', 'Delete', 'Delete');
  expect(screen.getByText('No transactions yet')).toBeOnTheScreen();

  await pressControl('Undo');

  expect(screen.getByText('3 transactions')).toBeOnTheScreen();
});

test('clears the selection when the filter changes', async () => {
  await renderActivity();

  await pressControls('Select', 'Select all', 'Date filter', 'Last month');

  expect(screen.getByText('0 selected')).toBeOnTheScreen();
});

test('stops listing possible duplicates that the user keeps', async () => {
  await renderActivity([{}, {}]);

  await pressControls('Possible duplicates', 'Keep them all');

  expect(screen.getByText('No duplicates found')).toBeOnTheScreen();
});

test('adds an expense with the category that its payee suggests', async () => {
  const { database } = await renderActivity([]);

  await pressControls('Add transaction', '1', '2', 'Decimal point', '5');
  await fillField('Payee', 'Wren Coffee');
  await pressControl('Yesterday', 'radio');
  await pressControl('Save');

  expect(await readRecords(database, transactionTable)).toMatchObject([
    { amountCents: -1_250, date: '2027-03-17', categoryId: 'category-dining' },
  ]);
});

test('asks for an amount before it adds a transaction', async () => {
  await renderActivity([]);

  await pressControls('Add transaction', 'Save');

  expect(screen.getByText('Enter an amount above 0.')).toBeOnTheScreen();
});

test('adds a transfer between currencies with the amount that arrived', async () => {
  const { database } = await renderActivity([]);

  await pressControls('Add transaction', '9');
  await pressControl('Transfer', 'radio');
  await selectOption('To', 'euro');
  await fillField('Amount received', '8.25');
  await pressControl('Save');

  expect(await readRecords(database, transactionTable)).toMatchObject([
    { accountId: 'account-1', amountCents: -900, isTransfer: true },
    { accountId: 'euro', amountCents: 825, isTransfer: true },
  ]);
});

test.each(['Import', 'Add transaction', 'Select'])(
  'opens the Paywall for %s after the trial',
  async (name) => {
    await renderActivity(TRANSACTIONS, { trialStart: '2027-01-01' });

    await pressControl(name);

    expect(screen).toHavePathname('/paywall');
  },
);
