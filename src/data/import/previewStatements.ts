import { sum } from 'd3-array';

import { describeBatch } from '@/lib/import/balanceCheck';
import { categorizeRows } from '@/lib/import/categorizeRows';
import { matchDuplicates } from '@/lib/import/matchDuplicates';
import { canBeTransfer, proposeTransfers } from '@/lib/import/proposeTransfers';
import {
  areConsecutive,
  getCoverage,
  getEndBalance,
  getPostingDate,
  getRowPeriod,
} from '@/lib/import/statementCoverage';
import {
  isRowIncluded,
  type AssignedStatement,
  type StatementPreview,
} from '@/lib/import/statementPreview';
import {
  createProgressReporter,
  splitProgress,
  type ProgressOptions,
  type ProgressReporter,
} from '@/lib/statements/progress';
import type { Transaction } from '@/lib/transactions/transaction';

import { listAccounts } from '../accounts/listAccounts';
import type { SqlReader } from '../database/database';
import { loadCategorizer } from '../merchants/merchantRuleQueries';
import { listAccountBatches } from './importHistory';
import {
  countAccountTransactions,
  listDuplicateCandidates,
  listTransferCandidates,
  readLatestCheckpointDate,
  readPostedBalance,
} from './ledgerQueries';

/** The share of a statement's progress that categorizing takes; matching takes the rest. */
const CATEGORIZING_PROGRESS_SHARE = 0.7;

interface PreviewContext {
  reader: SqlReader;
  source: AssignedStatement;
  /** Previews of the statements before `source`, whose rows count as if they were stored. */
  earlierPreviews: readonly StatementPreview[];
}

function listIncludedTransactions(previews: readonly StatementPreview[]): Transaction[] {
  return previews.flatMap(({ rows }) => rows.filter(isRowIncluded).map((row) => row.transaction));
}

function listAccountPreviews({ source, earlierPreviews }: PreviewContext): StatementPreview[] {
  return earlierPreviews.filter((preview) => preview.source.account.id === source.account.id);
}

async function findDuplicates(
  context: PreviewContext,
  rows: readonly Transaction[],
  reportProgress: ProgressReporter,
): Promise<Map<string, Transaction>> {
  const { reader, source } = context;
  const accountPreviews = listAccountPreviews(context);
  const coverage = getCoverage(source.statement);
  const consecutiveBatchIds = accountPreviews
    .map(describeBatch)
    .concat(await listAccountBatches(reader, source.account.id))
    .filter((batch) => areConsecutive(batch, coverage))
    .map(({ id }): string | null => id);
  const candidates = (await listDuplicateCandidates(reader, source.account.id, rows))
    .concat(listIncludedTransactions(accountPreviews))
    .filter(({ importBatchId }) => !consecutiveBatchIds.includes(importBatchId));
  return matchDuplicates(rows, candidates, reportProgress);
}

async function findTransferPeers(
  { reader, source: { account }, earlierPreviews }: PreviewContext,
  newRows: readonly Transaction[],
): Promise<Map<string, Transaction>> {
  const rows = newRows.filter((row) => canBeTransfer(row, account));
  const pairedIds = new Set(
    earlierPreviews
      .flatMap((preview) => preview.rows)
      .flatMap((row) => (row.transferPeer ? [row.transaction.id, row.transferPeer.id] : [])),
  );
  const candidates = (await listTransferCandidates(reader, account.id, rows))
    .concat(listIncludedTransactions(earlierPreviews))
    .filter(({ id }) => !pairedIds.has(id));
  return proposeTransfers(rows, account, candidates, await listAccounts(reader));
}

/** A checkpoint after the first row already includes rows of the statement, so it gives no start. */
async function readLedgerEndCents(context: PreviewContext): Promise<number | null> {
  const { reader, source } = context;
  const endDate = getEndBalance(source.statement)?.date;
  if (endDate === undefined) return null;
  const firstRowDate = getRowPeriod(source.statement)?.startDate ?? endDate;
  const checkpointDate = await readLatestCheckpointDate(reader, source.account.id);
  if (checkpointDate === null || checkpointDate > firstRowDate) return null;

  const earlierRows = listIncludedTransactions(listAccountPreviews(context)).filter(
    (row) => row.date >= checkpointDate && getPostingDate(row) <= endDate,
  );
  const storedCents = await readPostedBalance(reader, source.account.id, endDate);
  return storedCents + sum(earlierRows, ({ amountCents }) => amountCents);
}

/** Previews each statement as if those before it were committed. Rejects when cancelled. */
export async function previewStatements(
  reader: SqlReader,
  sources: readonly AssignedStatement[],
  createId: () => string,
  progress: ProgressOptions = {},
): Promise<StatementPreview[]> {
  const categorize = await loadCategorizer(reader);
  const reportProgress = createProgressReporter(progress);
  const previews: StatementPreview[] = [];

  for (const source of sources) {
    const context = { reader, source, earlierPreviews: previews };
    const batchId = createId();
    const [reportCategorizing, reportMatching] = splitProgress(
      (fraction) => reportProgress((previews.length + fraction) / sources.length),
      CATEGORIZING_PROGRESS_SHARE,
    );
    const rows = await categorizeRows(source, batchId, categorize, reportCategorizing);
    const transactions = rows.map(({ transaction }) => transaction);
    const duplicates = await findDuplicates(context, transactions, reportMatching);
    const newTransactions = transactions.filter(({ id }) => !duplicates.has(id));
    const transferPeers = await findTransferPeers(context, newTransactions);
    previews.push({
      source,
      batchId,
      rows: rows.map(({ transaction, ruleId }, rowIndex) => ({
        rowIndex,
        transaction,
        ruleId,
        duplicateOf: duplicates.get(transaction.id) ?? null,
        transferPeer: transferPeers.get(transaction.id) ?? null,
      })),
      ledgerEndCents: await readLedgerEndCents(context),
      storedCount: await countAccountTransactions(reader, source.account.id),
    });
  }
  await reportProgress(1);
  return previews;
}
