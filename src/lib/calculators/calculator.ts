import type { z } from 'zod';

import type { Solution } from './solution';

export type CalculatorName = 'mortgage' | 'auto' | 'loan' | 'time-value';

/** Exactly one of `result`, `unsolvedReason` and `issues` has content. */
export interface Evaluation<Result> {
  result: Result | null;
  unsolvedReason: string | null;
  issues: z.core.$ZodIssue[];
}

export interface Calculator<Fields, Result> {
  name: CalculatorName;
  /** A worked example, shown until the first edit and after a reset. */
  defaultFields: Fields;
  /** Validates fields as they were typed, then solves. */
  evaluateFields: (fields: unknown) => Evaluation<Result>;
}

export function createEvaluator<Inputs, Result>(
  schema: z.ZodType<Inputs>,
  solveInputs: (inputs: Inputs) => Solution<Result>,
): (fields: unknown) => Evaluation<Result> {
  return (fields) => {
    const parsed = schema.safeParse(fields);
    if (!parsed.success) return { result: null, unsolvedReason: null, issues: parsed.error.issues };
    const solution = solveInputs(parsed.data);
    return solution.isSolved
      ? { result: solution.value, unsolvedReason: null, issues: [] }
      : { result: null, unsolvedReason: solution.reason, issues: [] };
  };
}
