import { RECORDS_PER_FILE } from '@/lib/archive/archiveFormat';

import type { SqlReader, SqlWriter } from '../database/database';
import { IN_JSON_LIST } from '../database/jsonList';
import { listRecords } from '../records/readRecords';
import type { IdentifiedRecord, RecordTable } from '../records/recordTable';
import { deleteRecordsWhere, saveRecords } from '../records/writeRecords';

export type RecordsByTable = Map<RecordTable, IdentifiedRecord[]>;

export function getTableRecords<Entity extends IdentifiedRecord>(
  recordsByTable: RecordsByTable,
  table: RecordTable<Entity>,
): Entity[] {
  return (recordsByTable.get(table) ?? []) as Entity[];
}

/** Reads each table in insertion order, which a restore into an empty database then repeats. */
export async function readAllRecords(
  reader: SqlReader,
  tables: readonly RecordTable[],
): Promise<RecordsByTable> {
  const recordsByTable: RecordsByTable = new Map();
  for (const table of tables) {
    recordsByTable.set(table, await listRecords(reader, table, 'ORDER BY rowid'));
  }
  return recordsByTable;
}

/** Building an index once from sorted rows is faster than updating it for each inserted row. */
async function runWithoutIndexes(
  writer: SqlWriter,
  tableName: string,
  task: () => Promise<void>,
): Promise<void> {
  const indexes = await writer.queryRows<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_schema WHERE tbl_name = ? AND sql GLOB 'CREATE INDEX *'",
    [tableName],
  );
  for (const { name } of indexes) await writer.executeStatement(tableName, `DROP INDEX "${name}"`);
  // If `task` rejects, the transaction's rollback restores the indexes.
  await task();
  for (const { sql } of indexes) await writer.executeStatement(tableName, sql);
}

/** Replaces each table's records as a user's edit, so that other devices sync to the result. */
export async function replaceAllRecords(
  writer: SqlWriter,
  recordsByTable: RecordsByTable,
): Promise<void> {
  for (const [table, records] of recordsByTable) {
    await deleteRecordsWhere(writer, table, `id NOT ${IN_JSON_LIST}`, [
      JSON.stringify(records.map(({ id }) => id)),
    ]);
    await runWithoutIndexes(writer, table.name, async () => {
      for (let startIndex = 0; startIndex < records.length; startIndex += RECORDS_PER_FILE) {
        await saveRecords(writer, table, records.slice(startIndex, startIndex + RECORDS_PER_FILE));
      }
    });
  }
}
