import {
  addMonthsToMonth,
  countMonthsBetween,
  getMonthOfDate,
  type CalendarDate,
  type CalendarMonth,
} from '../dates/calendarDate';

/** Both months are included. */
export interface MonthRange {
  firstMonth: CalendarMonth;
  lastMonth: CalendarMonth;
}

export function countRangeMonths({ firstMonth, lastMonth }: MonthRange): number {
  return countMonthsBetween(firstMonth, lastMonth) + 1;
}

/**
 * Returns the `maximumCount` months before the month of `today`, less those before
 * `firstLedgerMonth`, or `null` when none remains.
 */
export function getRecentFullMonths(
  today: CalendarDate,
  firstLedgerMonth: CalendarMonth,
  maximumCount: number,
): MonthRange | null {
  const currentMonth = getMonthOfDate(today);
  const monthCount = Math.min(countMonthsBetween(firstLedgerMonth, currentMonth), maximumCount);
  if (monthCount < 1) return null;
  return {
    firstMonth: addMonthsToMonth(currentMonth, -monthCount),
    lastMonth: addMonthsToMonth(currentMonth, -1),
  };
}

/** Divides `totalCents` by the number of months in `range`, to the nearest cent. */
export function calculateMonthlyAverage(totalCents: number, range: MonthRange): number {
  // Adding 0 turns -0 into 0.
  return Math.round(totalCents / countRangeMonths(range)) + 0;
}
