import { roadmapColumnSchema, type RoadmapColumn } from '@/lib/roadmap/roadmapColumn';

import type { RecordTable } from '../records/recordTable';

export const roadmapColumnTable: RecordTable<RoadmapColumn> = {
  name: 'roadmapColumns',
  schema: roadmapColumnSchema,
  jsonFields: ['monthlyBudgetCents'],
};
