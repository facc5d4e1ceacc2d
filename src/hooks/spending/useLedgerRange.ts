import { readFirstLedgerMonth } from '@/data/spending/readCashFlowHistory';
import { getMonthOfDate } from '@/lib/dates/calendarDate';
import type { MonthRange } from '@/lib/spending/monthRange';

import { useToday } from '../app/useToday';
import { useDatabaseQuery } from '../database/useDatabaseQuery';

/** Returns the months from the first income or spending through the current month. */
export function useLedgerRange(): MonthRange {
  const lastMonth = getMonthOfDate(useToday());
  const { data: firstMonth } = useDatabaseQuery(['firstLedgerMonth'], readFirstLedgerMonth);
  return { firstMonth: firstMonth && firstMonth < lastMonth ? firstMonth : lastMonth, lastMonth };
}
