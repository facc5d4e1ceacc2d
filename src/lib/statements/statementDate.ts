import { greatest, sum } from 'd3-array';

import type { CalendarDate } from '@/lib/dates/calendarDate';

export const DATE_ORDERS = ['monthFirst', 'dayFirst', 'yearFirst'] as const;

/** Applies only to all-numeric dates that do not start with a four-digit year. */
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateMatch {
  year: number | null;
  month: number;
  day: number;
  /** The matched prefix of the input. */
  text: string;
}

const MONTH_ABBREVIATIONS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
export const MONTH_NAME_SOURCE =
  '(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])\\.?';
const DAY_SOURCE = '(\\d{1,2})(?:st|nd|rd|th)?';
const YEAR_SOURCE = '((?:19|20)\\d\\d)';
/** A date is not followed by more digits, nor by the decimals of an amount. */
const BOUNDARY_SOURCE = '(?![\\d/]|[.,]\\d)';
const TWO_DIGIT_YEAR_PIVOT = 70;
const LEAP_YEAR = 2000;

interface DateFormat {
  pattern: RegExp;
  /** The fields of the capture groups, such as `mdy`, for each date order. */
  fields: Record<DateOrder, string>;
}

function defineFormat(
  source: string,
  monthFirst: string,
  dayFirst = monthFirst,
  yearFirst = monthFirst,
): DateFormat {
  const pattern = new RegExp(`^${source}${BOUNDARY_SOURCE}`, 'i');
  return { pattern, fields: { monthFirst, dayFirst, yearFirst } };
}

const DATE_FORMATS = [
  defineFormat('(\\d{1,2})[-/.] ?(\\d{1,2})[-/.] ?((?:19|20)?\\d\\d)', 'mdy', 'dmy', 'ymd'),
  defineFormat(`${YEAR_SOURCE}[-/.] ?(\\d{1,2})[-/.] ?(\\d{1,2})`, 'ymd'),
  defineFormat(`${YEAR_SOURCE}(\\d\\d)(\\d\\d)(?:\\d{4,6}(?:\\.\\d+)?)?`, 'ymd'),
  defineFormat(`${YEAR_SOURCE}[-/ ]${MONTH_NAME_SOURCE}[-/ ]${DAY_SOURCE}`, 'ymd'),
  defineFormat(`${MONTH_NAME_SOURCE}[-/ ]?${DAY_SOURCE}(?:, ?|[-/ ])${YEAR_SOURCE}`, 'mdy'),
  defineFormat(`${MONTH_NAME_SOURCE}[-/ ]${DAY_SOURCE}(?:, |[-/])(\\d\\d)(?!,)`, 'mdy'),
  defineFormat(
    `${DAY_SOURCE}\\.?[-/ ]?${MONTH_NAME_SOURCE},?[-/ ]?((?:19|20)?\\d\\d)(?! ${MONTH_NAME_SOURCE})`,
    'dmy',
  ),
  defineFormat('(\\d{1,2})[-/](\\d{1,2})(?!-\\d{3})', 'md', 'dm'),
  defineFormat('(\\d\\d)\\.(\\d\\d)\\.', 'dm'),
  defineFormat(`${MONTH_NAME_SOURCE}[- ]?${DAY_SOURCE}`, 'md'),
  defineFormat(`${DAY_SOURCE}[- ]?${MONTH_NAME_SOURCE}`, 'dm'),
];

const MAXIMUM_TEXT_LENGTH = 60;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
/** What may follow the date in a cell: a time, a time zone, a footnote mark or an as-of date. */
const DATE_SUFFIX_PATTERN =
  /^(?:[.*Z]?|\.?[T, ]+(?:at |- )?\d{1,2}:\d\d[\w :.+\-/()]*| ?\[.*| as of [\d/-]+)$/i;

function parseMonth(text: string): number {
  return Number(text) || MONTH_ABBREVIATIONS.indexOf(text.slice(0, 3).toLowerCase()) + 1;
}

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length > 2) return year;
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

/** Returns the date with these fields, or `null` when the calendar has no such day. */
export function buildCalendarDate(year: number, month: number, day: number): CalendarDate | null {
  if (new Date(Date.UTC(year, month - 1, day)).getUTCMonth() !== month - 1) return null;
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** Matches a date, with or without a year, at the start of `text`. */
export function matchLeadingDate(text: string, dateOrder: DateOrder): DateMatch | null {
  for (const { pattern, fields } of DATE_FORMATS) {
    const match = pattern.exec(text);
    if (!match) continue;
    const fieldOrder = fields[dateOrder];
    const year = fieldOrder.includes('y') ? parseYear(match[fieldOrder.indexOf('y') + 1]) : null;
    const month = parseMonth(match[fieldOrder.indexOf('m') + 1]);
    const day = Number(match[fieldOrder.indexOf('d') + 1]);
    const isValid = buildCalendarDate(year ?? LEAP_YEAR, month, day) !== null;
    return isValid ? { year, month, day, text: match[0] } : null;
  }
  return null;
}

/** Parses a field that holds one date with a year. A time and a time zone are ignored. */
export function parseStatementDate(text: string, dateOrder: DateOrder): CalendarDate | null {
  if (text === '' || text.length > MAXIMUM_TEXT_LENGTH) return null;
  const dateText = text.replace(WEEKDAY_PATTERN, '');
  const match = matchLeadingDate(dateText, dateOrder);
  if (!match?.year || !DATE_SUFFIX_PATTERN.test(dateText.slice(match.text.length))) return null;
  return buildCalendarDate(match.year, match.month, match.day);
}

export function isDateText(text: string): boolean {
  return (parseStatementDate(text, 'monthFirst') ?? parseStatementDate(text, 'dayFirst')) !== null;
}

/**
 * Selects the order that parses the most of `texts`, each of which starts with a date.
 *
 * Among equal orders, the one that gives the fewest distinct years wins, which locates a two-digit
 * year. A remaining tie is ambiguous, and month-first is proposed, or day-first for `01.02.2026`.
 */
export function detectDateOrder(texts: readonly string[]): {
  dateOrder: DateOrder;
  isAmbiguous: boolean;
} {
  const numericTexts = texts.map(
    (text) =>
      /^\d\d?[-/.] ?\d\d?(?:[-/.] ?\d+)?/.exec(text.replace(WEEKDAY_PATTERN, ''))?.[0] ?? '',
  );
  const distinctTexts = [...new Set(numericTexts)];
  const readings = DATE_ORDERS.map((dateOrder) => {
    const matches = distinctTexts.map((text) => matchLeadingDate(text, dateOrder));
    const yearCount = new Set(matches.map((match) => match?.year)).size;
    const matchCount = sum(matches, (match) => Number(match !== null));
    // A statement often spans two years, so only further years count against an order.
    const score = matchCount + 1 / Math.max(2, yearCount);
    return { dateOrder, matchCount, score, serializedDates: JSON.stringify(matches) };
  });
  const [monthFirst, dayFirst, yearFirst] = readings;
  const hasPoints = distinctTexts.some((text) => /\..*\./.test(text));
  const candidates = hasPoints ? [dayFirst, monthFirst] : [monthFirst, dayFirst];
  // Two-digit years seldom come first, so that order competes only where month-first fails.
  if (yearFirst.matchCount > monthFirst.matchCount) candidates.push(yearFirst);
  const best = greatest(candidates, ({ score }) => score) ?? monthFirst;
  const isAmbiguous = candidates.some(
    ({ score, serializedDates }) =>
      score === best.score && serializedDates !== best.serializedDates,
  );
  return { dateOrder: best.dateOrder, isAmbiguous };
}
