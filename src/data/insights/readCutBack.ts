import { sum } from 'd3-array';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import {
  listCategoryTrends,
  listMerchantTrends,
  rankRisingTrends,
  type CategoryTrend,
  type MerchantTrend,
} from '@/lib/insights/spendingTrend';
import { filterByCategory } from '@/lib/spending/cashFlow';
import { getRecentRange, RECENT_MONTH_COUNT } from '@/lib/spending/monthlyAverages';
import { countRangeMonths, type MonthRange } from '@/lib/spending/monthRange';
import { buildMonthFilter } from '@/lib/transactions/transactionFilter';

import { listCategories } from '../categories/categoryQueries';
import type { SqlReader } from '../database/database';
import { readCashFlow } from '../spending/readCashFlow';
import { readHistoryRange } from '../spending/readCashFlowHistory';
import { countTransactions } from '../transactions/transactionTotals';

export interface RisingCategory extends CategoryTrend {
  /** The merchants that rose, largest rise first. */
  merchants: MerchantTrend[];
}

export interface CutBack {
  range: MonthRange;
  categories: RisingCategory[];
  riseCents: number;
  unconvertedCurrencies: string[];
}

async function hasSpending(reader: SqlReader, range: MonthRange): Promise<boolean> {
  const { startDate, endDate } = buildMonthFilter(range.firstMonth, range.lastMonth);
  return (await countTransactions(reader, { startDate, endDate, kind: 'spending' })) > 0;
}

/**
 * Ranks the Extras categories that rose. Returns `null` with fewer than 4 full months, where the
 * two averages are equal, and when the last 3 months have no spending.
 */
export async function readCutBack(
  reader: SqlReader,
  today: CalendarDate,
  homeCurrency: string,
): Promise<CutBack | null> {
  const range = await readHistoryRange(reader, today);
  if (range === null || countRangeMonths(range) <= RECENT_MONTH_COUNT) return null;
  if (!(await hasSpending(reader, getRecentRange(range)))) return null;

  const { spending: payeeTotals, unconvertedCurrencies } = await readCashFlow(
    reader,
    range,
    homeCurrency,
    {
      detailColumn: 'payee',
      categoryIds: (await listCategories(reader))
        .filter(({ group }) => group === 'extras')
        .map(({ id }) => id),
    },
  );
  // An empty `categoryIds` selects every category.
  const extrasTotals = payeeTotals.filter(({ category }) => category.group === 'extras');
  const trends = rankRisingTrends(listCategoryTrends(extrasTotals, range));
  const categories = trends.map((trend) => ({
    ...trend,
    merchants: rankRisingTrends(
      listMerchantTrends(filterByCategory(payeeTotals, trend.category.id), range),
    ),
  }));
  return {
    range,
    categories,
    riseCents: sum(trends, ({ riseCents }) => riseCents),
    unconvertedCurrencies,
  };
}
