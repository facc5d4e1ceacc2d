import { z } from 'zod';

import { convertFromCents, convertToCents, MAXIMUM_AMOUNT_CENTS } from '../money/cents';
import { calculatePercentOfCents } from './ratio';

const DOLLAR_MESSAGE = 'Enter an amount from 0 to under 1 trillion.';
const PERCENT_MESSAGE = 'Enter 0% to under 100%.';
const PERCENT_DECIMAL_COUNT = 3;

/** An amount given in dollars or as a percentage of a price. An empty value means 0. */
export const priceShareSchema = z.discriminatedUnion('unit', [
  z.object({
    unit: z.literal('dollars'),
    value: z
      .number(DOLLAR_MESSAGE)
      .min(0, DOLLAR_MESSAGE)
      .max(convertFromCents(MAXIMUM_AMOUNT_CENTS), DOLLAR_MESSAGE)
      .nullable(),
  }),
  z.object({
    unit: z.literal('percent'),
    value: z.number(PERCENT_MESSAGE).min(0, PERCENT_MESSAGE).lt(100, PERCENT_MESSAGE).nullable(),
  }),
]);

export type PriceShare = z.infer<typeof priceShareSchema>;

export function calculateShareCents({ unit, value }: PriceShare, priceCents: number): number {
  if (value === null) return 0;
  return unit === 'dollars' ? convertToCents(value) : calculatePercentOfCents(priceCents, value);
}

/** Returns the value of `share` in its other unit, for a positive `priceCents`. */
export function convertShareValue(share: PriceShare, priceCents: number): number {
  const shareCents = calculateShareCents(share, priceCents);
  if (share.unit === 'percent') return convertFromCents(shareCents);
  return Number(((100 * shareCents) / priceCents).toFixed(PERCENT_DECIMAL_COUNT));
}
