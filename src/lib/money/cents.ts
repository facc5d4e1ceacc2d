import Big from 'big.js';

/** Largest supported amount: one cent under 1 trillion. */
export const MAXIMUM_AMOUNT_CENTS = 99_999_999_999_999;

/** Converts an amount in currency units to integer cents, rounding half away from zero. */
export function convertToCents(amount: number | string): number {
  // Adding 0 turns -0 into 0.
  return new Big(amount).times(100).round(0, Big.roundHalfUp).toNumber() + 0;
}

export function convertFromCents(amountCents: number): number {
  return amountCents / 100;
}
