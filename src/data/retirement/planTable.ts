import { planSchema, type RetirementPlan } from '@/lib/retirement/plan';

import type { RecordTable } from '../records/recordTable';

export const planTable: RecordTable<RetirementPlan> = {
  name: 'retirementPlans',
  schema: planSchema,
  booleanFields: ['separatedAt55'],
  jsonFields: [
    'balances',
    'savingsAllocationPct',
    'spouse',
    'survivor',
    'pensions',
    'cashFlows',
    'rothConversions',
    'assumptions',
  ],
};
