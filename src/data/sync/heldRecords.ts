import { RECORD_FORMAT_VERSION, type CloudRecord, type RecordKey } from '@/lib/sync/cloudRecord';

import type { SqlReader, SqlWriter } from '../database/database';
import { IN_JSON_LIST } from '../database/jsonList';
import type { RecordTable } from '../records/recordTable';

const MATCHES_KEY_LIST = '(tableName, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))';

function formatKeyList(keys: readonly RecordKey[]): string {
  return JSON.stringify(keys.map(({ tableName, id }) => [tableName, id]));
}

export function findHeldRecords(
  reader: SqlReader,
  keys: readonly RecordKey[],
): Promise<CloudRecord[]> {
  return reader.queryRows(`SELECT * FROM heldRecords WHERE ${MATCHES_KEY_LIST}`, [
    formatKeyList(keys),
  ]);
}

/** Returns the held records whose table and format this version of the app knows. */
export function listKnownHeldRecords(
  reader: SqlReader,
  tables: readonly RecordTable[],
): Promise<CloudRecord[]> {
  return reader.queryRows(
    `SELECT * FROM heldRecords
     WHERE formatVersion <= ? AND tableName ${IN_JSON_LIST}`,
    [RECORD_FORMAT_VERSION, JSON.stringify(tables.map(({ name }) => name))],
  );
}

export async function hasHeldRecords(reader: SqlReader): Promise<boolean> {
  const rows = await reader.queryRows('SELECT 1 FROM heldRecords LIMIT 1');
  return rows.length > 0;
}

export async function holdRecords(
  writer: SqlWriter,
  records: readonly CloudRecord[],
): Promise<void> {
  if (records.length === 0) return;
  await writer.executeStatement(
    'heldRecords',
    `INSERT OR REPLACE INTO heldRecords (tableName, id, formatVersion, updatedAt, content)
     SELECT value ->> 'tableName', value ->> 'id', value ->> 'formatVersion',
       value ->> 'updatedAt', value ->> 'content'
     FROM json_each(?)`,
    [JSON.stringify(records)],
  );
}

export async function deleteHeldRecords(
  writer: SqlWriter,
  keys: readonly RecordKey[],
): Promise<void> {
  if (keys.length === 0) return;
  await writer.executeStatement(
    'heldRecords',
    `DELETE FROM heldRecords WHERE ${MATCHES_KEY_LIST}`,
    [formatKeyList(keys)],
  );
}

export async function clearHeldRecords(writer: SqlWriter): Promise<void> {
  if (await hasHeldRecords(writer)) {
    await writer.executeStatement('heldRecords', 'DELETE FROM heldRecords');
  }
}
