'worklet';

/** Returns z with `P(Z > z) = probability`, within 0.00045 (Abramowitz and Stegun 26.2.23). */
function calculateUpperQuantile(probability: number): number {
  const root = Math.sqrt(-2 * Math.log(probability));
  const numerator = 2.515517 + root * (0.802853 + root * 0.010328);
  const denominator = 1 + root * (1.432788 + root * (0.189269 + root * 0.001308));
  return root - numerator / denominator;
}

/**
 * Returns `count` equally likely values of a normal distribution, so that a draw is one lookup.
 * Their mean and standard deviation are exact.
 *
 * @param count - An even number.
 */
export function buildNormalQuantiles(
  count: number,
  mean: number,
  standardDeviation: number,
): number[] {
  const upperHalf = Array.from({ length: count / 2 }, (_, index) =>
    calculateUpperQuantile((index + 0.5) / count),
  );
  const variance =
    upperHalf.reduce((total, quantile) => total + quantile * quantile, 0) / upperHalf.length;
  const scale = standardDeviation / Math.sqrt(variance);
  return upperHalf
    .map((quantile) => mean + scale * quantile)
    .concat(upperHalf.map((quantile) => mean - scale * quantile));
}
