import { buildGoal, buildRoadmapColumn } from '@test/support/goalFixtures';

import { listColumnMilestones, projectColumn } from './projection';

const NO_CASH_FLOW = {
  grossIncomeCents: 0,
  monthlyBudgetCents: { fixed: 0, essentials: 0, extras: 0 },
};
/** What the default column saves in a year. */
const YEARLY_SAVED_CENTS = 1_946_000;

function buildProjection(columnFields, positionFields = {}) {
  const position = {
    year: 2027,
    netWorthCents: 0,
    investedCents: 0,
    shortfalls: [],
    ...positionFields,
  };
  return projectColumn(buildRoadmapColumn(columnFields), position);
}

function buildShortfall(id, tier, yearCount, linkedAccountIds = []) {
  return {
    goal: buildGoal({ id, tier, linkedAccountIds }),
    remainingCents: yearCount * YEARLY_SAVED_CENTS,
  };
}

function listMilestoneMonths(shortfalls, columnId = 'current') {
  const milestones = listColumnMilestones(buildProjection({ id: columnId }, { shortfalls }));
  return milestones.map(({ goal, monthCount }) => [goal.id, monthCount]);
}

test('adds ten years of saving to net worth', () => {
  expect(buildProjection({}, { netWorthCents: 1_000_000 }).finalCents).toBe(20_460_000);
});

test('applies the return to cash and investments only', () => {
  // 10,000 * 1.04^10 = 14,802.44, plus 40,000 of property.
  const position = { netWorthCents: 5_000_000, investedCents: 1_000_000 };
  expect(buildProjection({ ...NO_CASH_FLOW, annualReturnPercent: 4 }, position).finalCents).toBe(
    5_480_244,
  );
});

test('applies no return to a negative balance', () => {
  expect(buildProjection({ grossIncomeCents: 0, annualReturnPercent: 4 }).finalCents).toBe(
    -60_000_000,
  );
});

test('funds near-term goals before stretch goals', () => {
  const shortfalls = [buildShortfall('cabin', 'stretch', 2), buildShortfall('trip', 'nearTerm', 1)];
  expect(listMilestoneMonths(shortfalls)).toEqual([
    ['trip', 12],
    ['cabin', 36],
  ]);
});

test('lists only the goals of its tier for the Stretch column', () => {
  const shortfalls = [buildShortfall('cabin', 'stretch', 2), buildShortfall('trip', 'nearTerm', 1)];
  expect(listMilestoneMonths(shortfalls, 'stretch')).toEqual([['cabin', 36]]);
});

test('does not fund vision goals', () => {
  expect(listMilestoneMonths([buildShortfall('island', 'vision', 1)])).toEqual([]);
});

test('counts money once for goals that link the same account', () => {
  const shortfalls = [
    buildShortfall('first', 'nearTerm', 1, ['savings']),
    buildShortfall('second', 'nearTerm', 3, ['savings']),
  ];
  expect(listMilestoneMonths(shortfalls)).toEqual([
    ['first', 12],
    ['second', 36],
  ]);
});

test('gives no month for a goal that takes over ten years', () => {
  expect(listMilestoneMonths([buildShortfall('cabin', 'stretch', 11)])).toEqual([['cabin', null]]);
});
