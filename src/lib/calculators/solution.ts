/** The answer to a question or, in the user's words, why it has none and what would work. */
export type Solution<Value> =
  { isSolved: true; value: Value } | { isSolved: false; reason: string };

export function createSolved<Value>(value: Value): Solution<Value> {
  return { isSolved: true, value };
}

export function createUnsolved(reason: string): Solution<never> {
  return { isSolved: false, reason };
}
