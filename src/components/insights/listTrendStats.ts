import { openTotalTransactions } from '@/hooks/spending/openTotalTransactions';
import type { CategoryTrend } from '@/lib/insights/spendingTrend';
import { formatRoundedCents } from '@/lib/money/formatMoney';
import { getRecentRange } from '@/lib/spending/monthlyAverages';
import { countRangeMonths, type MonthRange } from '@/lib/spending/monthRange';

import type { Stat } from '../ui/StatGroup';

/** Lists a category's recent and usual averages. Each opens the transactions of its months. */
export function listTrendStats(
  { category, recentCents, usualCents }: CategoryTrend,
  range: MonthRange,
  currency: string,
): Stat[] {
  function buildStat(averageCents: number, averagedRange: MonthRange): Stat {
    return {
      label: `${countRangeMonths(averagedRange)}-month average`,
      value: formatRoundedCents(averageCents, { currency }),
      onPress: () =>
        openTotalTransactions('spending', averagedRange, { categoryIds: [category.id] }),
    };
  }

  const recentRange = getRecentRange(range);
  const usualStat = buildStat(usualCents, range);
  if (recentRange.firstMonth === range.firstMonth) return [usualStat];
  return [buildStat(recentCents, recentRange), usualStat];
}
