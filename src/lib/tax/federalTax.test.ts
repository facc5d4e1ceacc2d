import { readCsvFixture } from '@test/support/retirementFixtures';

import { calculateTaxCase } from '../../../scripts/taxCase';
import { calculateFederalTax, createTaxWorksheet } from './federalTax';
import { buildTaxRules } from './taxRules';

test.each(readCsvFixture('federal-tax-cases.csv'))(
  'matches reference case %# to the cent',
  (row) => {
    const { taxableSocialSecurity, adjustedGrossIncome, taxableIncome, totalTax } = row;

    expect(calculateTaxCase(row)).toEqual({
      taxableSocialSecurity,
      adjustedGrossIncome,
      taxableIncome,
      totalTax,
    });
  },
);

test('erodes the Social Security thresholds by the price index', () => {
  const worksheet = createTaxWorksheet();
  // The lower threshold is 25,000 / 2, and provisional income is 5,000 + 20,000 / 2.
  calculateFederalTax(buildTaxRules('single', [70], 2050), 5_000, 20_000, 0, 2, worksheet);

  expect(worksheet.taxableSocialSecurity).toBe(1_250);
});

test('ends the senior deduction after 2028', () => {
  expect(buildTaxRules('single', [70], 2029).seniorCount).toBe(0);
});
