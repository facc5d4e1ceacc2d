'worklet';

import type { TaxWorksheet } from '../../tax/federalTax';
import type { SimulationPlan } from '../plan';

/** The mutable state of one path, in real dollars. The year step allocates nothing else. */
export interface PathState extends TaxWorksheet {
  taxable: number;
  traditional: number;
  roth: number;
  costBasis: number;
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
  withdrawal: number;
  taxableWithdrawal: number;
  traditionalWithdrawal: number;
  tax: number;
  penalty: number;

  // Starting point of the next gross-up.
  netCosts: number;
  /** The share of one more withdrawn dollar that is left after tax and penalty. */
  afterTaxRate: number;
}

export function createPathState({ balances, taxableCostBasisPct }: SimulationPlan): PathState {
  return {
    taxable: balances.taxable,
    traditional: balances.traditional,
    roth: balances.roth,
    costBasis: (balances.taxable * taxableCostBasisPct) / 100,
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
    withdrawal: 0,
    taxableWithdrawal: 0,
    traditionalWithdrawal: 0,
    tax: 0,
    penalty: 0,
    netCosts: 0,
    afterTaxRate: 1,
    taxableSocialSecurity: 0,
    adjustedGrossIncome: 0,
    taxableIncome: 0,
  };
}
