'worklet';

// A simulation calls calculateFederalTax millions of times on an engine without a JIT, where a call
// costs more than the arithmetic. Its common path therefore uses comparisons instead of Math.min.
import PARAMETERS from './federalParameters2027.json';
import type { TaxBracket, TaxRules } from './taxRules';

const BENEFIT_LOWER_RATE = PARAMETERS.socialSecurityTaxation.lowerRate;
const BENEFIT_UPPER_RATE = PARAMETERS.socialSecurityTaxation.upperRate;

/** Receives the intermediate amounts of `calculateFederalTax`, so that it allocates nothing. */
export interface TaxWorksheet {
  taxableSocialSecurity: number;
  adjustedGrossIncome: number;
  taxableIncome: number;
}

export function createTaxWorksheet(): TaxWorksheet {
  return { taxableSocialSecurity: 0, adjustedGrossIncome: 0, taxableIncome: 0 };
}

function calculateBracketTax(brackets: TaxBracket[], income: number): number {
  let bracket = brackets[0];
  for (let index = 1; income > bracket.upperBound; index++) bracket = brackets[index];
  return bracket.rate * income + bracket.intercept;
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

/** Stacks gains on ordinary income (26 U.S.C. 1(h)) and adds the NIIT (26 U.S.C. 1411). */
function calculateTaxWithGains(
  rules: TaxRules,
  worksheet: TaxWorksheet,
  capitalGains: number,
  priceIndex: number,
): number {
  const { ordinaryBrackets, capitalGainsBrackets } = rules;
  const { taxableIncome, adjustedGrossIncome } = worksheet;
  const ordinaryPart = taxableIncome > capitalGains ? taxableIncome - capitalGains : 0;

  let tax = calculateBracketTax(ordinaryBrackets, ordinaryPart);
  // The first capital gains bracket has a rate of 0.
  if (taxableIncome > capitalGainsBrackets[0].upperBound) {
    const gainsTax =
      calculateBracketTax(capitalGainsBrackets, taxableIncome) -
      calculateBracketTax(capitalGainsBrackets, ordinaryPart);
    tax = Math.min(tax + gainsTax, calculateBracketTax(ordinaryBrackets, taxableIncome));
  }
  const excessIncome = adjustedGrossIncome - rules.nominalInvestmentTaxThreshold / priceIndex;
  if (excessIncome > 0)
    tax += PARAMETERS.netInvestmentIncomeTax.rate * Math.min(capitalGains, excessIncome);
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
  return capitalGains > 0
    ? calculateTaxWithGains(rules, worksheet, capitalGains, priceIndex)
    : calculateBracketTax(rules.ordinaryBrackets, taxableIncome);
}
