import { group } from 'd3-array';

import { parseJson } from '@/lib/records/parseJson';
import {
  isTombstone,
  RECORD_FORMAT_VERSION,
  selectLatestVersions,
  type CloudRecord,
} from '@/lib/sync/cloudRecord';
import { resolvePulledRecord, type Resolution } from '@/lib/sync/resolvePulledRecord';

import type { SqlWriter } from '../database/database';
import { IN_JSON_LIST } from '../database/jsonList';
import { listFieldNames, type RecordTable } from '../records/recordTable';
import { requeueRecords } from './changeQueue';
import { deleteHeldRecords, findHeldRecords, holdRecords } from './heldRecords';
import { findLocalVersions, formatIdList, PULLED_SEQUENCE } from './localVersions';

/** Content with a missing or an extra field is unreadable too, since a row could not keep it. */
function isRecordReadable(table: RecordTable, record: CloudRecord): boolean {
  if (record.formatVersion > RECORD_FORMAT_VERSION) return false;
  if (record.content === null) return true;
  const fields = parseJson(record.content);
  if (table.schema.safeParse(fields).data?.id !== record.id) return false;
  const fieldNames = Object.keys(fields as object);
  return (
    fieldNames.length === listFieldNames(table).length &&
    fieldNames.every((name) => name in table.schema.shape)
  );
}

async function applyRows(
  writer: SqlWriter,
  table: RecordTable,
  records: CloudRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const fieldNames = listFieldNames(table);
  const items = records.map(({ updatedAt, content }) => `[${updatedAt},${content}]`);
  // Without MATERIALIZED, SQLite renders an item as text again for each of its fields.
  await writer.executeStatement(
    table.name,
    `WITH items AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
     INSERT INTO ${table.name}
       (${fieldNames.map((name) => `"${name}"`).join(', ')}, updatedAt, changeSequence)
     SELECT ${fieldNames.map((name) => `value ->> '$[1].${name}'`).join(', ')}, value ->> 0, ?
     FROM items WHERE true
     ON CONFLICT (id) DO UPDATE SET ${[...fieldNames, 'updatedAt', 'changeSequence']
       .map((name) => `"${name}" = excluded."${name}"`)
       .join(', ')}`,
    [`[${items.join(',')}]`, PULLED_SEQUENCE],
  );
  await writer.executeStatement(
    'tombstones',
    `DELETE FROM tombstones WHERE tableName = ? AND recordId ${IN_JSON_LIST}`,
    [table.name, formatIdList(records)],
  );
}

async function applyTombstones(
  writer: SqlWriter,
  table: RecordTable,
  tombstones: CloudRecord[],
): Promise<void> {
  if (tombstones.length === 0) return;
  await writer.executeStatement(
    'tombstones',
    `INSERT OR REPLACE INTO tombstones (tableName, recordId, deletedAt, changeSequence)
     SELECT ?, value ->> 'id', value ->> 'updatedAt', ? FROM json_each(?)`,
    [table.name, PULLED_SEQUENCE, JSON.stringify(tombstones)],
  );
  await writer.executeStatement(table.name, `DELETE FROM ${table.name} WHERE id ${IN_JSON_LIST}`, [
    formatIdList(tombstones),
  ]);
}

/** @param table - `undefined` when this version of the app has no table for `records`. */
async function mergeTableRecords(
  writer: SqlWriter,
  table: RecordTable | undefined,
  records: CloudRecord[],
  pushedSequence: number,
): Promise<void> {
  const localVersions = table ? await findLocalVersions(writer, table, records) : [];
  const localById = new Map(localVersions.map((version) => [version.record.id, version]));
  const heldRecords = await findHeldRecords(writer, records);
  const heldById = new Map(heldRecords.map((record) => [record.id, record]));

  const resolved: Record<Resolution, CloudRecord[]> = {
    apply: [],
    hold: [],
    requeue: [],
    ignore: [],
  };
  for (const pulled of records) {
    const local = localById.get(pulled.id);
    const resolution = resolvePulledRecord({
      pulled,
      isReadable: table !== undefined && isRecordReadable(table, pulled),
      local: local?.record,
      isQueued: local !== undefined && local.changeSequence > pushedSequence,
      held: heldById.get(pulled.id),
    });
    resolved[resolution].push(pulled);
  }

  const { apply, hold, requeue } = resolved;
  await holdRecords(writer, hold);
  if (!table) return;
  const rows = apply.filter((record) => !isTombstone(record));
  const releasedRecords = [...apply, ...requeue].filter(({ id }) => heldById.has(id));
  await applyRows(writer, table, rows);
  await applyTombstones(writer, table, apply.filter(isTombstone));
  await requeueRecords(writer, table, requeue);
  await deleteHeldRecords(writer, releasedRecords);
}

/** Merges `records` into the database by last write wins. Merging them again changes nothing. */
export async function mergePulledRecords(
  writer: SqlWriter,
  tables: readonly RecordTable[],
  records: readonly CloudRecord[],
  pushedSequence: number,
): Promise<void> {
  const recordsByTableName = group(selectLatestVersions(records), ({ tableName }) => tableName);
  for (const [tableName, tableRecords] of recordsByTableName) {
    const table = tables.find(({ name }) => name === tableName);
    await mergeTableRecords(writer, table, tableRecords, pushedSequence);
  }
}
