import { buildTotal } from '@test/support/budgetFixtures';

import { calculateBudgetProgress, formatRemainder, getProgressStatus } from './budgetProgress';

const PROGRESS = calculateBudgetProgress(
  [buildTotal('groceries', 50_000)],
  [buildTotal('groceries', 20_000), buildTotal('fuel', 3_000), buildTotal(null, 4_000)],
);

test('counts unbudgeted and uncategorized spending against the whole budget', () => {
  expect(PROGRESS).toMatchObject({ budgetCents: 50_000, spentCents: 27_000 });
});

test('counts unbudgeted spending in its group', () => {
  expect(PROGRESS.groups).toMatchObject([{ group: 'essentials', spentCents: 23_000 }]);
});

test('lists spending without a line, largest first', () => {
  expect(PROGRESS.unbudgeted.map(({ category }) => category.name)).toEqual([
    'Uncategorized',
    'Fuel',
  ]);
});

test.each([
  [8_999, 'extras', 'within'],
  [9_000, 'extras', 'near'],
  [10_000, 'extras', 'near'],
  [10_000, 'fixed', 'within'],
  [10_001, 'fixed', 'over'],
])('rates %i of 10000 cents in %s as %s', (spentCents, group, expected) => {
  expect(getProgressStatus({ budgetCents: 10_000, spentCents }, group)).toBe(expected);
});

test.each([
  [6_500, '$35 left'],
  [10_000, '$0 left'],
  [10_030, '$0.30 over'],
])('formats %i of 10000 cents as %s', (spentCents, expected) => {
  expect(formatRemainder({ budgetCents: 10_000, spentCents }, 'USD')).toBe(expected);
});
