import { groups, sort } from 'd3-array';

import {
  filterByCategory,
  sumByCategory,
  sumCents,
  type MonthlyTotal,
  type ReportCategory,
} from '../spending/cashFlow';
import { getRecentRange } from '../spending/monthlyAverages';
import { calculateMonthlyAverage, type MonthRange } from '../spending/monthRange';
import { foldText } from '../transactions/foldText';

/** Rises are shown in whole units, so a smaller one is not reported. */
const MINIMUM_RISE_CENTS = 100;

/** Monthly averages in the home currency. */
interface SpendingTrend {
  /** Over the last 3 months of the range. */
  recentCents: number;
  /** Over the whole range. */
  usualCents: number;
  riseCents: number;
}

export interface CategoryTrend extends SpendingTrend {
  category: ReportCategory;
}

export interface MerchantTrend extends SpendingTrend {
  /** The spellings of the merchant's name, which differ only in case and accents. */
  payees: string[];
}

export function calculateTrend(totals: readonly MonthlyTotal[], range: MonthRange): SpendingTrend {
  const recentRange = getRecentRange(range);
  const recentTotals = totals.filter(({ month }) => month >= recentRange.firstMonth);
  const recentCents = calculateMonthlyAverage(sumCents(recentTotals), recentRange);
  const usualCents = calculateMonthlyAverage(sumCents(totals), range);
  return { recentCents, usualCents, riseCents: recentCents - usualCents };
}

export function listCategoryTrends(
  totals: readonly MonthlyTotal[],
  range: MonthRange,
): CategoryTrend[] {
  return sumByCategory(totals).map(({ category }) => ({
    category,
    ...calculateTrend(filterByCategory(totals, category.id), range),
  }));
}

/** Lists the merchants of `payeeTotals`, whose `detail` is the payee, by recent spending. */
export function listMerchantTrends(
  payeeTotals: readonly MonthlyTotal[],
  range: MonthRange,
): MerchantTrend[] {
  const trends = groups(payeeTotals, ({ detail }) => foldText(detail)).map(([, totals]) => ({
    payees: [...new Set(totals.map(({ detail }) => detail))],
    ...calculateTrend(totals, range),
  }));
  return sort(
    trends,
    ({ recentCents }) => -recentCents,
    ({ usualCents }) => -usualCents,
  );
}

/** Keeps the trends that rose, largest rise first. */
export function rankRisingTrends<Trend extends SpendingTrend>(trends: readonly Trend[]): Trend[] {
  const risingTrends = trends.filter(({ riseCents }) => riseCents >= MINIMUM_RISE_CENTS);
  return sort(risingTrends, ({ riseCents }) => -riseCents);
}
