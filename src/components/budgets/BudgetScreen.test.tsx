import { screen } from 'expo-router/testing-library';

import { budgetTable } from '@/data/budgets/budgetTable';
import { buildPurchase, buildTestBudget, createLedgerSeed } from '@test/support/budgetFixtures';
import { fillField, pressControl, renderApp, selectOption } from '@test/support/renderApp';
import { readRecords } from '@test/support/testDatabase';

const BUDGET = buildTestBudget(2027, { dining: 40_000 });
const PURCHASES = [
  buildPurchase('dining', 47_000, '2027-01-10'),
  buildPurchase('dining', 52_000, '2027-02-10'),
  buildPurchase('dining', 10_000),
  buildPurchase('fuel', 4_000),
];

async function renderBudget(settings) {
  const { database } = await renderApp('/budget', {
    settings,
    seedDatabase: createLedgerSeed(PURCHASES, [BUDGET]),
  });
  return { readBudget: async () => (await readRecords(database, budgetTable))[0] };
}

test('spreads what is left over the remaining days', async () => {
  await renderBudget();
  // ($400 − $140) / 13 days.
  expect(screen.getByLabelText('Left per day, $20')).toBeVisible();
});

test('shows the month chosen in the picker', async () => {
  await renderBudget();
  await selectOption('Month', '2027-02');
  expect(screen.getByLabelText('Spent, $520')).toBeVisible();
});

test('opens the transactions behind a line', async () => {
  await renderBudget();
  await pressControl('Extras');
  await pressControl(/^Dining out/);
  expect(screen.getByText('$100.00 out')).toBeVisible();
});

test('adds a line for unbudgeted spending', async () => {
  const { readBudget } = await renderBudget();
  await pressControl('Add a line for Fuel');
  await fillField('Monthly amount', '$1,200.50');
  await pressControl('Save');
  expect(await readBudget()).toEqual(buildTestBudget(2027, { dining: 40_000, fuel: 120_050 }));
});

test('asks for the category of a new line', async () => {
  await renderApp('/budget');
  await pressControl('Add a line yourself');
  await pressControl('Save');
  expect(screen.getByText('Choose a category.')).toBeVisible();
});

test('changes the amount of a line', async () => {
  const { readBudget } = await renderBudget();
  await pressControl('Edit');
  await pressControl(/^Dining out/);
  await fillField('Monthly amount', '350');
  await pressControl('Save');
  expect(await readBudget()).toEqual(buildTestBudget(2027, { dining: 35_000 }));
});

test('removes a line after a confirmation', async () => {
  const { readBudget } = await renderBudget();
  await pressControl('Edit');
  await pressControl(/^Dining out/);
  await pressControl('Remove line');
  await pressControl('Remove');
  expect(await readBudget()).toEqual(buildTestBudget(2027, {}));
});

test('raises a line from its suggestion card', async () => {
  const { readBudget } = await renderBudget();
  await pressControl('Raise to $470');
  expect(await readBudget()).toEqual(buildTestBudget(2027, { dining: 47_000 }));
});

test('explains the cut of a suggestion on the category’s screen', async () => {
  await renderBudget();
  await pressControl('Cut back $70');
  expect(
    screen.getByText('A typical month lately is $470, and your budget is $400.'),
  ).toBeVisible();
});

test('names the months that an account is missing in the starter budget', async () => {
  await renderBudget();
  await pressControl('Edit');
  await pressControl('Build starter');
  expect(screen.getByText(/Rewards card is missing Jan–Feb 2027\./)).toBeVisible();
});

test('restores the replaced lines on Undo', async () => {
  const { readBudget } = await renderBudget();
  await pressControl('Edit');
  await pressControl('Build starter');
  await pressControl('Replace my 1 line');
  await pressControl('Undo');
  expect(await readBudget()).toEqual(BUDGET);
});

test('offers Import more history without a full month', async () => {
  await renderApp('/budget', { seedDatabase: createLedgerSeed([buildPurchase('fuel', 4_000)]) });
  expect(screen.getByRole('button', { name: 'Import more history' })).toBeVisible();
});

test.each(['Edit', 'Raise to $470', 'Add a line for Fuel'])(
  'opens the Paywall from %s after the trial',
  async (label) => {
    await renderBudget({ trialStart: '2027-01-01' });
    await pressControl(label);
    expect(screen).toHavePathname('/paywall');
  },
);

test('says that spending without an exchange rate is left out', async () => {
  await renderApp('/budget', { seedDatabase: createLedgerSeed([{ accountId: 'euro' }], [BUDGET]) });
  expect(screen.getByText(/leaves out your EUR accounts/)).toBeVisible();
});
