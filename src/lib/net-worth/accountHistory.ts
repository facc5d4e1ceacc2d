import { bisector, group, min } from 'd3-array';

import type { AccountValue } from '../accounts/account';
import {
  addMonthsToMonth,
  getMonthOfDate,
  listMonths,
  type CalendarMonth,
} from '../dates/calendarDate';

/** Bounds the work that a mistyped year can cause. */
const MAXIMUM_HISTORY_MONTH_COUNT = 600;

export interface MonthlyValue {
  month: CalendarMonth;
  valueCents: number;
}

export interface AccountHistory extends AccountValue {
  /** Consecutive month-end values in the account's currency. The last is today's value. */
  monthlyValues: MonthlyValue[];
}

interface AccountMonth {
  accountId: string;
  month: CalendarMonth;
}

export interface RunningTotal extends AccountMonth {
  /** The sum of the account's transactions through the end of `month`. */
  totalCents: number;
}

export interface MonthEndCheckpoint extends AccountMonth {
  /** A checkpoint's balance plus the transactions from its date to the end of `month`. */
  balanceCents: number;
}

/** Each list is in ascending date order. */
interface HistorySources {
  runningTotals: RunningTotal[];
  checkpoints: MonthEndCheckpoint[];
  holdingSnapshots: (AccountMonth & { valueCents: number | null })[];
}

const monthBisector = bisector((entry: AccountMonth) => entry.month);

function findLatestEntry<Entry extends AccountMonth>(
  entries: Entry[],
  month: CalendarMonth,
): Entry | undefined {
  return entries[monthBisector.right(entries, month) - 1];
}

/** Counts one account's `runningTotals` forward or backward from `checkpoint`. */
export function calculateMonthEndBalance(
  runningTotals: RunningTotal[],
  checkpoint: MonthEndCheckpoint,
  month: CalendarMonth,
): number {
  const totalAtMonthEnd = findLatestEntry(runningTotals, month)?.totalCents ?? 0;
  const totalAtCheckpoint = findLatestEntry(runningTotals, checkpoint.month)?.totalCents ?? 0;
  return checkpoint.balanceCents + totalAtMonthEnd - totalAtCheckpoint;
}

/** A month without a holding snapshot takes the one before it; without any, the ledger's balance. */
function calculateMonthEndValue(sources: HistorySources, month: CalendarMonth): number {
  const { runningTotals, checkpoints, holdingSnapshots } = sources;
  const holdingsCents = findLatestEntry(holdingSnapshots, month)?.valueCents ?? null;
  if (holdingsCents !== null) return holdingsCents;

  const checkpoint = findLatestEntry(checkpoints, month) ?? checkpoints[0];
  return calculateMonthEndBalance(runningTotals, checkpoint, month);
}

/**
 * Builds each account's history from its first month with data through `currentMonth`.
 *
 * The accounts with the earliest opening month all reach back to the first month of any account.
 * Otherwise, importing last year's checking statements would make the house look like a gain.
 */
export function buildAccountHistories(
  accountValues: readonly AccountValue[],
  sources: HistorySources,
  currentMonth: CalendarMonth,
): AccountHistory[] {
  const runningTotalsById = group(sources.runningTotals, ({ accountId }) => accountId);
  const checkpointsById = group(sources.checkpoints, ({ accountId }) => accountId);
  const snapshotsById = group(sources.holdingSnapshots, ({ accountId }) => accountId);
  const entries = accountValues.map((accountValue) => {
    const { id, openingDate } = accountValue.account;
    const ownSources = {
      runningTotals: runningTotalsById.get(id) ?? [],
      checkpoints: checkpointsById.get(id) ?? [],
      holdingSnapshots: snapshotsById.get(id) ?? [],
    };
    const firstMonth = min(Object.values(ownSources), (rows) => rows[0]?.month) ?? currentMonth;
    return { accountValue, ownSources, firstMonth, openingMonth: getMonthOfDate(openingDate) };
  });

  const earliestOpeningMonth = min(entries, ({ openingMonth }) => openingMonth);
  const earliestMonth = min(entries, ({ firstMonth }) => firstMonth) ?? currentMonth;
  const limitMonth = addMonthsToMonth(currentMonth, -MAXIMUM_HISTORY_MONTH_COUNT);
  const pastMonths = listMonths(
    earliestMonth > limitMonth ? earliestMonth : limitMonth,
    addMonthsToMonth(currentMonth, -1),
  );

  return entries.map(({ accountValue, ownSources, firstMonth, openingMonth }) => {
    const pastValues = pastMonths
      .filter((month) => openingMonth === earliestOpeningMonth || month >= firstMonth)
      .map((month) => ({ month, valueCents: calculateMonthEndValue(ownSources, month) }));
    const currentValue = { month: currentMonth, valueCents: accountValue.valueCents };
    return { ...accountValue, monthlyValues: [...pastValues, currentValue] };
  });
}
