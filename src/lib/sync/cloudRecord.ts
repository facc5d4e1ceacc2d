import { z } from 'zod';

import { parseJson } from '../records/parseJson';

/** Increase it when a released record schema changes, so that older apps leave the records alone. */
export const RECORD_FORMAT_VERSION = 1;

/** The envelope of one version of one record. Its fields are the same in every format version. */
export const cloudRecordSchema = z.object({
  tableName: z.string(),
  id: z.string(),
  formatVersion: z.int(),
  /** Epoch milliseconds of the edit or deletion; 0 for a generated record. */
  updatedAt: z.int(),
  /** The record's fields as JSON text, or `null` for a tombstone. */
  content: z.string().nullable(),
});

export type CloudRecord = z.infer<typeof cloudRecordSchema>;

export type RecordKey = Pick<CloudRecord, 'tableName' | 'id'>;

export function parseCloudRecord(text: string): CloudRecord | undefined {
  return cloudRecordSchema.safeParse(parseJson(text)).data;
}

export function formatRecordKey({ tableName, id }: RecordKey): string {
  return `${tableName}/${id}`;
}

export function isTombstone(record: CloudRecord): boolean {
  return record.content === null;
}

/**
 * Orders two versions of a record, the same way on every device: by format version, then by
 * `updatedAt`, then a tombstone over content, then by the content's text.
 *
 * @returns A positive number when `left` supersedes `right`, and 0 when they are identical.
 */
export function compareVersions(left: CloudRecord, right: CloudRecord): number {
  if (left.formatVersion !== right.formatVersion) return left.formatVersion - right.formatVersion;
  if (left.updatedAt !== right.updatedAt) return left.updatedAt - right.updatedAt;
  if (left.content === right.content) return 0;
  if (left.content === null) return 1;
  if (right.content === null) return -1;
  return left.content > right.content ? 1 : -1;
}

/** Returns the winning version of each record in `versions`. */
export function selectLatestVersions(versions: readonly CloudRecord[]): CloudRecord[] {
  const latestByKey = new Map<string, CloudRecord>();
  for (const version of versions) {
    const key = formatRecordKey(version);
    const latest = latestByKey.get(key);
    if (!latest || compareVersions(version, latest) > 0) latestByKey.set(key, version);
  }
  return [...latestByKey.values()];
}
