import type { SqlReader } from '../database/database';
import type { RecordTable } from './recordTable';

/** Returns the distinct image names in the `imageFields` of the records of `tables`. */
export async function listReferencedImageNames(
  reader: SqlReader,
  tables: readonly RecordTable[],
): Promise<string[]> {
  const selects = tables.flatMap(({ name, imageFields = [] }) =>
    imageFields.map(
      (field) =>
        `SELECT DISTINCT "${field}" AS imageName FROM ${name} WHERE "${field}" IS NOT NULL`,
    ),
  );
  if (selects.length === 0) return [];
  const rows = await reader.queryRows<{ imageName: string }>(selects.join(' UNION '));
  return rows.map(({ imageName }) => imageName);
}
