import { addMonthsToMonth, getMonthOfDate } from '@/lib/dates/calendarDate';
import { formatShortMonth } from '@/lib/dates/formatDate';

import { useToday } from '../app/useToday';

/** Returns a function that formats a month number as `Mar 2057`. Month 1 is next month. */
export function useFormatPaymentMonth(): (monthNumber: number) => string {
  const currentMonth = getMonthOfDate(useToday());
  return (monthNumber) => formatShortMonth(addMonthsToMonth(currentMonth, monthNumber));
}
