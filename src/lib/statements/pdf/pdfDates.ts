import { groups, least } from 'd3-array';

import { getYearOfDate, type CalendarDate } from '@/lib/dates/calendarDate';

import type { StatementPeriod } from '../parsedStatement';
import {
  buildCalendarDate,
  detectDateOrder,
  matchLeadingDate,
  MONTH_NAME_SOURCE,
  parseStatementDate,
  type DateMatch,
  type DateOrder,
} from '../statementDate';
import { joinSpans, type PdfLine, type PdfWord } from './pdfLines';

export interface PdfCalendar {
  dateOrder: DateOrder;
  period: StatementPeriod | null;
  closingDate: CalendarDate | null;
  /** Gives dates their year: the period, or else one day that is printed with its year. */
  referencePeriod: StatementPeriod | null;
}

export interface RowDates {
  /** `null` when the statement gives no year. */
  date: CalendarDate | null;
  postedDate: CalendarDate | null;
  /** The words of the line other than its dates. */
  otherWords: PdfWord[];
}

const RANGE_SEPARATOR_PATTERN = /^,? ?(?:[-–—]|to|through|thru|until):? ?/i;
const CLOSING_LABEL_PATTERN =
  /(?:closing|statement|ending|end|billing) date:? $|(?:ending|as of):? $/i;
/** Matches a check number, the last digits of a card, or a footnote mark. */
const ROW_PREFIX_PATTERN = /^#?\d{3,10}[*^]*$|^[*^†•]+$/;
const MAXIMUM_PREFIX_WORD_COUNT = 3;
const MAXIMUM_DATE_WORD_COUNT = 4;
const MAXIMUM_POSTING_DELAY_MS = 45 * 24 * 60 * 60 * 1000;

/** Completes a date without a year with the year that puts it nearest to `period`. */
function resolveYear(
  { year, month, day }: DateMatch,
  period: StatementPeriod | null,
): CalendarDate | null {
  if (year !== null) return buildCalendarDate(year, month, day);
  if (period === null) return null;
  const midpoint = (Date.parse(period.startDate) + Date.parse(period.endDate)) / 2;
  const endYear = getYearOfDate(period.endDate);
  const dates = [-1, 0, 1].flatMap(
    (offset) => buildCalendarDate(endYear + offset, month, day) ?? [],
  );
  return least(dates, (date) => Math.abs(Date.parse(date) - midpoint)) ?? null;
}

/** Yields every date in `lines` with the text on both sides of it. */
function* scanDates(
  lines: readonly PdfLine[],
  dateOrder: DateOrder,
): Generator<{ match: DateMatch; precedingText: string; followingText: string }> {
  for (const { text } of lines) {
    for (const { index } of text.matchAll(/[\w/.-]+/g)) {
      const match = matchLeadingDate(text.slice(index), dateOrder);
      if (!match) continue;
      const followingText = text.slice(index + match.text.length);
      yield { match, precedingText: text.slice(0, index), followingText };
    }
  }
}

function readPeriod(
  start: DateMatch,
  followingText: string,
  dateOrder: DateOrder,
): StatementPeriod | null {
  if (!RANGE_SEPARATOR_PATTERN.test(followingText)) return null;
  const endText = followingText.replace(RANGE_SEPARATOR_PATTERN, '');
  // In `March 1 - 31, 2026`, the end shares the month of the start.
  const end =
    matchLeadingDate(endText, dateOrder) ??
    matchLeadingDate(start.text.replace(/\d+$/, '') + endText, dateOrder);
  if (!end?.year) return null;
  const startYear = start.year ?? end.year - Number(start.month > end.month);
  const startDate = buildCalendarDate(startYear, start.month, start.day);
  const endDate = resolveYear(end, null);
  return startDate && endDate && startDate < endDate ? { startDate, endDate } : null;
}

function findMonthWithYear(lines: readonly PdfLine[]): CalendarDate | null {
  const pattern = new RegExp(`\\b${MONTH_NAME_SOURCE},? 20\\d\\d\\b`, 'i');
  const monthText = pattern.exec(lines.map(({ text }) => text).join('\n'))?.[0];
  return monthText ? parseStatementDate(`28 ${monthText}`, 'dayFirst') : null;
}

/** Determines the date order of the rows, and the period from the first pages that have dates. */
export function readPdfCalendar(lines: readonly PdfLine[]): PdfCalendar {
  const dateTexts = lines.flatMap(({ words }) =>
    words
      .filter(({ text }, index) => index === 0 || /[/.]20\d\d$/.test(text))
      .map(({ text }) => text),
  );
  const { dateOrder } = detectDateOrder(dateTexts);
  let closingDate: CalendarDate | null = null;
  let firstDate: CalendarDate | null = null;
  for (const [, pageLines] of groups(lines, ({ pageNumber }) => pageNumber)) {
    for (const { match, precedingText, followingText } of scanDates(pageLines, dateOrder)) {
      // A range after a row's date is part of its description, such as a hotel stay.
      const isInRow = matchLeadingDate(precedingText, dateOrder) !== null;
      const period = isInRow ? null : readPeriod(match, followingText, dateOrder);
      if (period) {
        return { dateOrder, period, closingDate: period.endDate, referencePeriod: period };
      }
      firstDate ??= resolveYear(match, null);
      if (CLOSING_LABEL_PATTERN.test(precedingText)) closingDate ??= resolveYear(match, null);
    }
    if (closingDate) break;
  }
  const referenceDate = closingDate ?? firstDate ?? findMonthWithYear(lines);
  const referencePeriod = referenceDate
    ? { startDate: referenceDate, endDate: referenceDate }
    : null;
  return { dateOrder, period: null, closingDate, referencePeriod };
}

function readDateAt(
  words: readonly PdfWord[],
  index: number,
  { dateOrder, referencePeriod }: PdfCalendar,
): { date: CalendarDate | null; separators: string; endIndex: number } | null {
  const text = joinSpans(words.slice(index, index + MAXIMUM_DATE_WORD_COUNT));
  const match = matchLeadingDate(text, dateOrder);
  if (!match || !/^[*,]?(?: |$)/.test(text.slice(match.text.length))) return null;
  return {
    date: resolveYear(match, referencePeriod),
    separators: match.text.replace(/[\w.]/g, ''),
    endIndex: index + match.text.split(' ').length,
  };
}

/** Reads the one or two dates that start a row. Of two, the earlier is the transaction date. */
export function readRowDates(words: readonly PdfWord[], calendar: PdfCalendar): RowDates | null {
  const startIndex = words.findIndex(({ text }) => !ROW_PREFIX_PATTERN.test(text));
  if (startIndex < 0 || startIndex > MAXIMUM_PREFIX_WORD_COUNT) return null;
  const first = readDateAt(words, startIndex, calendar);
  if (!first) return null;
  const prefixWords = words.slice(0, startIndex);

  const second = readDateAt(words, first.endIndex, calendar);
  if (first.date && second?.date && second.separators === first.separators) {
    const [date, postedDate] = [first.date, second.date].sort();
    if (Date.parse(postedDate) - Date.parse(date) <= MAXIMUM_POSTING_DELAY_MS) {
      return { date, postedDate, otherWords: [...prefixWords, ...words.slice(second.endIndex)] };
    }
  }
  return {
    date: first.date,
    postedDate: null,
    otherWords: [...prefixWords, ...words.slice(first.endIndex)],
  };
}
