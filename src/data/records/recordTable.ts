import type { z } from 'zod';

import type { SqlValue } from '../database/database';

export interface IdentifiedRecord {
  id: string;
}

/**
 * A synced table. It has one column per field of `schema`, plus `updatedAt` (epoch milliseconds)
 * and `changeSequence`. Derived values belong in tables that are not record tables.
 */
export interface RecordTable<Entity extends IdentifiedRecord = IdentifiedRecord> {
  name: string;
  schema: z.ZodType<Entity> & { shape: z.ZodRawShape };
  /** Fields stored as 0 or 1. */
  booleanFields?: readonly string[];
  /** Fields stored as JSON text: arrays and objects. */
  jsonFields?: readonly string[];
  /** Fields that hold an `ImageStore` name or `null`. Sync and export include those images. */
  imageFields?: readonly string[];
}

export type SqlRow = Record<string, SqlValue>;

export function listFieldNames(table: RecordTable): string[] {
  return Object.keys(table.schema.shape);
}

/** Returns the select list of the columns that `decodeRow` expects. */
export function formatSelectList(table: RecordTable): string {
  return listFieldNames(table)
    .map((fieldName) => `${table.name}."${fieldName}"`)
    .join(', ');
}

export function decodeRow<Entity extends IdentifiedRecord>(
  table: RecordTable<Entity>,
  row: SqlRow,
): Entity {
  const fields: Record<string, unknown> = { ...row };
  for (const fieldName of table.booleanFields ?? []) fields[fieldName] = row[fieldName] === 1;
  for (const fieldName of table.jsonFields ?? []) {
    fields[fieldName] = JSON.parse(String(row[fieldName]));
  }
  return fields as Entity;
}
