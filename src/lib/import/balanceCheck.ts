import { sum } from 'd3-array';

import type { ImportBatch } from './importBatch';
import { getCoverage, getEndBalance, getPostingDate } from './statementCoverage';
import { isRowIncluded, type StatementPreview } from './statementPreview';

const TOLERANCE_CENTS = 1;

export interface BalanceCheck {
  status: 'match' | 'mismatch' | 'noBalances';
  startCents: number | null;
  /** The rows that count: those to import and those that the account already has. */
  rowCount: number;
  totalCents: number;
  endCents: number | null;
  /** `endCents - (startCents + totalCents)`; `null` when either balance is unknown. */
  differenceCents: number | null;
}

/** Returns the account's balance at the statement's end, less the stored rows that it repeats. */
function deriveStartCents({ source, rows, ledgerEndCents }: StatementPreview): number | null {
  const endBalance = getEndBalance(source.statement);
  if (ledgerEndCents === null || !endBalance) return null;
  const matchedTransactions = rows
    .flatMap((row) => (isRowIncluded(row) ? [] : (row.duplicateOf ?? [])))
    .filter((stored) => getPostingDate(stored) <= endBalance.date);
  return ledgerEndCents - sum(matchedTransactions, ({ amountCents }) => amountCents);
}

export function checkBalance(preview: StatementPreview): BalanceCheck {
  const { startBalance, endBalance } = preview.source.statement;
  const countedRows = preview.rows.filter((row) => row.duplicateOf || isRowIncluded(row));
  const startCents = startBalance?.amountCents ?? deriveStartCents(preview);
  const totalCents = sum(countedRows, ({ transaction }) => transaction.amountCents);
  const endCents = endBalance?.amountCents ?? null;
  const figures = { startCents, rowCount: countedRows.length, totalCents, endCents };
  if (startCents === null || endCents === null) {
    return { ...figures, status: 'noBalances', differenceCents: null };
  }
  const differenceCents = endCents - (startCents + totalCents);
  const status = Math.abs(differenceCents) <= TOLERANCE_CENTS ? 'match' : 'mismatch';
  return { ...figures, status, differenceCents };
}

/** Tests whether a statement can be confirmed with others, without a look at its rows. */
export function isReadyToCommit(preview: StatementPreview): boolean {
  const { unparsedLines, hasEncodingErrors } = preview.source;
  return (
    !hasEncodingErrors &&
    unparsedLines.every(({ reason }) => reason === 'excludedByBalance') &&
    preview.rows.every(({ duplicateOf }) => duplicateOf === null) &&
    checkBalance(preview).status !== 'mismatch'
  );
}

/** Returns the batch that a commit of `preview` stores, without its time. */
export function describeBatch(preview: StatementPreview): Omit<ImportBatch, 'createdAt'> {
  const { account, fileName, format, originKey, statement } = preview.source;
  const { status, startCents, totalCents } = checkBalance(preview);
  return {
    ...getCoverage(statement),
    id: preview.batchId,
    accountId: account.id,
    fileName,
    format,
    originKey,
    computedEndCents:
      startCents === null || status === 'noBalances' ? null : startCents + totalCents,
    status: status === 'mismatch' ? 'mismatchAccepted' : 'validated',
  };
}
