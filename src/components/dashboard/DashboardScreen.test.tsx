import { screen } from 'expo-router/testing-library';

import { importBatchTable } from '@/data/import/importTables';
import { saveRecords } from '@/data/records/writeRecords';
import { yearlyBillTable } from '@/data/yearly-bills/yearlyBillTable';
import {
  buildPurchase,
  buildTestBudget,
  buildYearlyBill,
  createLedgerSeed,
} from '@test/support/budgetFixtures';
import { buildImportBatch } from '@test/support/importFixtures';
import { fillField, pressControl, renderApp } from '@test/support/renderApp';

async function seedDatabase(writer) {
  const purchases = [buildPurchase('groceries', 12_000), buildPurchase('fuel', 4_025)];
  await createLedgerSeed(purchases, [buildTestBudget(2027, { groceries: 50_000 })])(writer);
  await saveRecords(writer, yearlyBillTable, [
    buildYearlyBill({ id: 'past', name: 'Tax filing', dueMonth: 2 }),
    buildYearlyBill(),
  ]);
  await saveRecords(writer, importBatchTable, [
    buildImportBatch({ accountId: 'card', createdAt: new Date(2027, 1, 12).getTime() }),
  ]);
}

test('offers an import before any account exists', async () => {
  await renderApp('/');
  await pressControl('Import a statement');
  expect(screen).toHavePathname('/import');
});

test('shows the net worth once the first account is added', async () => {
  await renderApp('/');
  await pressControl('Add account');
  await fillField('Name', 'Everyday checking');
  await fillField('Balance', '2,500');
  await pressControl('Save');
  expect(screen.getByRole('button', { name: /^Net worth/ })).toHaveTextContent(/^Net worth\$2,500/);
});

test('opens the transactions behind this month’s spending', async () => {
  await renderApp('/', { seedDatabase });
  await pressControl('$340 left');
  expect(screen.getByText('$160.25 out')).toBeVisible();
});

test('shows the next Yearly Bill with its set-aside', async () => {
  await renderApp('/', { seedDatabase });
  expect(screen.getByRole('button', { name: 'Next Yearly Bill' })).toHaveTextContent(
    /Car insurance.*\$1,320\$110\/mo/,
  );
});

test('opens Import for the account of a reminder', async () => {
  await renderApp('/', { seedDatabase });
  await pressControl('Last import 34 days ago');
  expect(screen).toHavePathnameWithParams('/import?accountId=card');
});

test('opens the Paywall from a reminder after the trial', async () => {
  await renderApp('/', { seedDatabase, settings: { trialStart: '2027-01-01' } });
  await pressControl('Import Rewards card');
  expect(screen).toHavePathname('/paywall');
});

test('opens the calculators on a fresh install', async () => {
  await renderApp('/');
  await pressControl(/^Calculators/);
  expect(screen).toHavePathname('/calculators/mortgage');
});
