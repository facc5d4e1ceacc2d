import { min } from 'd3-array';

import {
  addMonthsToMonth,
  getMonthOfDate,
  listMonths,
  type CalendarDate,
  type CalendarMonth,
} from '../dates/calendarDate';
import type { MonthRange } from '../spending/monthRange';
import type { StatementPeriod } from '../statements/parsedStatement';

/**
 * Lists the runs of months that have no transaction and that no statement covers, from the first
 * month with a transaction to the month before `today`.
 */
export function listMissingMonths(
  transactionMonths: readonly CalendarMonth[],
  periods: readonly StatementPeriod[],
  today: CalendarDate,
): MonthRange[] {
  const firstMonth = min(transactionMonths);
  if (firstMonth === undefined) return [];
  const missingMonths = listMonths(firstMonth, addMonthsToMonth(getMonthOfDate(today), -1)).filter(
    (month) =>
      !transactionMonths.includes(month) &&
      periods.every(
        ({ startDate, endDate }) =>
          month < getMonthOfDate(startDate) || month > getMonthOfDate(endDate),
      ),
  );

  const ranges: MonthRange[] = [];
  for (const month of missingMonths) {
    const lastRange = ranges.at(-1);
    if (lastRange?.lastMonth === addMonthsToMonth(month, -1)) lastRange.lastMonth = month;
    else ranges.push({ firstMonth: month, lastMonth: month });
  }
  return ranges;
}
