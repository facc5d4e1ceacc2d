import type { Account } from '@/lib/accounts/account';
import type { CalendarDate } from '@/lib/dates/calendarDate';

export interface StatementRow {
  /** The transaction date, or the posting date when the file states no other. */
  date: CalendarDate;
  postedDate: CalendarDate | null;
  /** Negative for an outflow, in every account type. */
  amountCents: number;
  /** Empty when the file gives no description. */
  rawPayee: string;
  /** The text of a CSV memo or notes column; otherwise empty. */
  memo: string;
  fitId: string | null;
}

export interface StatementBalance {
  /** Negative for an amount owed. */
  amountCents: number;
  date: CalendarDate | null;
}

export interface StatementPeriod {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export interface StatementPosition {
  symbol: string | null;
  name: string;
  /** `etf` includes mutual funds. */
  kind: 'stock' | 'etf' | 'option' | 'bond';
  /** A decimal string: shares, option contracts, or the face value of a bond. */
  quantity: string;
  /** A decimal string. For a bond it is a percentage of the face value. */
  unitPrice: string | null;
  marketValueCents: number | null;
  priceDate: CalendarDate | null;
}

/** The part of a file that belongs to one account. */
export interface ParsedStatement {
  accountLabel: string | null;
  /** The account type, when the file states it. */
  accountType: Account['type'] | null;
  /** ISO 4217 code. */
  currency: string | null;
  period: StatementPeriod | null;
  /** The balance before the first row. */
  startBalance: StatementBalance | null;
  /** The balance after the last row. */
  endBalance: StatementBalance | null;
  /** Posted rows, in file order. */
  rows: StatementRow[];
  pendingCount: number;
  positions: StatementPosition[];
  /** Uninvested cash of an investment account. */
  cashBalanceCents: number | null;
}

export type UnparsedReason =
  | 'invalidDate'
  | 'invalidAmount'
  /** The row does not say whether it is an inflow or an outflow. */
  | 'unknownSign'
  /** The cells do not correspond to the mapped columns. */
  | 'columnMismatch'
  /** The status is declined, failed or cancelled. */
  | 'notCompleted'
  /** The statement balances only without this PDF line. */
  | 'excludedByBalance';

/** A line that resembles a transaction and is not in `rows`, with the fields that did parse. */
export interface UnparsedLine {
  reason: UnparsedReason;
  text: string;
  /** One-based CSV line, PDF page, or OFX transaction within its account. */
  location: { unit: 'line' | 'page' | 'transaction'; number: number };
  date: CalendarDate | null;
  amountCents: number | null;
  rawPayee: string;
}

export interface StatementContent {
  statements: ParsedStatement[];
  unparsedLines: UnparsedLine[];
}

/** Creates a statement in which every field absent from `fields` is unstated or empty. */
export function createStatement(fields: Partial<ParsedStatement>): ParsedStatement {
  return {
    accountLabel: null,
    accountType: null,
    currency: null,
    period: null,
    startBalance: null,
    endBalance: null,
    rows: [],
    pendingCount: 0,
    positions: [],
    cashBalanceCents: null,
    ...fields,
  };
}

/** Tests whether statements of `accountType` usually print an amount owed as positive. */
export function isDebtStatement(accountType: Account['type']): boolean {
  return accountType === 'creditCard' || accountType === 'loan';
}
