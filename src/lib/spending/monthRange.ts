import {
  addMonthsToMonth,
  countMonthsBetween,
  getMonthOfDate,
  getYearOfDate,
  type CalendarDate,
  type CalendarMonth,
} from '../dates/calendarDate';
import { formatShortMonth, formatShortMonthName } from '../dates/formatDate';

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

export function buildSingleMonthRange(month: CalendarMonth): MonthRange {
  return { firstMonth: month, lastMonth: month };
}

/** Formats `range` as `Mar 2027`, `Jan–Mar 2027` or `Dec 2026–Mar 2027`. */
export function formatMonthRange({ firstMonth, lastMonth }: MonthRange): string {
  if (firstMonth === lastMonth) return formatShortMonth(lastMonth);
  const isOneYear = getYearOfDate(firstMonth) === getYearOfDate(lastMonth);
  const firstText = isOneYear ? formatShortMonthName(firstMonth) : formatShortMonth(firstMonth);
  return `${firstText}–${formatShortMonth(lastMonth)}`;
}

/** Merges ascending `months` into ranges of consecutive months. */
export function mergeConsecutiveMonths(months: readonly CalendarMonth[]): MonthRange[] {
  const ranges: MonthRange[] = [];
  for (const month of months) {
    const lastRange = ranges.at(-1);
    if (lastRange?.lastMonth === addMonthsToMonth(month, -1)) lastRange.lastMonth = month;
    else ranges.push(buildSingleMonthRange(month));
  }
  return ranges;
}
