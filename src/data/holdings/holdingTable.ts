import { holdingSchema, type Holding } from '@/lib/holdings/holding';

import type { RecordTable } from '../records/recordTable';

export const holdingTable: RecordTable<Holding> = { name: 'holdings', schema: holdingSchema };
