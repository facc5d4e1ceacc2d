import { yearlyBillSchema, type YearlyBill } from '@/lib/yearly-bills/yearlyBill';

import type { RecordTable } from '../records/recordTable';

export const yearlyBillTable: RecordTable<YearlyBill> = {
  name: 'yearlyBills',
  schema: yearlyBillSchema,
};
