// Each function passes its rows as one JSON parameter, so a batch costs one native call.
import type { SqlValue, SqlWriter } from '../database/database';
import { IN_JSON_LIST } from '../database/jsonList';
import { findRecord } from './readRecords';
import { listFieldNames, type IdentifiedRecord, type RecordTable } from './recordTable';

/** Reserves `count` consecutive change sequence numbers and returns the first. */
export async function reserveChangeSequences(writer: SqlWriter, count: number): Promise<number> {
  const [{ lastSequence }] = await writer.queryRows<{ lastSequence: number }>(
    'UPDATE changeCounter SET lastSequence = lastSequence + ? RETURNING lastSequence',
    [count],
  );
  return lastSequence - count + 1;
}

/** Returns an INSERT of the JSON array `?1`, whose change sequence numbers start at `?2`. */
function formatInsert(table: RecordTable, updatedAtExpression: string): string {
  const fieldNames = listFieldNames(table);
  // Materializing each item as JSONB parses it once, instead of once for each field.
  return `
    WITH item AS MATERIALIZED (SELECT key, jsonb(value) AS value FROM json_each(?1))
    INSERT INTO ${table.name}
      (${fieldNames.map((name) => `"${name}"`).join(', ')}, updatedAt, changeSequence)
    SELECT ${fieldNames.map((name) => `item.value ->> '${name}'`).join(', ')},
      ${updatedAtExpression}, ?2 + item.key
    FROM item
    LEFT JOIN tombstones
      ON tombstones.tableName = '${table.name}' AND tombstones.recordId = item.value ->> 'id'`;
}

/**
 * Inserts or replaces `records` as a user's edit. `updatedAt` becomes `max(now, previous + 1)`,
 * so an edit supersedes the version that it replaces even when the device's clock is slow.
 */
export async function saveRecords<Entity extends IdentifiedRecord>(
  writer: SqlWriter,
  table: RecordTable<Entity>,
  records: readonly Entity[],
): Promise<void> {
  if (records.length === 0) return;
  // A record that fails its schema would be refused by another device and by Restore.
  const validRecords = records.map((record) => table.schema.parse(record));
  const firstSequence = await reserveChangeSequences(writer, records.length);
  await writer.executeStatement(
    table.name,
    `${formatInsert(table, 'max(?3, coalesce(tombstones.deletedAt + 1, 0))')}
     WHERE true
     ON CONFLICT (id) DO UPDATE SET
       ${listFieldNames(table)
         .map((name) => `"${name}" = excluded."${name}"`)
         .join(', ')},
       updatedAt = max(excluded.updatedAt, updatedAt + 1),
       changeSequence = excluded.changeSequence`,
    [JSON.stringify(validRecords), firstSequence, Date.now()],
  );
  await writer.executeStatement(
    'tombstones',
    `DELETE FROM tombstones WHERE tableName = ? AND recordId ${IN_JSON_LIST}`,
    [table.name, JSON.stringify(records.map(({ id }) => id))],
  );
}

/** Applies `changes` to the stored record, and so keeps concurrent edits of its other fields. */
export async function updateRecord<Entity extends IdentifiedRecord>(
  writer: SqlWriter,
  table: RecordTable<Entity>,
  id: string,
  changes: Partial<Entity>,
): Promise<void> {
  const record = await findRecord(writer, table, id);
  if (!record) throw new Error(`${table.name} has no record with id ${id}`);
  await saveRecords(writer, table, [{ ...record, ...changes }]);
}

/**
 * Inserts records that every device generates with the same ids, unless they exist or were
 * deleted. Their `updatedAt` is 0, so they never supersede an edit from another device.
 */
export async function insertGeneratedRecords<Entity extends IdentifiedRecord>(
  writer: SqlWriter,
  table: RecordTable<Entity>,
  records: readonly Entity[],
): Promise<void> {
  const firstSequence = await reserveChangeSequences(writer, records.length);
  await writer.executeStatement(
    table.name,
    `${formatInsert(table, '0')} WHERE tombstones.recordId IS NULL ON CONFLICT (id) DO NOTHING`,
    [JSON.stringify(records), firstSequence],
  );
}

/** Deletes the rows that match the SQL `condition` and leaves a tombstone for each. */
export async function deleteRecordsWhere(
  writer: SqlWriter,
  table: RecordTable,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<void> {
  const source = `FROM ${table.name} WHERE ${condition}`;
  const [{ rowCount }] = await writer.queryRows<{ rowCount: number }>(
    `SELECT count(*) AS rowCount ${source}`,
    parameters,
  );
  if (rowCount === 0) return;
  const firstSequence = await reserveChangeSequences(writer, rowCount);
  await writer.executeStatement(
    'tombstones',
    `INSERT INTO tombstones (tableName, recordId, deletedAt, changeSequence)
     SELECT ?, id, max(?, updatedAt + 1), ? + row_number() OVER () - 1 ${source}`,
    [table.name, Date.now(), firstSequence, ...parameters],
  );
  await writer.executeStatement(table.name, `DELETE ${source}`, parameters);
}

export function deleteRecords(
  writer: SqlWriter,
  table: RecordTable,
  ids: readonly string[],
): Promise<void> {
  const condition = `id ${IN_JSON_LIST}`;
  return deleteRecordsWhere(writer, table, condition, [JSON.stringify(ids)]);
}
