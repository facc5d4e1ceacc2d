import { sum } from 'd3-array';

import { formatCount, formatNumber } from '../money/formatNumber';
import type { MonthlyValue } from './accountHistory';
import type { NetWorthSnapshot } from './netWorth';

export interface ValueChange {
  amountCents: number;
  /** Relative to the starting value; `null` unless that is positive. */
  fraction: number | null;
  monthCount: number;
}

/** Returns the last `monthCount` values, after the month-end value that they start from. */
export function selectRange<Value>(values: readonly Value[], monthCount: number): Value[] {
  return values.slice(-(monthCount + 1));
}

/** Returns the change from the first to the last of consecutive `values`; `null` for just one. */
export function calculateChange(values: readonly MonthlyValue[]): ValueChange | null {
  const monthCount = values.length - 1;
  if (monthCount < 1) return null;
  const startCents = values[0].valueCents;
  const amountCents = values[monthCount].valueCents - startCents;
  return { amountCents, fraction: startCents > 0 ? amountCents / startCents : null, monthCount };
}

/** Formats the period of a change: `this month`, `in 6 months`, `in a year`, `in 2.5 years`. */
export function formatChangePeriod(monthCount: number): string {
  if (monthCount === 1) return 'this month';
  if (monthCount === 12) return 'in a year';
  if (monthCount < 24) return `in ${formatCount(monthCount, 'month')}`;
  return `in ${formatNumber(monthCount / 12, 1)} years`;
}

/** Returns the part of the change over `snapshots` that is the first value of an added account. */
export function sumAddedAccounts(snapshots: readonly NetWorthSnapshot[]): number {
  return sum(snapshots.slice(1), ({ valueByAccountId }, previousIndex) =>
    sum(Object.entries(valueByAccountId), ([accountId, valueCents]) =>
      accountId in snapshots[previousIndex].valueByAccountId ? 0 : valueCents,
    ),
  );
}
