import { ascending, greatest, sum } from 'd3-array';

import type { ParsedStatement, StatementRow } from './parsedStatement';
import { applySign } from './statementAmount';

/** A row with the running balance printed beside it. */
export interface BalanceEntry {
  row: StatementRow;
  balanceCents: number | null;
  /** The file does not mark the sign of the amount. */
  isSignInferred: boolean;
}

/** Bounds the search for signs between two printed balances to 1,024 combinations. */
const MAXIMUM_INFERRED_SIGN_COUNT = 10;

/** Counts the balances that differ from the previous balance plus the amounts in between. */
export function countBalanceBreaks(entries: readonly BalanceEntry[]): number {
  let breakCount = 0;
  let previousCents: number | null = null;
  let changeCents = 0;
  for (const { row, balanceCents, isSignInferred } of entries) {
    changeCents += row.amountCents;
    if (balanceCents === null) continue;
    const errorCents = previousCents === null ? 0 : previousCents + changeCents - balanceCents;
    if (errorCents !== 0 && !(isSignInferred && errorCents === 2 * row.amountCents)) breakCount++;
    previousCents = balanceCents;
    changeCents = 0;
  }
  return breakCount;
}

function compareDates({ row: first }: BalanceEntry, { row: second }: BalanceEntry): number {
  return ascending(first.postedDate ?? first.date, second.postedDate ?? second.date);
}

/** Orders `entries` oldest first. The running balance decides, and the dates break a tie. */
export function orderChronologically(entries: readonly BalanceEntry[]): readonly BalanceEntry[] {
  if (entries.length < 2) return entries;
  const reversedEntries = [...entries].reverse();
  const isDescending = compareDates(entries[0], reversedEntries[0]) > 0;
  const orders = isDescending ? [reversedEntries, entries] : [entries, reversedEntries];
  if (countBalanceBreaks(orders[0]) === 0) return orders[0];
  // Some files list days in one direction and the rows of a day in the other.
  const sortedOrders = orders.map((order) => [...order].sort(compareDates));
  const candidates = [orders[0], ...sortedOrders];
  return greatest(candidates, (order) => -countBalanceBreaks(order)) ?? entries;
}

/** Derives the balances before and after chronological `entries` from their running balance. */
export function deriveBalances(
  entries: readonly BalanceEntry[],
): Pick<ParsedStatement, 'startBalance' | 'endBalance'> {
  const firstIndex = entries.findIndex((entry) => entry.balanceCents !== null);
  if (firstIndex < 0) return { startBalance: null, endBalance: null };
  const lastIndex = entries.findLastIndex((entry) => entry.balanceCents !== null);
  const firstCents = entries[firstIndex].balanceCents ?? 0;
  const lastCents = entries[lastIndex].balanceCents ?? 0;
  const lastRow = entries[entries.length - 1].row;
  return {
    startBalance: {
      amountCents: firstCents - sumEntries(entries.slice(0, firstIndex + 1)),
      date: entries[0].row.date,
    },
    endBalance: {
      amountCents: lastCents + sumEntries(entries.slice(lastIndex + 1)),
      date: lastRow.postedDate ?? lastRow.date,
    },
  };
}

export function sumEntries(entries: readonly BalanceEntry[]): number {
  return sum(entries, ({ row }) => row.amountCents);
}

function findRowsWithTotal(rows: StatementRow[], totalCents: number): StatementRow[] | null {
  if (totalCents === 0) return [];
  if (rows.length === 0 || rows.length > MAXIMUM_INFERRED_SIGN_COUNT) return null;
  const [firstRow, ...otherRows] = rows;
  const subsetWithoutFirst = findRowsWithTotal(otherRows, totalCents);
  if (subsetWithoutFirst) return subsetWithoutFirst;
  const remainingSubset = findRowsWithTotal(otherRows, totalCents - firstRow.amountCents);
  return remainingSubset && [firstRow, ...remainingSubset];
}

/** Inverts, in place, the inferred signs that the running balance of `entries` contradicts. */
export function correctInferredSigns(
  entries: readonly BalanceEntry[],
  startBalanceCents: number | null,
): void {
  let expectedCents = startBalanceCents;
  let inferredRows: StatementRow[] = [];
  for (const { row, balanceCents, isSignInferred } of entries) {
    if (isSignInferred) inferredRows.push(row);
    if (expectedCents !== null) expectedCents += row.amountCents;
    if (balanceCents === null) continue;
    // Inverting an amount changes the sum by twice that amount.
    const invertedCents = ((expectedCents ?? balanceCents) - balanceCents) / 2;
    for (const invertedRow of findRowsWithTotal(inferredRows, invertedCents) ?? []) {
      invertedRow.amountCents = applySign(invertedRow.amountCents, -1);
    }
    expectedCents = balanceCents;
    inferredRows = [];
  }
}
