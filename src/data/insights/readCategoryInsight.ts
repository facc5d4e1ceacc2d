import { listSuggestions, type BudgetSuggestion } from '@/lib/budgets/suggestions';
import { getMonthOfDate, type CalendarDate } from '@/lib/dates/calendarDate';
import {
  calculateTrend,
  listMerchantTrends,
  type CategoryTrend,
  type MerchantTrend,
} from '@/lib/insights/spendingTrend';
import { filterByCategory, type MonthlyTotal } from '@/lib/spending/cashFlow';
import type { MonthRange } from '@/lib/spending/monthRange';

import { readLimits } from '../budgets/budgetQueries';
import type { SqlReader } from '../database/database';
import { readCashFlow } from '../spending/readCashFlow';
import { readHistoryRange } from '../spending/readCashFlowHistory';

export interface CategoryInsight extends CategoryTrend {
  range: MonthRange;
  totals: MonthlyTotal[];
  merchants: MerchantTrend[];
  budgetCents?: number;
  suggestion: BudgetSuggestion | null;
  unconvertedCurrencies: string[];
}

/** Returns `null` when the category has no spending in the last 12 full months. */
export async function readCategoryInsight(
  reader: SqlReader,
  categoryId: string,
  today: CalendarDate,
  homeCurrency: string,
): Promise<CategoryInsight | null> {
  const range = await readHistoryRange(reader, today);
  if (range === null) return null;
  const { spending: totals, unconvertedCurrencies } = await readCashFlow(
    reader,
    range,
    homeCurrency,
    { detailColumn: 'payee', categoryIds: [categoryId] },
  );
  if (totals.length === 0) return null;

  const currentMonth = getMonthOfDate(today);
  const limits = filterByCategory(await readLimits(reader, currentMonth), categoryId);
  return {
    ...calculateTrend(totals, range),
    category: totals[0].category,
    range,
    totals,
    merchants: listMerchantTrends(totals, range),
    budgetCents: limits.at(0)?.amountCents,
    suggestion: listSuggestions(limits, totals, currentMonth).at(0) ?? null,
    unconvertedCurrencies,
  };
}
