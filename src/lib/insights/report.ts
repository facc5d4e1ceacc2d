import { listMonths, type CalendarMonth } from '../dates/calendarDate';
import {
  sumByCategory,
  summarizeCashFlow,
  type CashFlow,
  type CashFlowKind,
  type CashFlowSummary,
  type CategoryTotal,
} from '../spending/cashFlow';
import type { MonthRange } from '../spending/monthRange';

export interface MonthSummary extends CashFlowSummary {
  month: CalendarMonth;
}

export interface Report extends CashFlowSummary {
  range: MonthRange;
  cashFlow: CashFlow;
  /** Largest first. */
  categories: Record<CashFlowKind, CategoryTotal[]>;
  /** Every month of `range`, oldest first. */
  months: MonthSummary[];
}

export function buildReport(cashFlow: CashFlow, range: MonthRange): Report {
  const { income, spending } = cashFlow;
  return {
    ...summarizeCashFlow(cashFlow),
    range,
    cashFlow,
    categories: { income: sumByCategory(income), spending: sumByCategory(spending) },
    months: listMonths(range.firstMonth, range.lastMonth).map((month) => ({
      month,
      ...summarizeCashFlow({
        income: income.filter((total) => total.month === month),
        spending: spending.filter((total) => total.month === month),
      }),
    })),
  };
}
