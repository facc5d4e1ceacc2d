import { goalSchema, type Goal } from '@/lib/goals/goal';

import type { RecordTable } from '../records/recordTable';

export const goalTable: RecordTable<Goal> = {
  name: 'goals',
  schema: goalSchema,
  jsonFields: ['linkedAccountIds', 'cover'],
  imageFields: ['imageName'],
};
