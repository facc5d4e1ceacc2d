import type { CalendarDate, CalendarMonth } from '@/lib/dates/calendarDate';
import type { ImportBatch, PastImport } from '@/lib/import/importBatch';
import { listMissingMonths } from '@/lib/import/missingMonths';
import type { MonthRange } from '@/lib/spending/monthRange';

import type { SqlReader, SqlWriter } from '../database/database';
import { listRecords } from '../records/readRecords';
import { deleteRecords, deleteRecordsWhere, saveRecords } from '../records/writeRecords';
import { transactionTable } from '../transactions/transactionTable';
import { importBatchTable } from './importTables';

export interface ImportHistory {
  pastImports: PastImport[];
  /** Empty for an account that was never imported. */
  missingMonths: MonthRange[];
}

/** Lists the account's batches, the latest first. */
export function listAccountBatches(reader: SqlReader, accountId: string): Promise<ImportBatch[]> {
  return listRecords(
    reader,
    importBatchTable,
    `WHERE accountId = ? ORDER BY createdAt DESC, period ->> 'endDate' DESC`,
    [accountId],
  );
}

export async function readImportHistory(
  reader: SqlReader,
  accountId: string,
  today: CalendarDate,
): Promise<ImportHistory> {
  const batches = await listAccountBatches(reader, accountId);
  if (batches.length === 0) return { pastImports: [], missingMonths: [] };

  const countRows = await reader.queryRows<{ id: string; transactionCount: number }>(
    `SELECT id,
       (SELECT count(*) FROM transactions WHERE importBatchId = batch.id) AS transactionCount
     FROM importBatches AS batch WHERE accountId = ?`,
    [accountId],
  );
  const monthRows = await reader.queryRows<{ month: CalendarMonth }>(
    'SELECT DISTINCT substr(date, 1, 7) AS month FROM transactions WHERE accountId = ?',
    [accountId],
  );
  const countByBatchId = new Map(countRows.map((row) => [row.id, row.transactionCount]));
  const months = monthRows.map(({ month }) => month);
  const periods = batches.flatMap(({ period }) => period ?? []);
  return {
    pastImports: batches.map((batch) => ({
      ...batch,
      transactionCount: countByBatchId.get(batch.id) ?? 0,
    })),
    missingMonths: listMissingMonths(months, periods, today),
  };
}

/** Deletes a batch and its transactions, and unpairs their transfers in other accounts. */
export async function undoImport(writer: SqlWriter, batchId: string): Promise<void> {
  const peers = await listRecords(
    writer,
    transactionTable,
    'WHERE (id, transferPeerId) IN (SELECT transferPeerId, id FROM transactions WHERE importBatchId = ?)',
    [batchId],
  );
  const unpairedPeers = peers.map((peer) => ({ ...peer, isTransfer: false, transferPeerId: null }));
  await saveRecords(writer, transactionTable, unpairedPeers);
  await deleteRecordsWhere(writer, transactionTable, 'importBatchId = ?', [batchId]);
  await deleteRecords(writer, importBatchTable, [batchId]);
}
