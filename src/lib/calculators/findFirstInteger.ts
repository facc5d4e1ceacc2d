/**
 * Finds the smallest integer from `minimum` through `maximum` that matches, by binary search.
 *
 * @param isMatch - A predicate that, once true, is true for every larger integer.
 * @returns `null` when no integer in the range matches.
 */
export function findFirstInteger(
  isMatch: (candidate: number) => boolean,
  minimum: number,
  maximum: number,
): number | null {
  let lower = minimum;
  let upper = maximum + 1;
  while (lower < upper) {
    const middle = Math.floor((lower + upper) / 2);
    if (isMatch(middle)) upper = middle;
    else lower = middle + 1;
  }
  return lower > maximum ? null : lower;
}
