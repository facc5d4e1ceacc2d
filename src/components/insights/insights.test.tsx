import { screen } from '@testing-library/react-native';

import { buildPurchase, buildSalary, createLedgerSeed } from '@test/support/budgetFixtures';
import { pressControl, renderApp, selectOption } from '@test/support/renderApp';

const seedDatabase = createLedgerSeed([
  buildPurchase('dining', 12_000, '2026-03-10', { payee: 'Little Wren Coffee' }),
  buildPurchase('dining', 36_000, '2027-02-10', { payee: 'Juniper Table' }),
  buildSalary(100_025, '2027-01-15'),
]);

async function exportCsvLines({ fileSharer }) {
  await pressControl('Export CSV');
  return fileSharer.shareFile.mock.calls[0][0].contents.trim().split('\r\n');
}

test('shows both averages of a category that rose', async () => {
  await renderApp('/insights', { seedDatabase });
  expect(screen.getByLabelText('3-month average, $120')).toBeVisible();
  expect(screen.getByLabelText('12-month average, $40')).toBeVisible();
});

test('opens the transactions of a merchant behind the rise', async () => {
  await renderApp('/insights', { seedDatabase });
  await pressControl('Merchant Juniper Table, Lately $120, Usual $30, Change +$90');
  expect(screen.getByText('$360.00 out')).toBeVisible();
});

test.each([
  ['Uber', 'UBER', 'Uber Eats'],
  ['Fig, Date & 100%', 'FIG, DATE & 100%', 'Fig'],
  ['', '', 'Juniper Table'],
])('the merchant %j lists %j too, but not %j', async (payee, otherSpelling, otherPayee) => {
  await renderApp('/insights', {
    seedDatabase: createLedgerSeed([
      buildPurchase('dining', 500, '2026-03-10', { payee: otherPayee }),
      buildPurchase('dining', 30_000, '2027-01-10', { payee }),
      buildPurchase('dining', 6_000, '2027-02-10', { payee: otherSpelling }),
    ]),
  });
  await pressControl(/^Merchant .*Lately \$120/);
  expect(screen.getByText('$360.00 out')).toBeVisible();
});

test('opens Holdings Across Accounts in the Money tab', async () => {
  await renderApp('/budget');
  await pressControl('Insights');
  await pressControl('Holdings Across Accounts');
  expect(screen.getByRole('radio', { name: 'Holdings' })).toBeChecked();
});

test('totals the chosen period exactly', async () => {
  await renderApp('/insights/reports', { seedDatabase });
  await selectOption('Period', '2026');
  expect(screen.getByLabelText('Spent, $120.00')).toBeVisible();
});

test('exports the report by category with a column per month', async () => {
  const services = await renderApp('/insights/reports', { seedDatabase });
  await selectOption('Period', '2027');
  expect(await exportCsvLines(services)).toEqual([
    'Type,Group,Category,2027-01,2027-02,2027-03,Total,Currency',
    'Spending,Extras,Dining out,0.00,360.00,0.00,360.00,USD',
    'Income,Income,Salary,1000.25,0.00,0.00,1000.25,USD',
  ]);
});

test('exports the report by month after the trial has ended', async () => {
  const services = await renderApp('/insights/reports', {
    seedDatabase,
    settings: { trialStart: '2027-01-01' },
  });
  await selectOption('Period', '2027');
  await pressControl('By month', 'radio');
  expect(await exportCsvLines(services)).toEqual([
    'Month,Income,Spent,Saved,Currency',
    '2027-01,1000.25,0.00,1000.25,USD',
    '2027-02,0.00,360.00,-360.00,USD',
    '2027-03,0.00,0.00,0.00,USD',
  ]);
});

test('opens the income of a month in the report', async () => {
  await renderApp('/insights/reports', { seedDatabase });
  await pressControl('By month', 'radio');
  await pressControl(/^Jan, Income/);
  await pressControl(/^See income/);
  expect(screen.getByText('$1,000.25 in')).toBeVisible();
});
