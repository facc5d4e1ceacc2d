'worklet';

import type { TaxWorksheet } from '../../tax/federalTax';
import type { SimulationPlan } from '../plan';

/** The mutable state of one path, in real dollars. The year step allocates nothing else. */
export interface PathState extends TaxWorksheet {
  taxable: number;
  traditional: number;
  roth: number;
  nominalCostBasis: number;
  priceIndex: number;
  incomeLastYear: number;
  incomeTwoYearsAgo: number;

  /** Years covered so far. It equals the plan's year count after a successful path. */
  fundedYearCount: number;
  /** Tax, penalty and IRMAA so far. */
  lifetimeTax: number;
  hasApproachedIrmaa: boolean;

  // Amounts of the last settled year.
  spending: number;
  rmd: number;
  conversion: number;
  irmaa: number;
  taxableWithdrawal: number;
  traditionalWithdrawal: number;
  rothWithdrawal: number;
  tax: number;
  penalty: number;

  // Starting point of the next gross-up.
  netCosts: number;
  /** Tax and penalty on one more dollar of withdrawn gains or ordinary income. */
  marginalRate: number;
}

export function createPathState({ balances, taxableCostBasisPct }: SimulationPlan): PathState {
  return {
    taxable: balances.taxable,
    traditional: balances.traditional,
    roth: balances.roth,
    nominalCostBasis: (balances.taxable * taxableCostBasisPct) / 100,
    priceIndex: 1,
    incomeLastYear: 0,
    incomeTwoYearsAgo: 0,
    fundedYearCount: 0,
    lifetimeTax: 0,
    hasApproachedIrmaa: false,
    spending: 0,
    rmd: 0,
    conversion: 0,
    irmaa: 0,
    taxableWithdrawal: 0,
    traditionalWithdrawal: 0,
    rothWithdrawal: 0,
    tax: 0,
    penalty: 0,
    netCosts: 0,
    marginalRate: 0,
    taxableSocialSecurity: 0,
    adjustedGrossIncome: 0,
    taxableIncome: 0,
  };
}
