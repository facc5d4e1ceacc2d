import { sum } from 'd3-array';

import PARAMETERS from './federalParameters2027.json';
import type { FilingStatus } from './filingStatus';

/** The employee's share for one year, in dollars. */
interface PayrollTax {
  socialSecurity: number;
  medicare: number;
}

/**
 * Calculates the taxes of 26 U.S.C. 3101. The Social Security wage base applies to each earner,
 * and the threshold of the Additional Medicare Tax to the return.
 *
 * @param wagesByEarner - The yearly wages of each person on the return, in dollars.
 */
export function calculatePayrollTax(
  filingStatus: FilingStatus,
  wagesByEarner: readonly number[],
): PayrollTax {
  const { socialSecurityPayrollTax, medicarePayrollTax } = PARAMETERS;
  const totalWages = sum(wagesByEarner);
  const cappedWages = sum(wagesByEarner, (wages) =>
    Math.min(wages, socialSecurityPayrollTax.wageBase),
  );
  const excessWages = Math.max(0, totalWages - medicarePayrollTax.threshold[filingStatus]);
  return {
    socialSecurity: socialSecurityPayrollTax.rate * cappedWages,
    medicare:
      medicarePayrollTax.rate * totalWages + medicarePayrollTax.additionalRate * excessWages,
  };
}
