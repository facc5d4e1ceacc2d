'worklet';

/** Returns the least count that is at least `fraction` of `total`. */
export function calculateRank(fraction: number, total: number): number {
  // The offset cancels a rounding error that would put an exact product above its integer.
  return Math.ceil(fraction * total - 1e-9);
}

/** Returns the nearest-rank percentile of a non-empty ascending array. */
export function getPercentile(sortedValues: ArrayLike<number>, fraction: number): number {
  return sortedValues[calculateRank(fraction, sortedValues.length) - 1];
}

export function sortNumbers(values: ArrayLike<number>): Float64Array {
  return new Float64Array(values).sort();
}

export function calculateMedian(values: ArrayLike<number>): number {
  return getPercentile(sortNumbers(values), 0.5);
}

export function listIndexes(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}
