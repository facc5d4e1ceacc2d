import { range } from 'd3-array';

import { formatCount } from '../money/formatNumber';

export const MONTHS_PER_YEAR = 12;

/** Charts and tables count in months up to this length, and in years above it. */
export const SHORT_TERM_MONTHS = 36;

/** A length of time in the unit that the user chose. */
export interface Term {
  unit: 'years' | 'months';
  value: number;
}

/** Converts `term` to the nearest whole number of months. */
export function convertTermToMonths({ unit, value }: Term): number {
  return Math.round(unit === 'years' ? value * MONTHS_PER_YEAR : value);
}

/** Expresses `monthCount` in `unit`. Two decimals of a year convert back to the same month. */
export function convertMonthsToTerm(monthCount: number, unit: Term['unit']): Term {
  const value = unit === 'years' ? Number((monthCount / MONTHS_PER_YEAR).toFixed(2)) : monthCount;
  return { unit, value };
}

/** Returns the 1-based year that contains the 1-based `monthNumber`. */
export function getYearNumber(monthNumber: number): number {
  return Math.ceil(monthNumber / MONTHS_PER_YEAR);
}

/** Formats `monthCount` as `7 months`, `30 years` or `14 years 3 months`. */
export function formatDuration(monthCount: number): string {
  const yearText = formatCount(Math.floor(monthCount / MONTHS_PER_YEAR), 'year');
  const monthText = formatCount(monthCount % MONTHS_PER_YEAR, 'month');
  if (monthCount < MONTHS_PER_YEAR) return monthText;
  return monthCount % MONTHS_PER_YEAR === 0 ? yearText : `${yearText} ${monthText}`;
}

/** Lists the months that a chart or table shows, from 0 through `totalMonths`. */
export function listSampleMonths(totalMonths: number, periodMonths = 1): number[] {
  const step = totalMonths > SHORT_TERM_MONTHS ? MONTHS_PER_YEAR : periodMonths;
  return [...range(0, totalMonths, step), totalMonths];
}
