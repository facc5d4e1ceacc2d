import { max, sum } from 'd3-array';
import { z } from 'zod';

import { convertToCalendarDate, type CalendarMonth } from '../dates/calendarDate';
import type { HoldingValue } from '../holdings/valueHolding';
import { calendarDateSchema, idSchema } from '../records/fieldSchemas';

/** What an account's holdings were worth in a month: the part of history that no ledger has. */
export const holdingSnapshotSchema = z.object({
  /** `<accountId>:<month>`, so every device writes the same record. */
  id: idSchema,
  accountId: idSchema,
  month: z.string().regex(/^\d{4}-\d{2}$/),
  /** In the account's currency. `null` marks the month in which its last holding was removed. */
  valueCents: z.number().int().nullable(),
  /** The date of the newest fetched price in `valueCents`; `null` when it uses none. */
  quoteDate: calendarDateSchema.nullable(),
});

export type HoldingSnapshot = z.infer<typeof holdingSnapshotSchema>;

function getQuoteTime({ holding, latestPrice }: HoldingValue): number | undefined {
  return latestPrice?.asOf === holding.typedPriceAt ? undefined : latestPrice?.asOf;
}

/** @param holdingValues - Every holding of the account. */
export function buildHoldingSnapshot(
  accountId: string,
  month: CalendarMonth,
  holdingValues: readonly HoldingValue[],
): HoldingSnapshot {
  const quoteTime = max(holdingValues, getQuoteTime);
  return {
    id: `${accountId}:${month}`,
    accountId,
    month,
    valueCents: holdingValues.length > 0 ? sum(holdingValues, (value) => value.valueCents) : null,
    quoteDate: quoteTime === undefined ? null : convertToCalendarDate(quoteTime),
  };
}

/** An account's value on this device, with its latest snapshot, which any device may have written. */
export interface Revaluation {
  current: HoldingSnapshot;
  stored: HoldingSnapshot | undefined;
}

function hasLaterQuotes(snapshot?: HoldingSnapshot, other?: HoldingSnapshot): boolean {
  return (snapshot?.quoteDate ?? '') > (other?.quoteDate ?? '');
}

/** Whether this device lacks the quotes that another has used. Quotes do not sync. */
export function hasOutdatedQuotes({ current, stored }: Revaluation): boolean {
  return hasLaterQuotes(stored, current);
}

/** Whether `current` replaces `stored` when no holding was edited. */
export function shouldReplaceSnapshot({ current, stored }: Revaluation): boolean {
  // A value that uses no quote is equal on every device, and changes as interest accrues.
  if (current.quoteDate === null && stored?.quoteDate === null) {
    return current.valueCents !== stored.valueCents;
  }
  return hasLaterQuotes(current, stored);
}
