import type { SqlReader, SqlWriter } from '../database/database';
import { holdingTable } from '../holdings/holdingTable';
import { csvMappingTable, importBatchTable, skippedRowTable } from '../import/importTables';
import { holdingSnapshotTable } from '../net-worth/holdingSnapshotTable';
import type { RecordTable } from '../records/recordTable';
import { deleteRecords, deleteRecordsWhere } from '../records/writeRecords';
import { transactionTable } from '../transactions/transactionTable';
import { accountTable } from './accountTable';
import { balanceCheckpointTable } from './balanceCheckpointTable';

/** The tables with an `accountId` column. The confirmation counts those that have a `noun`. */
const DEPENDENT_TABLES: { table: RecordTable; noun?: string }[] = [
  { table: transactionTable, noun: 'transaction' },
  { table: holdingTable, noun: 'holding' },
  { table: balanceCheckpointTable, noun: 'value update' },
  { table: importBatchTable, noun: 'past import' },
  { table: skippedRowTable },
  { table: csvMappingTable },
  { table: holdingSnapshotTable },
];

export interface DependentRecordCount {
  noun: string;
  count: number;
}

/** Counts the records that `deleteAccount` would remove, omitting counts of 0. */
export async function countDependentRecords(
  reader: SqlReader,
  accountId: string,
): Promise<DependentRecordCount[]> {
  const counts: DependentRecordCount[] = [];
  for (const { table, noun } of DEPENDENT_TABLES) {
    const [{ count }] = await reader.queryRows<{ count: number }>(
      `SELECT count(*) AS count FROM ${table.name} WHERE accountId = ?`,
      [accountId],
    );
    if (noun && count > 0) counts.push({ noun, count });
  }
  return counts;
}

export async function deleteAccount(writer: SqlWriter, accountId: string): Promise<void> {
  for (const { table } of DEPENDENT_TABLES) {
    await deleteRecordsWhere(writer, table, 'accountId = ?', [accountId]);
  }
  await deleteRecords(writer, accountTable, [accountId]);
}
