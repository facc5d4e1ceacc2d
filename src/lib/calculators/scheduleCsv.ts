import type { CsvCell } from '../csv/formatCsv';
import { addMonthsToMonth, type CalendarMonth } from '../dates/calendarDate';
import { formatCentsAsDecimal } from '../money/formatMoney';
import type { Schedule } from './amortization';

/** Builds one row per payment. The first is due in the month after `currentMonth`. */
export function buildScheduleCsv(
  schedule: Schedule,
  currentMonth: CalendarMonth,
): { header: string[]; rows: CsvCell[][] } {
  return {
    header: ['Number', 'Month', 'Payment', 'Principal', 'Interest', 'Balance'],
    rows: schedule.months.map((month) => [
      month.monthNumber,
      addMonthsToMonth(currentMonth, month.monthNumber),
      formatCentsAsDecimal(month.paymentCents),
      formatCentsAsDecimal(month.principalCents),
      formatCentsAsDecimal(month.interestCents),
      formatCentsAsDecimal(month.balanceCents),
    ]),
  };
}
