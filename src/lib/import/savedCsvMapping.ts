import { z } from 'zod';

import { idSchema } from '../records/fieldSchemas';
import { csvMappingSchema } from '../statements/csv/csvMapping';

export const savedCsvMappingSchema = z.object({
  /** Equal to `accountId`, so an account has one mapping across devices. */
  id: idSchema,
  accountId: idSchema,
  mapping: csvMappingSchema,
});

export type SavedCsvMapping = z.infer<typeof savedCsvMappingSchema>;
