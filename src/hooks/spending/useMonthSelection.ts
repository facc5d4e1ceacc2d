import { useState } from 'react';

import type { CalendarMonth } from '@/lib/dates/calendarDate';
import type { MonthRange } from '@/lib/spending/monthRange';

import { useLedgerRange } from './useLedgerRange';

interface LedgerMonthSelection extends MonthRange {
  value: CalendarMonth;
  onChange: (month: CalendarMonth) => void;
}

/** Selects a month of the ledger. A selection of the current month follows the date. */
export function useMonthSelection(): LedgerMonthSelection {
  const { firstMonth, lastMonth } = useLedgerRange();
  const [pastMonth, setPastMonth] = useState<CalendarMonth | null>(null);
  return {
    firstMonth,
    lastMonth,
    value: pastMonth !== null && pastMonth >= firstMonth ? pastMonth : lastMonth,
    onChange: (month) => setPastMonth(month < lastMonth ? month : null),
  };
}
