import { index, range } from 'd3-array';

import { describeBatch } from '@/lib/import/balanceCheck';
import { listSkippedRows } from '@/lib/import/skippedRow';
import {
  isAcceptedTransfer,
  isRowIncluded,
  type PreviewRow,
  type StatementPreview,
} from '@/lib/import/statementPreview';
import {
  createProgressReporter,
  ROWS_PER_CHUNK,
  type ProgressOptions,
} from '@/lib/statements/progress';

import { accountTable } from '../accounts/accountTable';
import type { SqlReader, SqlWriter } from '../database/database';
import { IN_JSON_LIST } from '../database/jsonList';
import { recordRuleHits } from '../merchants/merchantRuleWrites';
import { findRecord, listRecords } from '../records/readRecords';
import { saveRecords } from '../records/writeRecords';
import { transactionTable } from '../transactions/transactionTable';
import { csvMappingTable, importBatchTable, skippedRowTable } from './importTables';
import { countAccountTransactions, UNPAIRED_SQL } from './ledgerQueries';

/** Sync can change an account while its preview is open. Then nothing is written. */
export type CommitOutcome = 'committed' | 'accountChanged' | 'accountDeleted';

export interface CommitOptions extends ProgressOptions {
  isMismatchAccepted?: boolean;
}

async function findStaleOutcome(
  reader: SqlReader,
  previews: readonly StatementPreview[],
): Promise<CommitOutcome | null> {
  for (const { source, storedCount } of previews) {
    const { id } = source.account;
    if (!(await findRecord(reader, accountTable, id))) return 'accountDeleted';
    if ((await countAccountTransactions(reader, id)) !== storedCount) return 'accountChanged';
  }
  return null;
}

/** Marks both sides of each transfer, unless one is missing or has been paired since the preview. */
async function pairTransfers(writer: SqlWriter, rows: readonly PreviewRow[]): Promise<void> {
  const idPairs = rows.flatMap(({ transaction, transferPeer }) =>
    transferPeer ? [[transaction.id, transferPeer.id]] : [],
  );
  const unpairedSides = await listRecords(
    writer,
    transactionTable,
    `WHERE id ${IN_JSON_LIST} AND ${UNPAIRED_SQL}`,
    [JSON.stringify(idPairs.flat())],
  );
  const sideById = index(unpairedSides, ({ id }) => id);
  const pairedSides = idPairs.flatMap((ids) => {
    const [first, second] = ids.map((id) => sideById.get(id));
    if (!first || !second) return [];
    return [
      { ...first, isTransfer: true, transferPeerId: second.id },
      { ...second, isTransfer: true, transferPeerId: first.id },
    ];
  });
  await saveRecords(writer, transactionTable, pairedSides);
}

/** Stores the included rows of `previews`. It rejects when cancelled, which rolls everything back. */
export async function commitStatements(
  writer: SqlWriter,
  previews: readonly StatementPreview[],
  options: CommitOptions = {},
): Promise<CommitOutcome> {
  const batches = previews.map((preview) => ({ ...describeBatch(preview), createdAt: Date.now() }));
  if (!options.isMismatchAccepted && batches.some(({ status }) => status !== 'validated')) {
    throw new Error('isMismatchAccepted must be true for a statement whose balance does not match');
  }
  const staleOutcome = await findStaleOutcome(writer, previews);
  if (staleOutcome) return staleOutcome;

  const reportProgress = createProgressReporter(options);
  const rows = previews.flatMap((preview) => preview.rows.filter(isRowIncluded));
  const transactions = rows.map(({ transaction }) => transaction);
  for (const offset of range(0, rows.length, ROWS_PER_CHUNK)) {
    const chunk = transactions.slice(offset, offset + ROWS_PER_CHUNK);
    await saveRecords(writer, transactionTable, chunk);
    await reportProgress((offset + chunk.length) / rows.length);
  }
  const ruleIds = rows.map(({ ruleId }) => ruleId);
  const mappings = previews.flatMap(({ source: { account, csvMapping } }) =>
    csvMapping ? [{ id: account.id, accountId: account.id, mapping: csvMapping }] : [],
  );
  await pairTransfers(writer, rows.filter(isAcceptedTransfer));
  await recordRuleHits(writer, ruleIds);
  await saveRecords(writer, csvMappingTable, mappings);
  await saveRecords(writer, importBatchTable, batches);
  await saveRecords(writer, skippedRowTable, previews.flatMap(listSkippedRows));
  return 'committed';
}
