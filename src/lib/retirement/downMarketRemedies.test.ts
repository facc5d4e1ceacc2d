import { buildSimulationPlan } from '@test/support/retirementFixtures';

import { listDownMarketRemedies } from './downMarketRemedies';

function findRemedyValue(field, overrides) {
  return listDownMarketRemedies(buildSimulationPlan(overrides)).find(
    (remedy) => remedy.field === field,
  )?.changes[field];
}

test('proposes a floor at 90% of spending when there is none', () => {
  expect(findRemedyValue('floorMonthly', { monthlySpend: 4_000 })).toBe(3_600);
});

test('lowers an existing floor by 10%', () => {
  expect(findRemedyValue('floorMonthly', { floorMonthly: 3_000 })).toBe(2_700);
});

test('proposes no less than 30% stocks', () => {
  expect(findRemedyValue('stockPct', { stockPct: 40 })).toBe(30);
});

test('counts the extra working year of a retired person from the current age', () => {
  expect(findRemedyValue('retireAge', { retireAge: 55 })).toBe(66);
});
