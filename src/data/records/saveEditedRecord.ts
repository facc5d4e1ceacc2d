import { pickChangedFields } from '@/lib/records/pickChangedFields';

import type { SqlWriter } from '../database/database';
import { findRecord } from './readRecords';
import type { IdentifiedRecord, RecordTable } from './recordTable';
import { saveRecords } from './writeRecords';

/** Saves a form's record. A field that equals `initialFields` keeps its stored value, if any. */
export async function saveEditedRecord<Entity extends IdentifiedRecord>(
  writer: SqlWriter,
  table: RecordTable<Entity>,
  record: Entity,
  initialFields: Partial<Record<keyof Entity, unknown>> = {},
): Promise<void> {
  const storedRecord = await findRecord(writer, table, record.id);
  const changes = pickChangedFields(initialFields, record);
  await saveRecords(writer, table, [{ ...(storedRecord ?? record), ...changes }]);
}
