import { buildSimulationPlan } from '@test/support/retirementFixtures';

import { describeFix, needsWagesForFix } from './describeFix';

// The plan's owner is 65 and spends $4,000 a month.
test.each([
  ['Retire 2 years later', { retireAge: 66 }, 'retireAge', 68],
  ['Work again until 68', { retireAge: 60 }, 'retireAge', 68],
  ['Spend $560/mo less', {}, 'monthlySpend', 3_440],
  ['Save $84/mo more', { annualSavings: 12_000 }, 'annualSavings', 13_000],
  ['Add $45,000 to savings', { balances: { taxable: 5_000 } }, 'taxableBalance', 50_000],
])('gives a fix the title "%s"', (expected, overrides, field, value) => {
  const { title } = describeFix(buildSimulationPlan(overrides), { field, value, successRate: 0.8 });

  expect(title).toBe(expected);
});

test('says that a fix without a value is not enough', () => {
  const fix = { field: 'monthlySpend', value: null, successRate: null };

  expect(describeFix(buildSimulationPlan(), fix).detail).toBe('Not enough on its own');
});

test('asks for pay when a later retirement overlaps Social Security', () => {
  const plan = buildSimulationPlan({ ssClaimAge: 67, ssMonthlyAtFRA: 2_000 });

  expect(needsWagesForFix(plan, { field: 'retireAge', value: 68, successRate: 0.8 })).toBe(true);
});
