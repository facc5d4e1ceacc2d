'worklet';

// A simulation calls calculateFederalTax millions of times on an engine without a JIT, where a call
// costs more than the arithmetic. Its common path therefore uses comparisons instead of Math.min.
import PARAMETERS from './federalParameters2027.json';
import type { TaxBracket, TaxRules } from './taxRules';

const BENEFIT_LOWER_RATE = PARAMETERS.socialSecurityTaxation.lowerRate;
const BENEFIT_UPPER_RATE = PARAMETERS.socialSecurityTaxation.upperRate;
const INVESTMENT_TAX_RATE = PARAMETERS.netInvestmentIncomeTax.rate;

/** Receives the intermediate amounts of `calculateFederalTax`, so that it allocates nothing. */
export interface TaxWorksheet {
  taxableSocialSecurity: number;
  adjustedGrossIncome: number;
  taxableIncome: number;
}

export function createTaxWorksheet(): TaxWorksheet {
  return { taxableSocialSecurity: 0, adjustedGrossIncome: 0, taxableIncome: 0 };
}

/** 26 U.S.C. 151(d)(5)(C). */
function calculateSeniorDeduction(
  rules: TaxRules,
  adjustedGrossIncome: number,
  priceIndex: number,
): number {
  const { amountPerPerson, phaseOutRate } = PARAMETERS.seniorDeduction;
  const excessIncome = Math.max(
    0,
    adjustedGrossIncome - rules.nominalSeniorPhaseOutStart / priceIndex,
  );
  return (
    rules.seniorCount * Math.max(0, amountPerPerson / priceIndex - phaseOutRate * excessIncome)
  );
}

/** Returns the tax on the part of an income from `lowerIncome` to `upperIncome`. */
function calculateTaxBetween(
  brackets: TaxBracket[],
  lowerIncome: number,
  upperIncome: number,
): number {
  let tax = 0;
  let taxedIncome = lowerIncome;
  for (let index = 0; taxedIncome < upperIncome; index++) {
    const { upperBound, rate } = brackets[index];
    if (upperBound <= taxedIncome) continue;
    tax += rate * ((upperBound < upperIncome ? upperBound : upperIncome) - taxedIncome);
    taxedIncome = upperBound;
  }
  return tax;
}

/**
 * Returns regular federal income tax plus net investment income tax, and fills `worksheet`.
 *
 * @param capitalGains - Long-term gains. All amounts are in real dollars.
 * @param priceIndex - Nominal dollars per real dollar; 1 in the current year.
 */
export function calculateFederalTax(
  rules: TaxRules,
  ordinaryIncome: number,
  socialSecurity: number,
  capitalGains: number,
  priceIndex: number,
  worksheet: TaxWorksheet,
): number {
  // Taxable Social Security, 26 U.S.C. 86.
  let taxableBenefit = 0;
  const halfBenefit = socialSecurity / 2;
  const provisionalIncome = ordinaryIncome + capitalGains + halfBenefit;
  const lowerThreshold = rules.nominalBenefitLowerThreshold / priceIndex;
  if (socialSecurity > 0 && provisionalIncome > lowerThreshold) {
    const upperThreshold = rules.nominalBenefitUpperThreshold / priceIndex;
    const upperExcess = provisionalIncome > upperThreshold ? provisionalIncome - upperThreshold : 0;
    const lowerPart = BENEFIT_LOWER_RATE * (provisionalIncome - lowerThreshold - upperExcess);
    taxableBenefit =
      (lowerPart < halfBenefit ? lowerPart : halfBenefit) + BENEFIT_UPPER_RATE * upperExcess;
    const maximumTaxableBenefit = BENEFIT_UPPER_RATE * socialSecurity;
    if (taxableBenefit > maximumTaxableBenefit) taxableBenefit = maximumTaxableBenefit;
  }

  const adjustedGrossIncome = ordinaryIncome + capitalGains + taxableBenefit;
  let taxableIncome = adjustedGrossIncome - rules.standardDeduction;
  if (rules.seniorCount > 0)
    taxableIncome -= calculateSeniorDeduction(rules, adjustedGrossIncome, priceIndex);
  if (taxableIncome < 0) taxableIncome = 0;

  worksheet.taxableSocialSecurity = taxableBenefit;
  worksheet.adjustedGrossIncome = adjustedGrossIncome;
  worksheet.taxableIncome = taxableIncome;

  const ordinaryPart = taxableIncome > capitalGains ? taxableIncome - capitalGains : 0;
  const { ordinaryBrackets } = rules;
  let bracket = ordinaryBrackets[0];
  for (let index = 1; ordinaryPart > bracket.upperBound; index++) bracket = ordinaryBrackets[index];
  let tax = bracket.rate * ordinaryPart + bracket.intercept;
  if (capitalGains === 0) return tax;

  // Gains stack on ordinary income, starting at a rate of 0, 26 U.S.C. 1(h).
  if (taxableIncome > rules.capitalGainsBrackets[0].upperBound) {
    tax += Math.min(
      calculateTaxBetween(rules.capitalGainsBrackets, ordinaryPart, taxableIncome),
      calculateTaxBetween(ordinaryBrackets, ordinaryPart, taxableIncome),
    );
  }

  // Net investment income tax, 26 U.S.C. 1411.
  const excessIncome = adjustedGrossIncome - rules.nominalInvestmentTaxThreshold / priceIndex;
  return excessIncome > 0 ? tax + INVESTMENT_TAX_RATE * Math.min(capitalGains, excessIncome) : tax;
}
