import { greatest, sum } from 'd3-array';

import { isAmountText } from '../statementAmount';
import { isDateText } from '../statementDate';
import { inferSignFromWording } from '../statementWording';
import { findHeaderColumns, normalizeHeader, type HeaderRole } from './columnHeaders';
import type { CsvColumns } from './csvMapping';
import type { CsvTable } from './readCsvTable';
import { getCell } from './tokenizeCsv';

interface ColumnSamples {
  /** Normalized headers. */
  headers: string[];
  /** The non-empty sample cells of each column. */
  values: string[][];
  rows: string[][];
}

type MoneyColumns = Pick<CsvColumns, 'amount' | 'debit' | 'credit' | 'balance'>;
type CellTest = (cell: string) => boolean;

function holdsForMost(values: readonly string[], test: CellTest): boolean {
  return values.filter(test).length > values.length / 2;
}

function findColumnsByContent({ values }: ColumnSamples, test: CellTest): number[] {
  return values.flatMap((cells, index) => (holdsForMost(cells, test) ? [index] : []));
}

/** Finds the best column for `role`, preferring one that has values. */
function findColumn({ headers, values }: ColumnSamples, role: HeaderRole): number | null {
  const indexes = findHeaderColumns(headers, role);
  return indexes.find((index) => values[index].length > 0) ?? indexes.at(0) ?? null;
}

/** Tests for an amount with decimals, a sign or a currency, which an identifier does not have. */
function isMoneyText(cell: string): boolean {
  return isAmountText(cell) && /[-−($€£]|[.,]\d\d?(?!\d)/.test(cell);
}

function findMoneyColumnsByHeader({ headers, values }: ColumnSamples): MoneyColumns | null {
  const findNumericColumn = (
    role: HeaderRole,
    excludedIndex: number | null = null,
  ): number | null =>
    findHeaderColumns(headers, role).find(
      (index) =>
        index !== excludedIndex && !holdsForMost(values[index], (cell) => /^[a-z ]+$/i.test(cell)),
    ) ?? null;
  const amount = findNumericColumn('amount');
  const debit = findNumericColumn('debit');
  const credit = findNumericColumn('credit', debit);
  const balance = findNumericColumn('balance');
  if (amount !== null && (debit === null || credit === null)) {
    return { amount, debit: null, credit: null, balance };
  }
  return debit === null && credit === null ? null : { amount: null, debit, credit, balance };
}

/** Assumes the usual orders: amount and balance, or debit, credit and balance. */
function findMoneyColumnsByContent(samples: ColumnSamples): MoneyColumns {
  const [first = null, second = null, third = null] = findColumnsByContent(samples, isMoneyText);
  const hasRowWithBoth = samples.rows.some((cells) =>
    [first, second].every((index) => /[1-9]/.test(getCell(cells, index))),
  );
  return second === null || hasRowWithBoth
    ? { amount: first, debit: null, credit: null, balance: third === null ? second : null }
    : { amount: null, debit: first, credit: second, balance: third };
}

/** Finds a column of Debit and Credit or, if nothing else gives the signs, of transaction types. */
function findDirectionColumn(
  samples: ColumnSamples,
  { amount, balance }: MoneyColumns,
): number | null {
  if (amount === null) return null;
  const explicitColumn = findColumnsByContent(samples, (cell) =>
    /^(?:debit|credit|dr|cr)$/i.test(cell),
  ).find((index) => !/account|card|method|category/.test(samples.headers[index]));
  if (explicitColumn !== undefined) return explicitColumn;
  if (balance !== null || samples.values[amount].some((text) => /[-−–+(]/.test(text))) return null;
  const typeColumn = findHeaderColumns(samples.headers, 'direction').find((index) =>
    holdsForMost(samples.values[index], (cell) => inferSignFromWording(cell, false) !== null),
  );
  return typeColumn ?? null;
}

function findPayeeColumnsByHeader(samples: ColumnSamples): number[] {
  const originalDescription = findColumn(samples, 'originalDescription');
  if (originalDescription !== null) return [originalDescription];
  const roles = ['action', 'payee', 'description', 'security'] as const;
  const indexes = roles.flatMap((role) => findColumn(samples, role) ?? []);
  if (indexes.length > 0) return [...new Set(indexes)];
  return (['party', 'memo'] as const).flatMap((role) => findHeaderColumns(samples.headers, role));
}

/** Selects the text column whose distinct values have the most letters. */
function findPayeeColumnsByContent(samples: ColumnSamples): number[] {
  const textColumns = findColumnsByContent(
    samples,
    (cell) => /[^\d\s*.,:/-]{2}/.test(cell) && !isDateText(cell) && !isAmountText(cell),
  );
  const payeeColumn = greatest(textColumns, (index) =>
    sum(new Set(samples.values[index]), (cell) => cell.replace(/\d/g, '').length),
  );
  return payeeColumn === undefined ? [] : [payeeColumn];
}

/** Assigns roles to columns by their headers, and by their content where headers do not tell. */
export function proposeColumns(table: CsvTable): {
  columns: CsvColumns;
  payeeColumns: number[];
  isAmbiguous: boolean;
} {
  const rows = table.sampleRows;
  const headers = table.headers.map(normalizeHeader);
  const values = headers.map((_, index) => rows.map((cells) => cells[index]).filter(Boolean));
  const samples = { headers, values, rows };

  const namedDateColumns = findHeaderColumns(headers, 'date');
  const dateColumns = findColumnsByContent(samples, isDateText);
  const namedDateColumn = namedDateColumns.find((index) => dateColumns.includes(index)) ?? null;
  const date = namedDateColumn ?? dateColumns.at(0) ?? findColumn(samples, 'date');
  const namedPayeeColumns = findPayeeColumnsByHeader(samples);
  const payeeColumns =
    namedPayeeColumns.length > 0 ? namedPayeeColumns : findPayeeColumnsByContent(samples);
  const namedMoneyColumns = findMoneyColumnsByHeader(samples);
  // Without a known amount header, only cents beside a description indicate a statement.
  const resemblesStatement =
    payeeColumns.length > 0 &&
    rows.some((cells) => cells.some((cell) => /[.,]\d\d\D*$|\dE/.test(cell) && isAmountText(cell)));
  const moneyColumns =
    namedMoneyColumns ??
    (resemblesStatement
      ? findMoneyColumnsByContent(samples)
      : { amount: null, debit: null, credit: null, balance: null });

  const columns: CsvColumns = {
    date,
    postedDate: findHeaderColumns(headers, 'postedDate').find((index) => index !== date) ?? null,
    ...moneyColumns,
    direction: findDirectionColumn(samples, moneyColumns),
    memo: findColumn(samples, 'memo'),
    checkNumber: findColumn(samples, 'checkNumber'),
    status: findColumn(samples, 'status'),
    // The cards of several cardholders have their own numbers and belong to one account.
    account: findColumn(samples, 'cardholder') === null ? findColumn(samples, 'account') : null,
    currency: findColumn(samples, 'currency'),
  };
  const isAmbiguous =
    !namedDateColumns.includes(date ?? -1) ||
    namedMoneyColumns === null ||
    namedPayeeColumns.length === 0;
  return { columns, payeeColumns, isAmbiguous };
}
