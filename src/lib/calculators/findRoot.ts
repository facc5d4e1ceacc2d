const MAXIMUM_ITERATION_COUNT = 200;
const TOLERANCE = 1e-12;
const DERIVATIVE_STEP = 1e-7;

/**
 * Finds a root of a continuous function by Newton's method, kept inside a bracket. A step that
 * leaves the bracket, or is not at most half of the previous step, is replaced by a bisection.
 *
 * @returns A root in `[lowerBound, upperBound)`, or `null` when the bounds bracket none.
 */
export function findRoot(
  calculateResidual: (estimate: number) => number,
  lowerBound: number,
  upperBound: number,
): number | null {
  const lowerSign = Math.sign(calculateResidual(lowerBound));
  if (lowerSign === 0) return lowerBound;
  if (Math.sign(calculateResidual(upperBound)) !== -lowerSign) return null;

  let lower = lowerBound;
  let upper = upperBound;
  let estimate = (lower + upper) / 2;
  let stepSize = upper - lower;
  for (let iteration = 0; iteration < MAXIMUM_ITERATION_COUNT; iteration++) {
    const residual = calculateResidual(estimate);
    if (Math.sign(residual) === lowerSign) lower = estimate;
    else upper = estimate;

    const derivative = (calculateResidual(estimate + DERIVATIVE_STEP) - residual) / DERIVATIVE_STEP;
    const newtonEstimate = estimate - residual / derivative;
    const isInBracket = newtonEstimate >= lower && newtonEstimate <= upper;
    const isConverging = Math.abs(newtonEstimate - estimate) <= stepSize / 2;
    const nextEstimate = isInBracket && isConverging ? newtonEstimate : (lower + upper) / 2;

    stepSize = Math.abs(nextEstimate - estimate);
    estimate = nextEstimate;
    if (stepSize <= TOLERANCE) break;
  }
  return estimate;
}
