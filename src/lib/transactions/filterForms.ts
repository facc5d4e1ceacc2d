import { z } from 'zod';

import {
  addDaysToDate,
  addMonthsToMonth,
  getMonthOfDate,
  getYearOfDate,
  type CalendarDate,
} from '../dates/calendarDate';
import { amountCentsSchema, calendarDateSchema } from '../records/fieldSchemas';
import { buildMonthFilter, type TransactionFilter } from './transactionFilter';

const amountBoundSchema = amountCentsSchema.nonnegative('Leave out the minus sign.').nullable();

export const amountRangeSchema = z
  .object({ minimumCents: amountBoundSchema, maximumCents: amountBoundSchema })
  .refine(({ minimumCents, maximumCents }) => (minimumCents ?? 0) <= (maximumCents ?? Infinity), {
    path: ['maximumCents'],
    message: 'This can’t be below “At least”.',
  });

export const dateRangeSchema = z
  .object({ startDate: calendarDateSchema.nullable(), endDate: calendarDateSchema.nullable() })
  .refine(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate, {
    path: ['endDate'],
    message: 'Choose a day on or after the first one.',
  });

export function listDatePresets(
  today: CalendarDate,
): { label: string; range: TransactionFilter }[] {
  const month = getMonthOfDate(today);
  const year = getYearOfDate(today);
  return [
    { label: 'This month', range: buildMonthFilter(month) },
    { label: 'Last month', range: buildMonthFilter(addMonthsToMonth(month, -1)) },
    { label: 'Last 30 days', range: { startDate: addDaysToDate(today, -29), endDate: today } },
    { label: 'Last 90 days', range: { startDate: addDaysToDate(today, -89), endDate: today } },
    { label: 'This year', range: buildMonthFilter(`${year}-01`, `${year}-12`) },
    { label: 'Last year', range: buildMonthFilter(`${year - 1}-01`, `${year - 1}-12`) },
  ];
}
