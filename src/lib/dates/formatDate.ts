import { format } from 'date-fns/format';

import {
  convertToLocalDate,
  getYearOfDate,
  type CalendarDate,
  type CalendarMonth,
} from './calendarDate';

/** Formats `date` as `Mar 12, 2027`. */
export function formatDate(date: CalendarDate): string {
  return format(convertToLocalDate(date), 'MMM d, yyyy');
}

/** Formats `date` as `Mar 12`, with the year when it differs from the year of `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  if (getYearOfDate(date) !== getYearOfDate(today)) return formatDate(date);
  return format(convertToLocalDate(date), 'MMM d');
}

/** Formats `month` as `March 2027`. */
export function formatMonth(month: CalendarMonth): string {
  return format(convertToLocalDate(month), 'MMMM yyyy');
}

/** Formats `month` as `Mar 2027`. */
export function formatShortMonth(month: CalendarMonth): string {
  return format(convertToLocalDate(month), 'MMM yyyy');
}

/** Formats `month` as `March`. */
export function formatMonthName(month: CalendarMonth): string {
  return format(convertToLocalDate(month), 'MMMM');
}

/** Formats `month` as `Mar`. */
export function formatShortMonthName(month: CalendarMonth): string {
  return format(convertToLocalDate(month), 'MMM');
}
