import { holdingSnapshotSchema, type HoldingSnapshot } from '@/lib/net-worth/holdingSnapshot';

import type { RecordTable } from '../records/recordTable';

export const holdingSnapshotTable: RecordTable<HoldingSnapshot> = {
  name: 'holdingSnapshots',
  schema: holdingSnapshotSchema,
};
