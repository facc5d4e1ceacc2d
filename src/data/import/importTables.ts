import { importBatchSchema, type ImportBatch } from '@/lib/import/importBatch';
import { savedCsvMappingSchema, type SavedCsvMapping } from '@/lib/import/savedCsvMapping';

import type { RecordTable } from '../records/recordTable';

export const importBatchTable: RecordTable<ImportBatch> = {
  name: 'importBatches',
  schema: importBatchSchema,
  jsonFields: ['period'],
};

export const csvMappingTable: RecordTable<SavedCsvMapping> = {
  name: 'csvMappings',
  schema: savedCsvMappingSchema,
  jsonFields: ['mapping'],
};
