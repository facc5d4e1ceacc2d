import type { CalendarDate } from '@/lib/dates/calendarDate';

import type { StatementAmount } from '../statementAmount';
import {
  assignAmountsByHeader,
  assignTrailingAmounts,
  isMovementRole,
  type AssignedAmount,
  type ColumnRole,
  type TableHeader,
} from './pdfColumns';
import { readRowDates, type PdfCalendar, type RowDates } from './pdfDates';
import { joinSpans, type PdfLine, type PdfSpan, type PdfWord } from './pdfLines';
import type { PdfSection } from './pdfSections';

/** A table row as printed, before its sign is determined. */
export interface PdfRow {
  line: PdfLine;
  section: PdfSection;
  date: CalendarDate | null;
  postedDate: CalendarDate | null;
  dateSource: 'printed' | 'previousRow' | 'closingDate';
  /** Its `right` is the end of the amount column, or infinite if the amount comes first. */
  description: PdfSpan;
  amount: StatementAmount | null;
  amountRole: ColumnRole;
  runningBalance: StatementAmount | null;
}

export interface RowContext {
  calendar: PdfCalendar;
  isDebt: boolean;
  header: TableHeader | null;
  section: PdfSection;
}

/** Card statements list these charges without a date. */
const UNDATED_CHARGE_PATTERN = /^(?:interest|finance) charged? on /i;

function hasLetters(words: readonly PdfWord[]): boolean {
  return words.some(({ text, amount }) => !amount && /[a-z]{2}/i.test(text));
}

/** Selects the words before the amounts or, where the amount comes first, those after them. */
function selectDescription(words: readonly PdfWord[], amounts: readonly AssignedAmount[]): PdfSpan {
  const amountIndexes = amounts.map(({ word }) => words.indexOf(word));
  const leadingWords = words.slice(0, amountIndexes.at(0));
  const textWords = hasLetters(leadingWords)
    ? leadingWords
    : words.filter((_, index) => !amountIndexes.includes(index));
  const descriptionWords = textWords.filter(({ text }) => !/^[*^†•]+$/.test(text));
  const firstWord = descriptionWords.find(({ text }) => /[a-z]/i.test(text));
  return {
    text: joinSpans(descriptionWords),
    left: firstWord?.left ?? Infinity,
    right: textWords === leadingWords ? (amounts.at(0)?.word.right ?? Infinity) : Infinity,
  };
}

function createPdfRow(
  line: PdfLine,
  { date, postedDate, otherWords }: RowDates,
  amounts: readonly AssignedAmount[],
  section: PdfSection,
): PdfRow {
  const movements = amounts.filter(({ role }) => isMovementRole(role));
  // The unused one of the debit and credit columns can hold a zero.
  const movement = movements.findLast(({ word }) => word.amount?.magnitudeCents) ?? movements.at(0);
  const columnAmounts = amounts.filter(
    (other) => other === movement || other.role !== movement?.role,
  );
  return {
    line,
    section,
    date,
    postedDate,
    dateSource: 'printed',
    description: selectDescription(otherWords, columnAmounts),
    amount: movement?.word.amount ?? null,
    amountRole: movement?.role ?? 'amount',
    runningBalance: amounts.findLast(({ role }) => role === 'balance')?.word.amount ?? null,
  };
}

/** Splits a line that repeats a date and an amount side by side, as lists of checks do. */
function splitRepeatedGroups(words: readonly PdfWord[], calendar: PdfCalendar): RowDates[] {
  const endIndexes = words.flatMap(({ amount }, index) => (amount ? [index + 1] : []));
  if (endIndexes.length < 2) return [];
  const groups = endIndexes.flatMap(
    (endIndex, index) =>
      readRowDates(words.slice(endIndexes[index - 1] ?? 0, endIndex), calendar) ?? [],
  );
  return groups.length === endIndexes.length ? groups : [];
}

/** Reads the rows of a line that starts with a date. Returns none for any other line. */
export function readDatedRows(line: PdfLine, context: RowContext): PdfRow[] {
  const { calendar, header, isDebt, section } = context;
  const dates = readRowDates(line.words, calendar);
  if (!dates) return [];
  const groups = splitRepeatedGroups(line.words, calendar);
  if (groups.length > 0 && !(header?.hasDescription && hasLetters(groups[0].otherWords))) {
    return groups.map((group) =>
      createPdfRow(line, group, assignTrailingAmounts(group.otherWords, isDebt), section),
    );
  }
  const alignedAmounts = assignAmountsByHeader(dates.otherWords, header);
  const amounts =
    alignedAmounts.length === 0 && (!header || line.words.at(-1)?.isWholeCell)
      ? assignTrailingAmounts(dates.otherWords, isDebt)
      : alignedAmounts;
  return [createPdfRow(line, dates, amounts, section)];
}

/** Reads a line without a date as a row of the closing date or of the date of `previousRow`. */
export function readUndatedRow(
  line: PdfLine,
  previousRow: PdfRow | undefined,
  { calendar, header, isDebt, section }: RowContext,
): PdfRow {
  const isCharge = isDebt && UNDATED_CHARGE_PATTERN.test(line.text);
  const date = (isCharge ? calendar.closingDate : null) ?? previousRow?.date ?? null;
  const amounts = isCharge
    ? assignTrailingAmounts(line.words, isDebt)
    : assignAmountsByHeader(line.words, header);
  const row = createPdfRow(
    line,
    { date, postedDate: null, otherWords: line.words },
    amounts,
    section,
  );
  return { ...row, dateSource: isCharge ? 'closingDate' : 'previousRow' };
}
