import fc from 'fast-check';

import type { Calculator, Evaluation } from '@/lib/calculators/calculator';
import { calculatePaymentCents } from '@/lib/calculators/loan';

export const PROPERTY_OPTIONS = { seed: 20_270_107, numRuns: 300 };

export const ratePercentArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.constantFrom(0, 30) },
  { weight: 9, arbitrary: fc.nat(30_000).map((thousandths) => thousandths / 1_000) },
);

/** A loan from $10 to $900 billion, with its cent-rounded payment. */
export const loanArbitrary = fc
  .record({
    amountCents: fc.oneof(
      fc.integer({ min: 1_000, max: 200_000_000 }),
      fc.integer({ min: 200_000_000, max: 90_000_000_000_000 }),
    ),
    annualRatePercent: ratePercentArbitrary,
    termMonths: fc.integer({ min: 1, max: 480 }),
  })
  .map((terms) => ({ ...terms, paymentCents: calculatePaymentCents(terms) }));

/** Returns a function that evaluates `calculator` with changes to its defaults and `baseFields`. */
export function createFieldEvaluator<Fields, Result>(
  { defaultFields, evaluateFields }: Calculator<Fields, Result>,
  baseFields: Partial<Fields>,
): (changes?: Partial<Fields>) => Evaluation<Result> {
  return (changes) => evaluateFields({ ...defaultFields, ...baseFields, ...changes });
}
