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
import { readCashFlowHistory } from '../spending/readCashFlowHistory';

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
  const history = await readCashFlowHistory(reader, today, homeCurrency);
  const totals = filterByCategory(history?.spending ?? [], categoryId);
  if (history === null || totals.length === 0) return null;

  const { range } = history;
  const currentMonth = getMonthOfDate(today);
  const limits = filterByCategory(await readLimits(reader, currentMonth), categoryId);
  const { spending: payeeTotals, unconvertedCurrencies } = await readCashFlow(
    reader,
    range,
    homeCurrency,
    { detailColumn: 'payee', categoryIds: [categoryId] },
  );
  return {
    ...calculateTrend(totals, range),
    category: totals[0].category,
    range,
    totals,
    merchants: listMerchantTrends(payeeTotals, range),
    budgetCents: limits.at(0)?.amountCents,
    suggestion: listSuggestions(limits, totals, currentMonth).at(0) ?? null,
    unconvertedCurrencies,
  };
}
