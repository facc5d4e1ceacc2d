import { householdSchema, type Household } from '@/lib/currencies/household';

import type { RecordTable } from '../records/recordTable';

export const householdTable: RecordTable<Household> = {
  name: 'households',
  schema: householdSchema,
};
