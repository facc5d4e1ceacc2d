import type { SqlReader, SqlValue } from '../database/database';
import {
  decodeRow,
  formatSelectList,
  type IdentifiedRecord,
  type RecordTable,
  type SqlRow,
} from './recordTable';

/** @param clauses - The SQL after `FROM`, such as `WHERE accountId = ? ORDER BY date`. */
export async function listRecords<Entity extends IdentifiedRecord>(
  reader: SqlReader,
  table: RecordTable<Entity>,
  clauses = '',
  parameters: SqlValue[] = [],
): Promise<Entity[]> {
  const rows = await reader.queryRows<SqlRow>(
    `SELECT ${formatSelectList(table)} FROM ${table.name} ${clauses}`,
    parameters,
  );
  return rows.map((row) => decodeRow(table, row));
}

export async function findRecord<Entity extends IdentifiedRecord>(
  reader: SqlReader,
  table: RecordTable<Entity>,
  id: string,
): Promise<Entity | null> {
  const records = await listRecords(reader, table, 'WHERE id = ?', [id]);
  return records[0] ?? null;
}
