import type { StatementRow, UnparsedLine, UnparsedReason } from '../parsedStatement';
import { isAmountText, parseStatementAmount, type StatementAmount } from '../statementAmount';
import { isDateText, matchLeadingDate } from '../statementDate';
import { isEmptyAmount, type AmountReader } from './createAmountReader';
import { listAmountColumns, type CsvMapping } from './csvMapping';
import { readPayee, type DateReader } from './readCsvFields';
import {
  isBalancePayee,
  isTotalLabel,
  readBalanceColumn,
  readStatedBalance,
  type StatedBalance,
} from './summaryRows';
import { getCell, type CsvRecord } from './tokenizeCsv';

export interface RecordContext {
  mapping: CsvMapping;
  headers: string[];
  isDebt: boolean;
  readAmount: AmountReader;
  readDate: DateReader;
}

/** `otherTable` follows a header row that differs from the mapped one. */
export type CsvSection = 'posted' | 'pending' | 'otherTable';

export interface CsvTransaction {
  type: 'transaction';
  row: StatementRow;
  runningBalance: StatementAmount | null;
}

type ClassifiedRecord =
  | CsvTransaction
  | StatedBalance
  | { type: 'unparsed'; line: UnparsedLine }
  | { type: 'pending' }
  | { type: 'text' };

const PENDING_PATTERN = /^(?:pending|processing|authori[sz](?:ed|ation)|(?:on )?hold|scheduled)\b/i;
const NOT_COMPLETED_PATTERN =
  /\b(?:declined|denied|failed|cancell?ed|void(?:ed)?|reverted|expired)\b/i;

/** Rejoins a payee that unquoted delimiters split, so that the later cells line up again. */
function rejoinPayee(cells: string[], { mapping, headers }: RecordContext): string[] {
  const surplusCount = cells.length - headers.length;
  if (surplusCount <= 0 || mapping.payeeColumns.length === 0) return cells;
  const startIndex = mapping.payeeColumns[0];
  const endIndex = startIndex + surplusCount + 1;
  const parts = cells.slice(startIndex, endIndex);
  if (parts.some((part) => part === '' || isAmountText(part))) return cells;
  return [...cells.slice(0, startIndex), parts.join(', '), ...cells.slice(endIndex)];
}

/** Tests for a surplus cell beside an amount without decimals, as an unquoted `1,250.00` gives. */
function hasShiftedAmount(cells: readonly string[], { mapping, headers }: RecordContext): boolean {
  return (
    cells.length > headers.length &&
    !listAmountColumns(mapping.columns).some((index) =>
      getCell(cells, index).includes(mapping.decimalSeparator),
    )
  );
}

/** Tests whether a record without a valid date in the date column may still be a transaction. */
function resemblesUndatedTransaction(cells: readonly string[], mapping: CsvMapping): boolean {
  const firstCell = cells.find(Boolean) ?? '';
  if (matchLeadingDate(firstCell, mapping.dateOrder) && /\d[.,]\d\d/.test(cells.join(' '))) {
    return true;
  }
  if (!/^\d/.test(firstCell) && cells.some(isTotalLabel)) return false;
  return (
    listAmountColumns(mapping.columns).some((index) => isAmountText(getCell(cells, index))) ||
    (cells.some(isDateText) && cells.some(isAmountText))
  );
}

export function classifyCsvRecord(
  record: CsvRecord,
  section: CsvSection,
  context: RecordContext,
): ClassifiedRecord {
  const { mapping, headers, readAmount, readDate } = context;
  const { columns, decimalSeparator } = mapping;
  const cells = rejoinPayee(record.cells, context);
  const dateText = getCell(cells, columns.date);
  const postedDateText = getCell(cells, columns.postedDate);
  const postedDate = readDate(postedDateText);
  const date = readDate(dateText) ?? postedDate;
  const rawPayee = readPayee(cells, mapping);
  const status = getCell(cells, columns.status);
  const runningBalance = parseStatementAmount(getCell(cells, columns.balance), decimalSeparator);
  const amount = readAmount(cells);
  const amountCents = typeof amount === 'number' ? amount : null;

  const rejectRecord = (reason: UnparsedReason): ClassifiedRecord => {
    const text = cells.filter(Boolean).join(', ');
    const location = { unit: 'line', number: record.lineNumber } as const;
    const knownCents = reason === 'columnMismatch' ? null : amountCents;
    return {
      type: 'unparsed',
      line: { reason, text, location, date, amountCents: knownCents, rawPayee },
    };
  };

  if (date === null || !amountCents || isBalancePayee(rawPayee)) {
    const statedBalance = readStatedBalance(cells, mapping);
    if (statedBalance) return statedBalance;
  }
  if (date === null && !resemblesUndatedTransaction(cells, mapping)) {
    return readBalanceColumn(cells, headers, mapping) ?? { type: 'text' };
  }
  if (section === 'otherTable' || hasShiftedAmount(cells, context)) {
    return rejectRecord('columnMismatch');
  }
  if (
    section === 'pending' ||
    [status, dateText, postedDateText].some((text) => PENDING_PATTERN.test(text))
  ) {
    return { type: 'pending' };
  }
  if (NOT_COMPLETED_PATTERN.test(status)) return rejectRecord('notCompleted');
  if (date === null) return rejectRecord('invalidDate');
  if (typeof amount !== 'number') {
    const amountTexts = listAmountColumns(columns).map((index) => getCell(cells, index));
    const isBalanceOnly =
      runningBalance && amountTexts.every(isEmptyAmount) && /^$|balance/i.test(rawPayee);
    return isBalanceOnly ? { type: 'text' } : rejectRecord(amount);
  }
  const memo = getCell(cells, columns.memo);
  const row = { date, postedDate, amountCents: amount, rawPayee, memo, fitId: null };
  return { type: 'transaction', row, runningBalance };
}
