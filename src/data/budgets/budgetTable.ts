import { budgetSchema, type Budget } from '@/lib/budgets/budget';

import type { RecordTable } from '../records/recordTable';

export const budgetTable: RecordTable<Budget> = {
  name: 'budgets',
  schema: budgetSchema,
  jsonFields: ['lines'],
};
