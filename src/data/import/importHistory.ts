import type { CalendarDate, CalendarMonth } from '@/lib/dates/calendarDate';
import type { ImportBatch, PastImport } from '@/lib/import/importBatch';
import { listMissingMonths } from '@/lib/import/missingMonths';
import type { MonthRange } from '@/lib/spending/monthRange';

import type { SqlReader } from '../database/database';
import { listRecords } from '../records/readRecords';
import { importBatchTable } from './importTables';
import { SHARED_TRANSACTIONS_SQL } from './undoImport';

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
  const sharedRows = await reader.queryRows<{ batchId: string; sharedCount: number }>(
    `SELECT batchId, count(DISTINCT transactionId) AS sharedCount
     FROM (${SHARED_TRANSACTIONS_SQL}) GROUP BY batchId`,
  );
  const monthRows = await reader.queryRows<{ month: CalendarMonth }>(
    'SELECT DISTINCT substr(date, 1, 7) AS month FROM transactions WHERE accountId = ?',
    [accountId],
  );
  const countByBatchId = new Map(countRows.map((row) => [row.id, row.transactionCount]));
  const sharedCountByBatchId = new Map(sharedRows.map((row) => [row.batchId, row.sharedCount]));
  const months = monthRows.map(({ month }) => month);
  const periods = batches.flatMap(({ period }) => period ?? []);
  return {
    pastImports: batches.map((batch) => ({
      ...batch,
      transactionCount: countByBatchId.get(batch.id) ?? 0,
      sharedCount: sharedCountByBatchId.get(batch.id) ?? 0,
    })),
    missingMonths: listMissingMonths(months, periods, today),
  };
}
