import type { CalendarDate } from '@/lib/dates/calendarDate';

import { parseStatementAmount, type StatementAmount } from '../statementAmount';
import { parseStatementDate } from '../statementDate';
import { classifyBalanceLabel, type BalanceKind } from '../statementWording';
import type { CsvMapping } from './csvMapping';
import { getCell } from './tokenizeCsv';

export interface StatedBalance {
  type: 'balance';
  kind: BalanceKind;
  amount: StatementAmount;
  date: CalendarDate | null;
}

const TOTAL_LABEL_PATTERN =
  /^(?:\w+ |sub-?)?(?:totals?|sum):?$|^totals? (?:of|for|amount|net|(?:debit|credit|deposit|withdrawal|charge|payment|purchase|fee|transaction)s?)\b/i;

export function isTotalLabel(text: string): boolean {
  return TOTAL_LABEL_PATTERN.test(text);
}

/** Reads a record such as `Ending balance as of 04/28/2026,,"4,658.85"`. */
export function readStatedBalance(
  cells: readonly string[],
  mapping: CsvMapping,
): StatedBalance | null {
  const label = cells.find(classifyBalanceLabel) ?? '';
  const kind = classifyBalanceLabel(label);
  if (!kind) return null;
  const { columns, decimalSeparator, dateOrder } = mapping;
  const amountTexts = [
    getCell(cells, columns.balance),
    ...cells.slice(cells.indexOf(label)),
    getCell(cells, columns.amount),
  ];
  const amount = amountTexts
    .map((text) => parseStatementAmount(text, decimalSeparator))
    .find(Boolean);
  const dateTexts = [label.replace(/^.* (?:of|on) /i, ''), ...cells];
  const date = dateTexts.map((text) => parseStatementDate(text, dateOrder)).find(Boolean) ?? null;
  return amount ? { type: 'balance', kind, amount, date } : null;
}

/** Reads an undated record with a value under a header such as `Beginning Balance`. */
export function readBalanceColumn(
  cells: readonly string[],
  headers: readonly string[],
  mapping: CsvMapping,
): StatedBalance | null {
  const index = headers.findIndex(
    (header, columnIndex) => cells[columnIndex] && classifyBalanceLabel(header),
  );
  return index < 0 ? null : readStatedBalance([headers[index], cells[index]], mapping);
}

/**
 * Tests whether a row with a date and an amount states a balance. Budgeting apps export a
 * `Starting Balance` as a transaction, and `New Balance` is also a merchant.
 */
export function isBalancePayee(rawPayee: string): boolean {
  return classifyBalanceLabel(rawPayee) !== null && !/^(?:starting|new) /i.test(rawPayee);
}
