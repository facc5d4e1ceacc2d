import { buildSimulationPlan } from '@test/support/retirementFixtures';

import { listAgeChoices } from './ageChoices';

test('offers only the claiming ages that have not passed', () => {
  const [, claimChoice] = listAgeChoices(buildSimulationPlan({ ssMonthlyAtFRA: 2_000 }));

  expect(claimChoice.ages).toEqual([65, 66, 67, 68, 69, 70]);
});

test('offers no claiming age to someone who has claimed', () => {
  const choices = listAgeChoices(buildSimulationPlan({ ssMonthlyAtFRA: 2_000, ssClaimAge: 62 }));

  expect(choices.map(({ title }) => title)).toEqual(['Success by retirement age']);
});

test('describes a later retirement age as working again for a retiree', () => {
  const [{ describeAge }] = listAgeChoices(buildSimulationPlan({ retireAge: 60 }));

  expect([65, 67].map(describeAge)).toEqual(['Stay retired', 'Work again until 67']);
});
