import { cross, group } from 'd3-array';

import type { StatementRow } from '../parsedStatement';
import {
  correctInferredSigns,
  deriveBalances,
  orderChronologically,
  sumEntries,
  type BalanceEntry,
} from '../runningBalance';
import { getSignedCents, type Sign } from '../statementAmount';
import type { BalanceKind } from '../statementWording';
import type { PrintedBalance } from './pdfBalances';
import {
  detectPositiveSign,
  listSignConventions,
  type CompleteRow,
  type SignConvention,
} from './signPdfRows';

/** One reading of an account: which rows are transactions, their signs, and its balances. */
interface AccountReading {
  /** The signed transaction of each included row, in file order. */
  transactions: Map<CompleteRow, StatementRow>;
  startCents: number | null;
  endCents: number | null;
  isBalanced: boolean;
}

/** Bounds the search on a long statement that does not balance. */
const MAXIMUM_SEARCH_ROW_COUNT = 20_000;
const MAXIMUM_BALANCE_CANDIDATE_COUNT = 20;

function isNumberOnly({ description }: CompleteRow): boolean {
  return /^#?\d[\d*^ ]*$/.test(description.text);
}

/** Removes the rows of a check summary that repeat rows of the transaction history. */
function removeRepeatedChecks(rows: readonly CompleteRow[]): CompleteRow[] {
  const describedRows = rows.filter((row) => !isNumberOnly(row));
  const rowsByDateAndAmount = group(
    describedRows,
    ({ date }) => date,
    ({ amount }) => amount.magnitudeCents,
  );
  return rows.filter((row) => {
    if (!isNumberOnly(row)) return true;
    const checkNumber = String(parseInt(row.description.text.replace('#', ''), 10));
    const matches = rowsByDateAndAmount.get(row.date)?.get(row.amount.magnitudeCents) ?? [];
    return !matches.some(
      ({ description, section }) =>
        section !== row.section &&
        (description.text.includes(checkNumber) || /^check$/i.test(description.text)),
    );
  });
}

function createEntry(
  row: CompleteRow,
  convention: SignConvention,
  balanceSign: Sign,
): BalanceEntry {
  const { date, postedDate, description, runningBalance } = row;
  const { amountCents, isSignInferred } = convention(row);
  const rawPayee = isNumberOnly(row)
    ? `${amountCents < 0 ? 'Check' : 'Deposit'} ${description.text}`
    : description.text;
  return {
    row: { date, postedDate, amountCents, rawPayee, memo: '', fitId: null },
    balanceCents: runningBalance && getSignedCents(runningBalance, balanceSign),
    isSignInferred,
  };
}

function readAccount(
  rows: readonly CompleteRow[],
  balances: readonly PrintedBalance[],
  convention: SignConvention,
  balanceSign: Sign,
): AccountReading {
  const listCents = (kind: BalanceKind): number[] => {
    const amounts = balances
      .filter((balance) => balance.kind === kind)
      .map(({ amount }) => getSignedCents(amount, balanceSign));
    return [...new Set(amounts)].slice(0, MAXIMUM_BALANCE_CANDIDATE_COUNT);
  };
  const [printedStarts, printedEnds] = [listCents('start'), listCents('end')];
  const entries = rows.map((row) => createEntry(row, convention, balanceSign));
  const orderedEntries = orderChronologically(entries);
  correctInferredSigns(orderedEntries, printedStarts.at(0) ?? null);

  const { startBalance, endBalance } = deriveBalances(orderedEntries);
  // A summary of several accounts prints more than one start or end balance.
  const pairs = cross<[number | null, number | null]>(
    printedStarts.length > 0 ? printedStarts : [startBalance?.amountCents ?? null],
    printedEnds.length > 0 ? printedEnds : [endBalance?.amountCents ?? null],
  );
  const totalCents = sumEntries(entries);
  const balancedPair = pairs.find(([start, end]) => start !== null && start + totalCents === end);
  const [startCents, endCents] = balancedPair ?? pairs[0];
  const transactions = new Map(rows.map((row, index) => [row, entries[index].row]));
  return { transactions, startCents, endCents, isBalanced: balancedPair !== undefined };
}

/** Yields all rows, then the rows without each group that may only repeat or annotate others. */
function* listRowSelections(
  rows: readonly CompleteRow[],
  balances: readonly PrintedBalance[],
): Generator<readonly CompleteRow[]> {
  yield rows;
  yield rows.filter(({ dateSource }) => dateSource !== 'previousRow');
  yield rows.filter(({ dateSource }) => dateSource === 'printed');
  // A balance derived from the remaining rows would agree with the omission of an outer section.
  if (new Set(balances.map(({ kind }) => kind)).size < 2) return;
  const sections = [...new Set(rows.map(({ section }) => section))].reverse();
  for (const section of sections.slice(0, MAXIMUM_SEARCH_ROW_COUNT / rows.length)) {
    const otherRows = rows.filter((row) => row.section !== section);
    if (otherRows.length > 0) yield otherRows;
  }
}

/** Returns the first reading that agrees with the printed balances, or else the likeliest one. */
export function reconcilePdfAccount(
  printedRows: readonly CompleteRow[],
  balances: readonly PrintedBalance[],
  isDebt: boolean,
): AccountReading & { excludedTransactions: [CompleteRow, StatementRow][] } {
  const rows = removeRepeatedChecks(printedRows);
  const conventions = listSignConventions(rows, isDebt);
  const isDebtNegative =
    balances.some(({ amount }) => amount.marker === 'minus') &&
    detectPositiveSign(rows, isDebt) === 1;
  const balanceSign = isDebt && !isDebtNegative ? -1 : 1;
  const likeliestReading = readAccount(rows, balances, conventions[0], balanceSign);

  if (!likeliestReading.isBalanced) {
    for (const selectedRows of listRowSelections(rows, balances)) {
      const reading = conventions
        .map((convention) => readAccount(selectedRows, balances, convention, balanceSign))
        .find(({ isBalanced }) => isBalanced);
      if (!reading) continue;
      const excludedTransactions = [...likeliestReading.transactions].filter(
        ([row]) => !reading.transactions.has(row),
      );
      return { ...reading, excludedTransactions };
    }
  }
  return { ...likeliestReading, excludedTransactions: [] };
}
