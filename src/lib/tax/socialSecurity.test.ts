import { readCsvFixture } from '@test/support/retirementFixtures';

import { calculateBenefitFactor, calculateSpousalBenefit } from './socialSecurity';

test.each(readCsvFixture('social-security-cases.csv'))(
  'gives $benefitFactor for birth year $birthYear and claim age $claimAge',
  ({ birthYear, claimAge, benefitFactor }) => {
    expect(Number(calculateBenefitFactor(birthYear, claimAge).toFixed(6))).toBe(benefitFactor);
  },
);

test('reduces a spousal benefit by 35% when it starts 60 months early', () => {
  expect(calculateSpousalBenefit(1970, 62, 500, 3_000)).toBeCloseTo(650);
});

test('adds no delayed credit to a spousal benefit', () => {
  expect(calculateSpousalBenefit(1970, 70, 500, 3_000)).toBe(1_000);
});
