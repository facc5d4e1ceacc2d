import { balanceCheckpointSchema, type BalanceCheckpoint } from '@/lib/accounts/balanceCheckpoint';

import type { RecordTable } from '../records/recordTable';

export const balanceCheckpointTable: RecordTable<BalanceCheckpoint> = {
  name: 'balanceCheckpoints',
  schema: balanceCheckpointSchema,
};
