import { sort, sum } from 'd3-array';
import { monthsInYear } from 'date-fns/constants';
import { z } from 'zod';

import { addMonthsToMonth, type CalendarMonth } from '../dates/calendarDate';
import { idSchema, nameSchema, positiveCentsSchema } from '../records/fieldSchemas';

export const yearlyBillSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** In the home currency. */
  amountCents: positiveCentsSchema,
  /** 1 is January. */
  dueMonth: z.number('Choose a month.').int().min(1).max(monthsInYear),
  categoryId: idSchema.nullable(),
});

export const yearlyBillFormSchema = yearlyBillSchema.omit({ id: true });

export type YearlyBill = z.infer<typeof yearlyBillSchema>;

export interface ScheduledBill {
  bill: YearlyBill;
  nextDueMonth: CalendarMonth;
  /** From 0, for a bill that is due in the current month, to 11. */
  monthsUntilDue: number;
  setAsideCents: number;
  /** What the monthly set-aside has added up to since the bill was last due. */
  accruedCents: number;
}

export interface BillSchedule {
  /** In due order, the larger bill of a month first. */
  bills: ScheduledBill[];
  yearlyCents: number;
  setAsideCents: number;
  accruedCents: number;
}

export function calculateSetAside(amountCents: number): number {
  return Math.round(amountCents / monthsInYear);
}

function scheduleBill(bill: YearlyBill, currentMonth: CalendarMonth): ScheduledBill {
  const currentMonthNumber = Number(currentMonth.slice(5));
  const monthsUntilDue = (bill.dueMonth - currentMonthNumber + monthsInYear) % monthsInYear;
  return {
    bill,
    nextDueMonth: addMonthsToMonth(currentMonth, monthsUntilDue),
    monthsUntilDue,
    setAsideCents: calculateSetAside(bill.amountCents),
    accruedCents: Math.round(bill.amountCents * (1 - monthsUntilDue / monthsInYear)),
  };
}

export function buildBillSchedule(
  yearlyBills: readonly YearlyBill[],
  currentMonth: CalendarMonth,
): BillSchedule {
  const bills = sort(
    yearlyBills.map((bill) => scheduleBill(bill, currentMonth)),
    ({ monthsUntilDue }) => monthsUntilDue,
    ({ bill }) => -bill.amountCents,
  );
  return {
    bills,
    yearlyCents: sum(yearlyBills, ({ amountCents }) => amountCents),
    setAsideCents: sum(bills, ({ setAsideCents }) => setAsideCents),
    accruedCents: sum(bills, ({ accruedCents }) => accruedCents),
  };
}

export function formatDueTime(monthsUntilDue: number): string {
  if (monthsUntilDue === 0) return 'This month';
  return monthsUntilDue === 1 ? 'Next month' : `In ${monthsUntilDue} months`;
}
