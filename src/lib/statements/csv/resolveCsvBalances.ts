import { least, sum } from 'd3-array';

import type { ParsedStatement, StatementBalance } from '../parsedStatement';
import {
  correctInferredSigns,
  countBalanceBreaks,
  deriveBalances,
  orderChronologically,
} from '../runningBalance';
import { applySign, getSignedCents, type Sign } from '../statementAmount';
import { inferSignFromWording } from '../statementWording';
import type { CsvTransaction, RecordContext } from './classifyCsvRecord';
import type { StatedBalance } from './summaryRows';

/** Lists what a positive balance may mean, the likelier first: most balances of a debt are owed. */
function listBalanceSigns(
  transactions: readonly CsvTransaction[],
  statedBalances: readonly StatedBalance[],
  isDebt: boolean,
): Sign[] {
  if (!isDebt) return [1];
  const printedCents =
    sum(transactions, ({ runningBalance }) => runningBalance && getSignedCents(runningBalance)) +
    sum(statedBalances, ({ amount }) => getSignedCents(amount));
  return printedCents > 0 ? [-1, 1] : [1, -1];
}

/** Tests whether only the running balance can tell inflows from outflows. */
function lacksSigns(transactions: readonly CsvTransaction[], { mapping }: RecordContext): boolean {
  const { amount, direction, balance } = mapping.columns;
  if (amount === null || direction !== null || balance === null) return false;
  return transactions.every(({ row }) => row.amountCents >= 0);
}

/** Selects the outermost balances, since a file of several months states some for each month. */
function selectStatedBalances(
  statedBalances: readonly StatedBalance[],
): (StatedBalance | undefined)[] {
  const sortedBalances = [...statedBalances].sort((first, second) =>
    first.date && second.date ? first.date.localeCompare(second.date) : 0,
  );
  return [
    sortedBalances.find(({ kind }) => kind === 'start'),
    sortedBalances.findLast(({ kind }) => kind === 'end'),
  ];
}

/**
 * Returns the stated balances of one account, or those that its running balance implies.
 * If the amounts have no signs, it also signs the rows of `transactions` in place.
 */
export function resolveCsvBalances(
  transactions: readonly CsvTransaction[],
  statedBalances: readonly StatedBalance[],
  context: RecordContext,
): Pick<ParsedStatement, 'startBalance' | 'endBalance' | 'period'> {
  const isSignInferred = lacksSigns(transactions, context);
  const readings = listBalanceSigns(transactions, statedBalances, context.isDebt).map((sign) => {
    const unorderedEntries = transactions.map(({ row, runningBalance }) => ({
      row,
      balanceCents: runningBalance && getSignedCents(runningBalance, sign),
      isSignInferred,
    }));
    return { sign, entries: orderChronologically(unorderedEntries) };
  });
  const { sign, entries } =
    least(readings, (reading) => countBalanceBreaks(reading.entries)) ?? readings[0];
  const [start, end] = selectStatedBalances(statedBalances).map(
    (balance): StatementBalance | undefined =>
      balance && { amountCents: getSignedCents(balance.amount, sign), date: balance.date },
  );

  if (isSignInferred && entries.length > 0) {
    // No earlier running balance exists for the oldest row.
    const { row } = entries[0];
    row.amountCents = applySign(
      row.amountCents,
      inferSignFromWording(row.rawPayee, context.isDebt) ?? -1,
    );
    correctInferredSigns(entries, start?.amountCents ?? null);
    const hasOnlyInflows = entries.slice(1).every((entry) => entry.row.amountCents >= 0);
    if (!start && hasOnlyInflows) row.amountCents = Math.abs(row.amountCents);
  }
  const derivedBalances = deriveBalances(entries);
  return {
    startBalance: start ?? derivedBalances.startBalance,
    endBalance: end ?? derivedBalances.endBalance,
    period: start?.date && end?.date ? { startDate: start.date, endDate: end.date } : null,
  };
}
