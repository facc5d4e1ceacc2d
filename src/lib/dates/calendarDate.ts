import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { millisecondsInDay } from 'date-fns/constants';

/** A `yyyy-MM-dd` string. It has no time zone, and sorts in date order. */
export type CalendarDate = string;

/** A `yyyy-MM` string. */
export type CalendarMonth = string;

/** Returns the date of `instant` in the device's time zone. */
export function convertToCalendarDate(instant: Date | number): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the start of `date` (or of a month) in the device's time zone. */
export function convertToLocalDate(date: CalendarDate | CalendarMonth): Date {
  return parseISO(date);
}

export function addDaysToDate(date: CalendarDate, dayCount: number): CalendarDate {
  return convertToCalendarDate(addDays(parseISO(date), dayCount));
}

/** Returns the days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  // A date without a time parses as UTC, where every day has the same length.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

export function getYearOfDate(date: CalendarDate | CalendarMonth): number {
  return Number(date.slice(0, 4));
}

export function getMonthOfDate(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function addMonthsToMonth(month: CalendarMonth, monthCount: number): CalendarMonth {
  return lightFormat(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

/** Returns the months from `startMonth` to `endMonth`; negative when `endMonth` is earlier. */
export function countMonthsBetween(startMonth: CalendarMonth, endMonth: CalendarMonth): number {
  return differenceInCalendarMonths(parseISO(endMonth), parseISO(startMonth));
}

/** Lists the months from `firstMonth` through `lastMonth`, inclusive. */
export function listMonths(firstMonth: CalendarMonth, lastMonth: CalendarMonth): CalendarMonth[] {
  const length = countMonthsBetween(firstMonth, lastMonth) + 1;
  return Array.from({ length }, (_, index) => addMonthsToMonth(firstMonth, index));
}

export function getFirstDateOfMonth(month: CalendarMonth): CalendarDate {
  return `${month}-01`;
}

export function getLastDateOfMonth(month: CalendarMonth): CalendarDate {
  return convertToCalendarDate(endOfMonth(parseISO(month)));
}
