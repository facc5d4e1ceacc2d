import { range, sort } from 'd3-array';

import { addMonthsToMonth, type CalendarMonth } from '../dates/calendarDate';
import { calculateMedian } from '../retirement/analysis/statistics';
import {
  filterByCategory,
  sumMonthCents,
  type CategoryTotal,
  type MonthlyTotal,
  type ReportCategory,
} from '../spending/cashFlow';
import { RECENT_MONTH_COUNT } from '../spending/monthlyAverages';

const MINIMUM_OVER_MONTH_COUNT = 2;

export interface BudgetSuggestion {
  category: ReportCategory;
  budgetCents: number;
  overMonthCount: number;
  /** The median month, rounded up to a whole unit. Raising the line to it ends the suggestion. */
  typicalCents: number;
  /** The monthly reduction that brings a typical month within the budget. */
  cutCents: number;
}

function roundUpToUnit(amountCents: number): number {
  return Math.ceil(amountCents / 100) * 100;
}

/** Lists the limits exceeded in 2 of the 3 months before `currentMonth`, largest cut first. */
export function listSuggestions(
  limits: readonly CategoryTotal[],
  spending: readonly MonthlyTotal[],
  currentMonth: CalendarMonth,
): BudgetSuggestion[] {
  const months = range(-RECENT_MONTH_COUNT, 0).map((offset) =>
    addMonthsToMonth(currentMonth, offset),
  );
  const suggestions = limits.flatMap(({ category, amountCents: budgetCents }) => {
    const totals = filterByCategory(spending, category.id);
    const monthlyCents = months.map((month) => sumMonthCents(totals, month));
    const overMonthCount = monthlyCents.filter((cents) => cents > budgetCents).length;
    if (overMonthCount < MINIMUM_OVER_MONTH_COUNT) return [];
    const typicalCents = roundUpToUnit(calculateMedian(monthlyCents));
    const cutCents = roundUpToUnit(typicalCents - budgetCents);
    return { category, budgetCents, overMonthCount, typicalCents, cutCents };
  });
  return sort(suggestions, ({ cutCents }) => -cutCents);
}
