'worklet';

import PARAMETERS from './federalParameters2027.json';
import type { FilingStatus } from './filingStatus';

/** Up to `upperBound`, the cumulative tax is `rate * income + intercept`. */
export interface TaxBracket {
  upperBound: number;
  rate: number;
  intercept: number;
}

/**
 * The federal parameters of one household in one year. Indexed amounts are in real dollars.
 * Fields that start with `nominal` are not indexed by law, so inflation erodes them.
 */
export interface TaxRules {
  standardDeduction: number;
  ordinaryBrackets: TaxBracket[];
  capitalGainsBrackets: TaxBracket[];
  /** Number of people who qualify for the senior deduction. */
  seniorCount: number;
  nominalSeniorPhaseOutStart: number;
  nominalBenefitLowerThreshold: number;
  nominalBenefitUpperThreshold: number;
  nominalInvestmentTaxThreshold: number;
}

function buildBrackets(rows: { over: number; rate: number }[]): TaxBracket[] {
  let intercept = 0;
  return rows.map(({ over, rate }, index) => {
    intercept -= over * (rate - (rows[index - 1]?.rate ?? 0));
    return { upperBound: rows[index + 1]?.over ?? Infinity, rate, intercept };
  });
}

/** @param ages - The year-end age of each person on the return. */
export function buildTaxRules(filingStatus: FilingStatus, ages: number[], year: number): TaxRules {
  const { additionalDeductionAt65, seniorDeduction, socialSecurityTaxation } = PARAMETERS;
  const countAtAge65 = ages.filter((age) => age >= additionalDeductionAt65.minimumAge).length;
  const phaseOutStart = seniorDeduction.phaseOutStart[filingStatus];
  const hasSeniorDeduction =
    phaseOutStart !== null && year >= seniorDeduction.firstYear && year <= seniorDeduction.lastYear;

  return {
    standardDeduction:
      PARAMETERS.standardDeduction.byFilingStatus[filingStatus] +
      countAtAge65 * additionalDeductionAt65.byFilingStatus[filingStatus],
    ordinaryBrackets: buildBrackets(PARAMETERS.ordinaryBrackets.byFilingStatus[filingStatus]),
    capitalGainsBrackets: buildBrackets(
      PARAMETERS.capitalGainsBrackets.byFilingStatus[filingStatus],
    ),
    seniorCount: hasSeniorDeduction ? countAtAge65 : 0,
    nominalSeniorPhaseOutStart: phaseOutStart ?? 0,
    nominalBenefitLowerThreshold: socialSecurityTaxation.lowerThreshold[filingStatus],
    nominalBenefitUpperThreshold: socialSecurityTaxation.upperThreshold[filingStatus],
    nominalInvestmentTaxThreshold: PARAMETERS.netInvestmentIncomeTax.threshold[filingStatus],
  };
}
