import { readBillSchedule } from '@/data/yearly-bills/readBillSchedule';
import { getMonthOfDate } from '@/lib/dates/calendarDate';
import type { BillSchedule } from '@/lib/yearly-bills/yearlyBill';

import { useToday } from '../app/useToday';
import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';

export function useBillSchedule(): QueryResult<BillSchedule> {
  const currentMonth = getMonthOfDate(useToday());
  return useDatabaseQuery(['billSchedule', currentMonth], (reader) =>
    readBillSchedule(reader, currentMonth),
  );
}
