import { buildPurchase, buildSalary } from '@test/support/budgetFixtures';
import { openTestLedger } from '@test/support/testLedger';

import { readMoneyFlow } from './readMoneyFlow';

async function readFlow(transactions) {
  const database = await openTestLedger(transactions);
  return database.runQuery((reader) => readMoneyFlow(reader, '2027-03', 'USD'));
}

function getAmountsByLabel(nodes) {
  return Object.fromEntries(nodes.map(({ label, amountCents }) => [label, amountCents]));
}

test('shows unspent income as Saved', async () => {
  const { destinations } = await readFlow([buildSalary(100_000), buildPurchase('fuel', 30_000)]);
  expect(getAmountsByLabel(destinations)).toEqual({ Fuel: 30_000, Saved: 70_000 });
});

test('closes a deficit with a From savings source', async () => {
  const { sources } = await readFlow([buildSalary(10_000), buildPurchase('fuel', 30_000)]);
  expect(getAmountsByLabel(sources)).toEqual({ Salary: 10_000, 'From savings': 20_000 });
});

test('shows a category with net refunds as a source', async () => {
  const { sources } = await readFlow([buildPurchase('shopping', -4_000)]);
  expect(getAmountsByLabel(sources)).toEqual({ 'Shopping refunds': 4_000 });
});

test('divides a purchase equally among its tags without losing a cent', async () => {
  const { destinations } = await readFlow([{ amountCents: -1_000, tags: ['a', 'b', 'c'] }]);
  expect(getAmountsByLabel(destinations[0].tags)).toEqual({ '#a': 334, '#b': 333, '#c': 333 });
});

test('keeps the Untagged amount exact beside a divided purchase', async () => {
  const { destinations } = await readFlow([
    { amountCents: -5_000 },
    { amountCents: -101, tags: ['a', 'b'] },
  ]);
  expect(getAmountsByLabel(destinations[0].tags)).toEqual({ Untagged: 5_000, '#a': 51, '#b': 50 });
});
