import { buildPurchase } from '@test/support/budgetFixtures';
import { openTestLedger } from '@test/support/testLedger';

import { readCutBack } from './readCutBack';

async function readResult(transactions) {
  const database = await openTestLedger(transactions);
  return database.runQuery((reader) => readCutBack(reader, '2027-03-18', 'USD'));
}

test('ranks Extras by the excess of the 3-month over the 12-month average', async () => {
  const { categories } = await readResult([
    buildPurchase('dining', 240_000, '2026-03-10'),
    buildPurchase('dining', 120_000, '2026-12-01'),
    buildPurchase('shopping', 60_000, '2027-02-28'),
  ]);
  expect(categories).toMatchObject([
    { category: { name: 'Shopping' }, recentCents: 20_000, usualCents: 5_000, riseCents: 15_000 },
    {
      category: { name: 'Dining out' },
      recentCents: 40_000,
      usualCents: 30_000,
      riseCents: 10_000,
    },
  ]);
});

test('leaves out Essentials that rose and Extras that fell', async () => {
  const { categories } = await readResult([
    buildPurchase('travel', 90_000, '2026-07-01'),
    buildPurchase('groceries', 90_000, '2027-02-01'),
  ]);
  expect(categories).toEqual([]);
});

test('lists the merchants that rose, whatever the case of their names', async () => {
  const { categories } = await readResult([
    buildPurchase('dining', 1_200, '2026-03-10', { payee: 'Closed Diner' }),
    buildPurchase('dining', 6_000, '2027-01-10', { payee: 'Juniper Table' }),
    buildPurchase('dining', 6_000, '2027-02-10', { payee: 'JUNIPER TABLE' }),
  ]);
  expect(categories[0].merchants).toMatchObject([
    { payees: ['Juniper Table', 'JUNIPER TABLE'], riseCents: 3_000 },
  ]);
});

test('returns null with only 3 full months', async () => {
  expect(await readResult([buildPurchase('dining', 6_000, '2026-12-01')])).toBeNull();
});

test('returns null when the last 3 months were not imported', async () => {
  expect(await readResult([buildPurchase('dining', 6_000, '2026-11-30')])).toBeNull();
});
