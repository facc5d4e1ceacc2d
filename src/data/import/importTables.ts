import { importBatchSchema, type ImportBatch } from '@/lib/import/importBatch';
import { savedCsvMappingSchema, type SavedCsvMapping } from '@/lib/import/savedCsvMapping';
import { skippedRowSchema, type SkippedRow } from '@/lib/import/skippedRow';

import type { RecordTable } from '../records/recordTable';

export const importBatchTable: RecordTable<ImportBatch> = {
  name: 'importBatches',
  schema: importBatchSchema,
  jsonFields: ['period'],
};

export const skippedRowTable: RecordTable<SkippedRow> = {
  name: 'skippedRows',
  schema: skippedRowSchema,
};

export const csvMappingTable: RecordTable<SavedCsvMapping> = {
  name: 'csvMappings',
  schema: savedCsvMappingSchema,
  jsonFields: ['mapping'],
};
