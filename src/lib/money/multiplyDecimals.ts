/**
 * Returns the exact product of `factors` over `divisor`, rounded half away from zero.
 * It uses BigInt because big.js is too slow on Hermes to value a large portfolio.
 *
 * @param factors - Integers, or decimal strings without an exponent.
 * @param divisor - A positive integer.
 */
export function multiplyDecimals(factors: readonly (string | number)[], divisor = 1): number {
  let numerator = 1n;
  let denominator = BigInt(divisor);
  for (const factor of factors) {
    const [integerDigits, fractionDigits = ''] = String(factor).split('.');
    numerator *= BigInt(integerDigits + fractionDigits);
    denominator *= BigInt('1' + '0'.repeat(fractionDigits.length));
  }
  const roundingOffset = numerator < 0n ? -denominator : denominator;
  return Number((2n * numerator + roundingOffset) / (2n * denominator));
}
