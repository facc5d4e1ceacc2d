import { buildSimulationPlan } from '@test/support/retirementFixtures';

import { hasConversionBeforeMedicare } from './planFigures';

test('counts a conversion after 65 as before Medicare while the spouse is younger', () => {
  const plan = buildSimulationPlan({
    spouse: { birthYear: 1968, ssClaimAge: 67, ssMonthlyAtFRA: 0 },
    rothConversions: [{ year: 2030, amount: 50_000 }],
  });

  expect(hasConversionBeforeMedicare(plan)).toBe(true);
});

test('does not count a conversion before Medicare in a past year', () => {
  const plan = buildSimulationPlan({ rothConversions: [{ year: 2025, amount: 50_000 }] });

  expect(hasConversionBeforeMedicare(plan)).toBe(false);
});
