// The queue is every row and tombstone whose changeSequence is above the last one pushed.
import { formatRecordKey, type CloudRecord, type RecordKey } from '@/lib/sync/cloudRecord';

import type { SqlReader, SqlValue, SqlWriter } from '../database/database';
import { IN_JSON_LIST } from '../database/jsonList';
import type { RecordTable } from '../records/recordTable';
import { reserveChangeSequences } from '../records/writeRecords';
import { findHeldRecords } from './heldRecords';
import {
  findLocalVersions,
  formatIdList,
  listLocalVersions,
  PULLED_SEQUENCE,
} from './localVersions';

interface ChangeBatch {
  records: CloudRecord[];
  lastSequence: number;
}

function listTrackedTableNames(tables: readonly RecordTable[]): string[] {
  return [...tables.map(({ name }) => name), 'tombstones'];
}

/** Returns a SELECT of the change sequence numbers above `?1`. */
function formatQueueSelect(tables: readonly RecordTable[]): string {
  return listTrackedTableNames(tables)
    .map((tableName) => `SELECT changeSequence FROM ${tableName} WHERE changeSequence > ?1`)
    .join(' UNION ALL ');
}

/** A push must not overwrite a cloud version that this app cannot read. */
async function excludeHeldRecords(
  reader: SqlReader,
  records: CloudRecord[],
): Promise<CloudRecord[]> {
  const heldKeys = new Set((await findHeldRecords(reader, records)).map(formatRecordKey));
  return records.filter((record) => !heldKeys.has(formatRecordKey(record)));
}

export async function countChanges(
  reader: SqlReader,
  tables: readonly RecordTable[],
  afterSequence: number,
): Promise<number> {
  const [{ changeCount }] = await reader.queryRows<{ changeCount: number }>(
    `SELECT count(*) AS changeCount FROM (${formatQueueSelect(tables)})`,
    [afterSequence],
  );
  return changeCount;
}

/** Returns up to `limit` of the oldest changes after `afterSequence`, or `null` if there is none. */
export async function readChangeBatch(
  reader: SqlReader,
  tables: readonly RecordTable[],
  afterSequence: number,
  limit: number,
): Promise<ChangeBatch | null> {
  const [{ lastSequence }] = await reader.queryRows<{ lastSequence: number | null }>(
    `SELECT max(changeSequence) AS lastSequence
     FROM (${formatQueueSelect(tables)} ORDER BY changeSequence LIMIT ?2)`,
    [afterSequence, limit],
  );
  if (lastSequence === null) return null;

  const records: CloudRecord[] = [];
  for (const table of tables) {
    const range = [afterSequence + 1, lastSequence];
    const versions = await listLocalVersions(
      reader,
      table,
      'changeSequence BETWEEN ? AND ?',
      range,
    );
    records.push(...versions.map(({ record }) => record));
  }
  return { records: await excludeHeldRecords(reader, records), lastSequence };
}

/** Returns the current version of each record in `keys`, to push it again. */
export async function readChangesByKey(
  reader: SqlReader,
  tables: readonly RecordTable[],
  keys: readonly RecordKey[],
): Promise<CloudRecord[]> {
  const records: CloudRecord[] = [];
  for (const table of tables) {
    const tableKeys = keys.filter(({ tableName }) => tableName === table.name);
    const versions = await findLocalVersions(reader, table, tableKeys);
    records.push(...versions.map(({ record }) => record));
  }
  return excludeHeldRecords(reader, records);
}

async function assignNewSequences(
  writer: SqlWriter,
  tableName: string,
  condition: string,
  parameters: SqlValue[],
): Promise<void> {
  const rows = await writer.queryRows<{ rowNumber: number }>(
    `SELECT rowid AS rowNumber FROM ${tableName} WHERE ${condition}`,
    parameters,
  );
  if (rows.length === 0) return;
  const firstSequence = await reserveChangeSequences(writer, rows.length);
  await writer.executeStatement(
    tableName,
    `UPDATE ${tableName} SET changeSequence = ? + item.key
     FROM json_each(?) AS item WHERE ${tableName}.rowid = item.value`,
    [firstSequence, JSON.stringify(rows.map(({ rowNumber }) => rowNumber))],
  );
}

/** Queues the local versions of `keys` without changing their `updatedAt`. */
export async function requeueRecords(
  writer: SqlWriter,
  table: RecordTable,
  keys: readonly RecordKey[],
): Promise<void> {
  if (keys.length === 0) return;
  const idList = formatIdList(keys);
  await assignNewSequences(writer, table.name, `id ${IN_JSON_LIST}`, [idList]);
  const tombstoneCondition = `tableName = ? AND recordId ${IN_JSON_LIST}`;
  await assignNewSequences(writer, 'tombstones', tombstoneCondition, [table.name, idList]);
}

/** Queues everything that was pulled, for a cloud copy that may not have it. */
export async function requeuePulledRecords(
  writer: SqlWriter,
  tables: readonly RecordTable[],
): Promise<void> {
  for (const tableName of listTrackedTableNames(tables)) {
    await assignNewSequences(writer, tableName, 'changeSequence = ?', [PULLED_SEQUENCE]);
  }
}
