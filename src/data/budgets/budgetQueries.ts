import { resolveLimits, type Budget } from '@/lib/budgets/budget';
import { calculateBudgetProgress, type BudgetProgress } from '@/lib/budgets/budgetProgress';
import { listSuggestions, type BudgetSuggestion } from '@/lib/budgets/suggestions';
import { addMonthsToMonth, getYearOfDate, type CalendarMonth } from '@/lib/dates/calendarDate';
import type { CashFlow, CategoryTotal } from '@/lib/spending/cashFlow';
import { RECENT_MONTH_COUNT } from '@/lib/spending/monthlyAverages';
import { buildSingleMonthRange } from '@/lib/spending/monthRange';

import { listCategories } from '../categories/categoryQueries';
import type { SqlReader } from '../database/database';
import { listRecords } from '../records/readRecords';
import { readCashFlow } from '../spending/readCashFlow';
import { budgetTable } from './budgetTable';

export interface BudgetMonth extends BudgetProgress {
  month: CalendarMonth;
  limits: CategoryTotal[];
  cashFlow: CashFlow;
}

/** Finds the budget that applies in `year`: its own, or else the latest earlier one. */
export async function findEffectiveBudget(reader: SqlReader, year: number): Promise<Budget | null> {
  const clauses = 'WHERE year <= ? ORDER BY year DESC LIMIT 1';
  const budgets = await listRecords(reader, budgetTable, clauses, [year]);
  return budgets[0] ?? null;
}

export async function readLimits(
  reader: SqlReader,
  month: CalendarMonth,
): Promise<CategoryTotal[]> {
  const budget = await findEffectiveBudget(reader, getYearOfDate(month));
  return resolveLimits(budget?.lines ?? [], await listCategories(reader));
}

export async function readBudgetMonth(
  reader: SqlReader,
  month: CalendarMonth,
  homeCurrency: string,
): Promise<BudgetMonth> {
  const limits = await readLimits(reader, month);
  const cashFlow = await readCashFlow(reader, buildSingleMonthRange(month), homeCurrency);
  return { ...calculateBudgetProgress(limits, cashFlow.spending), month, limits, cashFlow };
}

export async function readSuggestions(
  reader: SqlReader,
  currentMonth: CalendarMonth,
  homeCurrency: string,
): Promise<BudgetSuggestion[]> {
  const range = {
    firstMonth: addMonthsToMonth(currentMonth, -RECENT_MONTH_COUNT),
    lastMonth: addMonthsToMonth(currentMonth, -1),
  };
  const { spending } = await readCashFlow(reader, range, homeCurrency);
  return listSuggestions(await readLimits(reader, currentMonth), spending, currentMonth);
}
