import { RECORD_FORMAT_VERSION, type CloudRecord } from '@/lib/sync/cloudRecord';

import type { SqlReader, SqlValue } from '../database/database';
import { IN_JSON_LIST } from '../database/jsonList';
import { decodeRow, formatSelectList, type RecordTable, type SqlRow } from '../records/recordTable';

/** The `changeSequence` of a row or tombstone that came from the cloud, and so is never queued. */
export const PULLED_SEQUENCE = 0;

interface LocalVersion {
  record: CloudRecord;
  changeSequence: number;
}

interface VersionColumns {
  id: string;
  updatedAt: number;
  changeSequence: number;
}

/** Returns the rows and tombstones that match `condition`, which is on `id` or `changeSequence`. */
export async function listLocalVersions(
  reader: SqlReader,
  table: RecordTable,
  condition: string,
  parameters: SqlValue[],
): Promise<LocalVersion[]> {
  const rows = await reader.queryRows<SqlRow & VersionColumns>(
    `SELECT ${formatSelectList(table)}, updatedAt, changeSequence
     FROM ${table.name} WHERE ${condition}`,
    parameters,
  );
  const tombstones = await reader.queryRows<VersionColumns>(
    `SELECT recordId AS id, deletedAt AS updatedAt, changeSequence
     FROM tombstones WHERE tableName = ? AND ${condition}`,
    [table.name, ...parameters],
  );
  const envelope = { tableName: table.name, formatVersion: RECORD_FORMAT_VERSION };
  return [
    ...rows.map(({ updatedAt, changeSequence, ...fields }) => {
      const content = JSON.stringify(decodeRow(table, fields));
      return { record: { ...envelope, id: fields.id, updatedAt, content }, changeSequence };
    }),
    ...tombstones.map(({ id, updatedAt, changeSequence }) => ({
      record: { ...envelope, id, updatedAt, content: null },
      changeSequence,
    })),
  ];
}

export function findLocalVersions(
  reader: SqlReader,
  table: RecordTable,
  keys: readonly { id: string }[],
): Promise<LocalVersion[]> {
  return listLocalVersions(reader, table, `id ${IN_JSON_LIST}`, [formatIdList(keys)]);
}

/** Returns the parameter of `IN_JSON_LIST`. */
export function formatIdList(keys: readonly { id: string }[]): string {
  return JSON.stringify(keys.map(({ id }) => id));
}
