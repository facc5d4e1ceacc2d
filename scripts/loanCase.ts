import { z } from 'zod';

import { amortizeLoan } from '@/lib/calculators/amortization';
import { ratePercentSchema, termMonthsSchema } from '@/lib/calculators/inputSchemas';
import {
  solveLoanAmount,
  solveLoanPayment,
  solveLoanRate,
  solveLoanTerm,
  type Loan,
} from '@/lib/calculators/loan';
import type { Solution } from '@/lib/calculators/solution';
import { convertFromCents, convertToCents } from '@/lib/money/cents';
import { positiveCentsSchema } from '@/lib/records/fieldSchemas';

const dollarsToCentsSchema = z.number().transform(convertToCents).pipe(positiveCentsSchema);

const fieldsSchema = z.object({
  amount: dollarsToCentsSchema,
  annualRatePercent: ratePercentSchema,
  termMonths: termMonthsSchema,
  payment: dollarsToCentsSchema,
});

/** Reads `amount` and `payment` in dollars, and outputs them in cents. */
export const loanCaseSchema = z.discriminatedUnion('solveFor', [
  fieldsSchema.omit({ payment: true }).extend({ solveFor: z.literal('payment').optional() }),
  fieldsSchema.omit({ amount: true }).extend({ solveFor: z.literal('amount') }),
  fieldsSchema.omit({ termMonths: true }).extend({ solveFor: z.enum(['termMonths', 'term']) }),
  fieldsSchema
    .omit({ annualRatePercent: true })
    .extend({ solveFor: z.enum(['annualRatePercent', 'rate']) }),
]);

type LoanCase = z.output<typeof loanCaseSchema>;

function solveLoanCase(loanCase: LoanCase): Solution<Loan> {
  if (!('payment' in loanCase))
    return solveLoanPayment({ ...loanCase, amountCents: loanCase.amount });
  if (!('amount' in loanCase))
    return solveLoanAmount({ ...loanCase, paymentCents: loanCase.payment });
  const amounts = { amountCents: loanCase.amount, paymentCents: loanCase.payment };
  if ('termMonths' in loanCase) return solveLoanRate({ ...loanCase, ...amounts });
  return solveLoanTerm({ ...loanCase, ...amounts });
}

export function calculateLoanCase(loanCase: LoanCase): Record<string, number> {
  const solution = solveLoanCase(loanCase);
  if (!solution.isSolved) throw new RangeError(`payment has no solution. ${solution.reason}`);
  const loan = solution.value;
  const schedule = amortizeLoan(loan);
  return {
    amount: convertFromCents(loan.amountCents),
    annualRatePercent: loan.annualRatePercent,
    termMonths: loan.termMonths,
    payment: convertFromCents(loan.paymentCents),
    totalInterest: convertFromCents(schedule.totalInterestCents),
    finalPayment: convertFromCents(schedule.finalPaymentCents),
  };
}
