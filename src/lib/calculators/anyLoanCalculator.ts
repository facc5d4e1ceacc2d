import { z } from 'zod';

import { positiveCentsSchema } from '../records/fieldSchemas';
import { createEvaluator, type Calculator } from './calculator';
import { loanFieldsSchema } from './inputSchemas';
import {
  calculatePaymentCents,
  RATE_DECIMAL_COUNT,
  solveLoanAmount,
  solveLoanPayment,
  solveLoanRate,
  solveLoanTerm,
  type Loan,
} from './loan';
import { buildLoanResult, type LoanResult } from './loanResult';
import { createSolved, type Solution } from './solution';
import { convertMonthsToTerm, convertTermToMonths, type Term } from './term';

const fieldsSchema = loanFieldsSchema.extend({
  solveFor: z.enum(['payment', 'amount', 'term', 'rate']),
  amountCents: positiveCentsSchema,
  paymentCents: positiveCentsSchema,
});

const inputsSchema = z.discriminatedUnion('solveFor', [
  fieldsSchema.omit({ paymentCents: true }).extend({ solveFor: z.literal('payment') }),
  fieldsSchema.omit({ amountCents: true }).extend({ solveFor: z.literal('amount') }),
  fieldsSchema.omit({ term: true }).extend({ solveFor: z.literal('term') }),
  fieldsSchema.omit({ annualRatePercent: true }).extend({ solveFor: z.literal('rate') }),
]);

export type AnyLoanFields = z.input<typeof fieldsSchema>;

export interface AnyLoanResult extends LoanResult {
  solveFor: AnyLoanFields['solveFor'];
}

function solveLoan(inputs: z.output<typeof inputsSchema>): Solution<Loan> {
  if (inputs.solveFor === 'term') return solveLoanTerm(inputs);
  const termMonths = convertTermToMonths(inputs.term);
  if (inputs.solveFor === 'amount') return solveLoanAmount({ ...inputs, termMonths });
  if (inputs.solveFor === 'rate') return solveLoanRate({ ...inputs, termMonths });
  return solveLoanPayment({ ...inputs, termMonths });
}

export const ANY_LOAN_CALCULATOR: Calculator<AnyLoanFields, AnyLoanResult> = {
  name: 'loan',
  defaultFields: {
    solveFor: 'payment',
    amountCents: 2_500_000,
    annualRatePercent: 8,
    term: { unit: 'months', value: 60 },
    paymentCents: 50_691,
    extraMonthlyCents: null,
    oneTimePayments: [],
  },
  evaluateFields: createEvaluator(inputsSchema, (inputs) => {
    const solution = solveLoan(inputs);
    if (!solution.isSolved) return solution;
    return createSolved({ ...buildLoanResult(solution.value, inputs), solveFor: inputs.solveFor });
  }),
};

/** Returns the answer as the value of its field, so that the next question can start from it. */
export function convertLoanAnswerToField(
  { solveFor, loan }: AnyLoanResult,
  typedFields: { amountCents: unknown; term: Pick<Term, 'unit'> },
): Partial<AnyLoanFields> {
  switch (solveFor) {
    case 'payment':
      return { paymentCents: loan.paymentCents };
    case 'term':
      return { term: convertMonthsToTerm(loan.termMonths, typedFields.term.unit) };
    case 'rate':
      return { annualRatePercent: Number(loan.annualRatePercent.toFixed(RATE_DECIMAL_COUNT)) };
    case 'amount': {
      // Many amounts share one rounded payment. A typed 200,000 must not become 199,999.82.
      const amountCents = positiveCentsSchema
        .catch(loan.amountCents)
        .parse(typedFields.amountCents);
      const isEquivalent = calculatePaymentCents({ ...loan, amountCents }) === loan.paymentCents;
      return { amountCents: isEquivalent ? amountCents : loan.amountCents };
    }
  }
}
