import { MAXIMUM_AMOUNT_CENTS } from '../money/cents';
import { createEvaluator, type Calculator } from './calculator';
import { RATE_DECIMAL_COUNT } from './loan';
import {
  DEFAULT_SAVINGS_FIELDS,
  savingsInputsSchema,
  type Savings,
  type SavingsFields,
  type SavingsInputs,
} from './savingsInputs';
import { projectSavings, type SavingsPoint } from './savingsProjection';
import { solveSavings } from './savingsSolver';
import { createSolved, createUnsolved, type Solution } from './solution';
import { convertMonthsToTerm, type Term } from './term';

/** A solved question, with its amounts rounded to the cent. */
export interface SavingsResult extends Savings {
  points: SavingsPoint[];
  finalPoint: SavingsPoint;
}

function calculateSavings(inputs: SavingsInputs): Solution<SavingsResult> {
  const solution = solveSavings(inputs);
  if (!solution.isSolved) return solution;
  const { startCents, paymentCents, endCents } = solution.value;
  if (Math.max(startCents, paymentCents, endCents) > MAXIMUM_AMOUNT_CENTS) {
    return createUnsolved('This comes to $1 trillion or more. Try smaller amounts or less time.');
  }
  const points = projectSavings(solution.value);
  return createSolved({
    ...solution.value,
    // Math.abs turns -0 into 0.
    startCents: Math.abs(Math.round(startCents)),
    paymentCents: Math.abs(Math.round(paymentCents)),
    endCents: Math.abs(Math.round(endCents)),
    points,
    finalPoint: points[points.length - 1],
  });
}

/** The calculator of the Time Value tab. */
export const SAVINGS_CALCULATOR: Calculator<SavingsFields, SavingsResult> = {
  name: 'time-value',
  defaultFields: DEFAULT_SAVINGS_FIELDS,
  evaluateFields: createEvaluator(savingsInputsSchema, calculateSavings),
};

/** Returns the answer as the value of its field, so that the next question can start from it. */
export function convertSavingsAnswerToField(
  result: SavingsResult,
  termUnit: Term['unit'],
): Partial<SavingsFields> {
  switch (result.solveFor) {
    case 'futureValue':
      return { endCents: result.endCents };
    case 'start':
      return { startCents: result.startCents };
    case 'payment':
      return { paymentCents: result.paymentCents };
    case 'time':
      return { term: convertMonthsToTerm(result.finalPoint.monthCount, termUnit) };
    case 'rate':
      return { annualRatePercent: Number(result.annualRatePercent.toFixed(RATE_DECIMAL_COUNT)) };
  }
}
