import type { CalendarMonth } from '@/lib/dates/calendarDate';
import { buildBillSchedule, type BillSchedule } from '@/lib/yearly-bills/yearlyBill';

import type { SqlReader } from '../database/database';
import { listRecords } from '../records/readRecords';
import { yearlyBillTable } from './yearlyBillTable';

export async function readBillSchedule(
  reader: SqlReader,
  currentMonth: CalendarMonth,
): Promise<BillSchedule> {
  return buildBillSchedule(
    await listRecords(reader, yearlyBillTable, 'ORDER BY name'),
    currentMonth,
  );
}
