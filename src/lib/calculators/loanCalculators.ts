import { ANY_LOAN_CALCULATOR } from './anyLoanCalculator';
import { AUTO_CALCULATOR } from './autoCalculator';
import type { Calculator } from './calculator';
import type { LoanFields } from './inputSchemas';
import type { LoanResult } from './loanResult';
import { MORTGAGE_CALCULATOR } from './mortgageCalculator';

export type LoanCalculator = Calculator<LoanFields, LoanResult>;

export const LOAN_CALCULATORS: LoanCalculator[] = [
  MORTGAGE_CALCULATOR,
  AUTO_CALCULATOR,
  ANY_LOAN_CALCULATOR,
];
