import {
  getFirstDateOfMonth,
  getLastDateOfMonth,
  getMonthOfDate,
  getYearOfDate,
  type CalendarDate,
} from '../dates/calendarDate';
import { formatMonth, formatShortDate } from '../dates/formatDate';
import { formatCents, formatRoundedCents } from '../money/formatMoney';
import type { TransactionFilter } from './transactionFilter';

function formatDateRange(
  startDate: CalendarDate,
  endDate: CalendarDate,
  today: CalendarDate,
): string {
  const month = getMonthOfDate(startDate);
  const year = getYearOfDate(startDate);
  if (startDate === endDate) return formatShortDate(startDate, today);
  if (startDate === getFirstDateOfMonth(month) && endDate === getLastDateOfMonth(month))
    return formatMonth(month);
  if (startDate === `${year}-01-01` && endDate === `${year}-12-31`) return String(year);
  return `${formatShortDate(startDate, endDate)} – ${formatShortDate(endDate, today)}`;
}

/** Returns `null` when `filter` has no date bound. */
export function formatDateFilter(
  { startDate, endDate }: TransactionFilter,
  today: CalendarDate,
): string | null {
  if (startDate && endDate) return formatDateRange(startDate, endDate, today);
  if (startDate) return `Since ${formatShortDate(startDate, today)}`;
  return endDate ? `Through ${formatShortDate(endDate, today)}` : null;
}

/** Returns `null` when `filter` has no amount bound. */
export function formatAmountFilter(
  { minimumCents, maximumCents }: TransactionFilter,
  currency: string,
): string | null {
  const [minimum, maximum] = [minimumCents, maximumCents].map((cents) => {
    if (cents === undefined) return null;
    return cents % 100 === 0
      ? formatRoundedCents(cents, { currency })
      : formatCents(cents, { currency });
  });
  if (minimum === maximum) return minimum;
  if (minimum && maximum) return `${minimum} – ${maximum}`;
  return minimum ? `${minimum} or more` : `Up to ${maximum}`;
}

/** Formats `['Fuel', 'Pets', 'Travel']` as `Fuel +2`, and an empty list as `null`. */
export function formatNameList(names: readonly string[]): string | null {
  if (names.length === 0) return null;
  return names.length === 1 ? names[0] : `${names[0]} +${names.length - 1}`;
}
