import { groups } from 'd3-array';

import { getYearOfDate, listMonths, type CalendarMonth } from '../dates/calendarDate';
import { formatMonth } from '../dates/formatDate';
import type { MonthRange } from '../spending/monthRange';

interface ReportPeriod {
  label: string;
  range: MonthRange;
}

/** @param months - Newest first. */
function buildPeriod(label: string, months: CalendarMonth[]): ReportPeriod {
  return { label, range: { firstMonth: months[months.length - 1], lastMonth: months[0] } };
}

/** Lists the last 12 months, then each year, then each month of `ledgerRange`, newest first. */
export function listReportPeriods(ledgerRange: MonthRange): ReportPeriod[] {
  const months = listMonths(ledgerRange.firstMonth, ledgerRange.lastMonth).reverse();
  return [
    buildPeriod('Last 12 months', months.slice(0, 12)),
    ...groups(months, getYearOfDate).map(([year, yearMonths]) =>
      buildPeriod(String(year), yearMonths),
    ),
    ...months.map((month) => buildPeriod(formatMonth(month), [month])),
  ];
}
