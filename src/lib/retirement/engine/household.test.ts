import { buildSimulationPlan } from '@test/support/retirementFixtures';

import { buildHousehold } from './household';

const couple = buildSimulationPlan({
  filingStatus: 'marriedJoint',
  birthYear: 1960,
  ssMonthlyAtFRA: 1_000,
  spouse: { birthYear: 1965, ssClaimAge: 67, ssMonthlyAtFRA: 3_000 },
  survivor: { startAge: 85, spendingPct: 70 },
  preMedicareHealthAnnual: 20_000,
  medicareAnnual: 5_000,
});

test('pays no spousal benefit before the higher earner claims', () => {
  expect(buildHousehold(couple, 2031).socialSecurity).toBe(12_000);
});

test('raises the lower benefit to half of the higher one once both have claimed', () => {
  expect(buildHousehold(couple, 2032).socialSecurity).toBe(54_000);
});

test('charges each spouse half of the health cost for their age', () => {
  expect(buildHousehold(couple, 2027).healthCost).toBe(12_500);
});

test('leaves a single survivor with the larger benefit', () => {
  expect(buildHousehold(couple, 2045)).toEqual({
    filingStatus: 'single',
    ages: [85],
    socialSecurity: 36_000,
    healthCost: 2_500,
    spendingFactor: 0.7,
  });
});

test('ignores the spouse unless the return is joint', () => {
  expect(buildHousehold({ ...couple, filingStatus: 'single' }, 2040).socialSecurity).toBe(12_000);
});
