import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';

import { categoryTable } from '@/data/categories/categoryTable';
import { saveRecords } from '@/data/records/writeRecords';
import { buildPurchase, buildSalary, createLedgerSeed } from '@test/support/budgetFixtures';
import { pressControl, renderApp } from '@test/support/renderApp';
import { saveTestLedger } from '@test/support/testLedger';

const seedDatabase = createLedgerSeed([
  buildSalary(100_000),
  buildPurchase('groceries', 30_025, '2027-03-05', { tags: ['weekly'] }),
  buildPurchase('groceries', 10_000),
  buildPurchase('dining', 5_000, '2027-03-06', { tags: ['coffee'] }),
  buildPurchase('fuel', 7_000, '2027-02-06'),
]);

async function saveThirtyCategories(writer) {
  const categories = range(30).map((index) => ({
    id: `hobby-${index}`,
    name: `Hobby ${index}`,
    group: 'extras',
    icon: '',
  }));
  await saveRecords(writer, categoryTable, categories);
  await saveTestLedger(
    writer,
    categories.map(({ id }) => ({ categoryId: id })),
  );
}

test('states the share of income that was kept', async () => {
  await renderApp('/money-flow', { seedDatabase });
  expect(screen.getByText('You kept 55% of your income.')).toBeVisible();
});

test('shows the tags of a pressed category', async () => {
  await renderApp('/money-flow', { seedDatabase });
  await pressControl('Dining out, $50');
  expect(screen.getByLabelText('#coffee, $50')).toBeVisible();
});

test.each([
  ['Groceries, $400', '$400.25 out'],
  ['#weekly, $300', '$300.25 out'],
  ['Untagged, $100', '$100.00 out'],
])('opens the transactions behind %s', async (label, expectedTotal) => {
  await renderApp('/money-flow', { seedDatabase });
  await pressControl(label);
  expect(screen.getByText(expectedTotal)).toBeVisible();
});

test('opens all income and spending from Saved', async () => {
  await renderApp('/money-flow', { seedDatabase });
  await pressControl('Show as list');
  await pressControl('Saved, $550');
  expect(screen.getByText('4 results')).toBeVisible();
});

test('steps to the previous month', async () => {
  await renderApp('/money-flow', { seedDatabase });
  await pressControl('Previous month');
  expect(screen.getByLabelText('Fuel, $70')).toBeVisible();
});

test('shows the exact saved amount in the list', async () => {
  await renderApp('/money-flow', { seedDatabase });
  await pressControl('Show as list');
  expect(screen.getByText('$549.75')).toBeVisible();
});

test('expands the merged node to all 30 categories', async () => {
  await renderApp('/money-flow', { seedDatabase: saveThirtyCategories });
  await pressControl('24 more, $240');
  expect(screen.getAllByText(/^Hobby \d+$/)).toHaveLength(30);
});
