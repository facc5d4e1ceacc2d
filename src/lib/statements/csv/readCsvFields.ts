import { greatest } from 'd3-array';

import { addDaysToDate, type CalendarDate } from '@/lib/dates/calendarDate';

import { parseStatementDate, type DateOrder } from '../statementDate';
import { joinPayeeParts } from '../statementWording';
import type { CsvMapping } from './csvMapping';
import { getCell } from './tokenizeCsv';

export type DateReader = (text: string) => CalendarDate | null;

/** Spreadsheets save an unformatted date as the number of days since this date. */
const SPREADSHEET_EPOCH = '1899-12-30';
const SERIAL_DATE_PATTERN = /^[3-6]\d{4}(?:[.,]\d+)?$/;
/** Matches an empty payee, and one that only names a kind of transaction. */
const GENERIC_PAYEE_PATTERN =
  /^(?:(?:pos|ach|atm|debit|credit|card|external|purchase|withdrawal|deposit|point of sale) ?){0,4}$/i;

/** Creates a cached date parser, since the rows of a statement share few dates. */
export function createDateReader(dateOrder: DateOrder): DateReader {
  const dateByText = new Map<string, CalendarDate | null>();
  return (text) => {
    let date = dateByText.get(text);
    if (date === undefined) {
      date = SERIAL_DATE_PATTERN.test(text)
        ? addDaysToDate(SPREADSHEET_EPOCH, parseInt(text, 10))
        : parseStatementDate(text, dateOrder);
      dateByText.set(text, date);
    }
    return date;
  };
}

/** Reads the payee columns; if they name no payee, the memo, check number or longest other text. */
export function readPayee(cells: readonly string[], { columns, payeeColumns }: CsvMapping): string {
  const payee = joinPayeeParts(payeeColumns.map((index) => getCell(cells, index)));
  if (!GENERIC_PAYEE_PATTERN.test(payee)) return payee;
  const payeeWithMemo = joinPayeeParts([payee, getCell(cells, columns.memo)]);
  if (payeeWithMemo) return payeeWithMemo;
  const checkNumber = getCell(cells, columns.checkNumber);
  if (checkNumber) return `Check ${checkNumber}`;
  const mappedColumns = Object.values(columns);
  const texts = cells.filter(
    (cell, index) => !mappedColumns.includes(index) && /[a-z]{4}/i.test(cell),
  );
  return greatest(texts, (text) => text.replace(/\d/g, '').length) ?? '';
}
