import { buildRoadmapColumn } from '@test/support/goalFixtures';

import { calculateYearlyBudget } from './yearlyBudget';

function calculateBudget(fields) {
  return calculateYearlyBudget(buildRoadmapColumn(fields), 2027);
}

test('calculates federal tax after the standard deduction', () => {
  // 83,400 taxable: 1,280 + 12% of 39,225 + 22% of 31,375 = 12,889.50.
  expect(calculateBudget({}).taxCentsByKind.federal).toBe(1_289_000);
});

test('applies the state rate to federal taxable income', () => {
  expect(calculateBudget({ stateTaxPercent: 5 }).taxCentsByKind.state).toBe(417_000);
});

test('saves what taxes and spending leave', () => {
  // 100,000 - 12,890 - 7,650 - 60,000.
  expect(calculateBudget({}).savedCents).toBe(1_946_000);
});

test('adds the income of a spouse on a joint return', () => {
  expect(
    calculateBudget({ filingStatus: 'marriedJoint', spouseIncomeCents: 5_000_000 }).incomeCents,
  ).toBe(15_000_000);
});

test('ignores the income of a spouse on any other return', () => {
  expect(
    calculateBudget({ filingStatus: 'marriedSeparate', spouseIncomeCents: 5_000_000 }).incomeCents,
  ).toBe(10_000_000);
});

test('owes no tax without income', () => {
  expect(calculateBudget({ grossIncomeCents: 0, stateTaxPercent: 5 }).taxCents).toBe(0);
});
