import Big from 'big.js';

/** Enough decimals for a solved rate to reproduce the payment of the largest loan. */
const PERCENT_DECIMAL_COUNT = 12;

/** An exact, non-negative fraction. Its product with an amount in cents can exceed 2^53. */
export interface Ratio {
  numerator: bigint;
  denominator: bigint;
}

/** Converts `percent / divisor` to a ratio: 6.5 with a divisor of 12 becomes 65 / 12,000. */
export function convertPercentToRatio(percent: number, divisor = 1): Ratio {
  const decimal = new Big(percent).round(PERCENT_DECIMAL_COUNT).toFixed();
  const [integerDigits, fractionDigits = ''] = decimal.split('.');
  return {
    numerator: BigInt(integerDigits + fractionDigits),
    denominator: BigInt(100 * divisor) * BigInt(10 ** fractionDigits.length),
  };
}

/** Multiplies non-negative integer cents by a ratio, and rounds half up to the cent. */
export function multiplyCents(amountCents: number, { numerator, denominator }: Ratio): number {
  return Number((2n * BigInt(amountCents) * numerator + denominator) / (2n * denominator));
}

export function calculatePercentOfCents(amountCents: number, percent: number): number {
  return multiplyCents(amountCents, convertPercentToRatio(percent));
}
