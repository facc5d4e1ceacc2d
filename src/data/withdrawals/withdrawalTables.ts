import {
  plannedYearSchema,
  withdrawalSchema,
  type PlannedYear,
  type Withdrawal,
} from '@/lib/withdrawals/withdrawal';

import type { RecordTable } from '../records/recordTable';

export const withdrawalTable: RecordTable<Withdrawal> = {
  name: 'withdrawals',
  schema: withdrawalSchema,
};

export const plannedYearTable: RecordTable<PlannedYear> = {
  name: 'plannedYears',
  schema: plannedYearSchema,
  jsonFields: ['centsBySource'],
};
