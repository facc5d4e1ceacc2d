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
import { RECENT_MONTH_COUNT } from '@/lib/spending/monthlyAverages';
import { countRangeMonths, type MonthRange } from '@/lib/spending/monthRange';

import type { SqlReader } from '../database/database';
import { readCashFlow } from '../spending/readCashFlow';
import { readCashFlowHistory } from '../spending/readCashFlowHistory';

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

/** Ranks the Extras categories that rose. Returns `null` until the two averages can differ. */
export async function readCutBack(
  reader: SqlReader,
  today: CalendarDate,
  homeCurrency: string,
): Promise<CutBack | null> {
  const history = await readCashFlowHistory(reader, today, homeCurrency);
  if (history === null || countRangeMonths(history.range) <= RECENT_MONTH_COUNT) return null;

  const { range, spending, unconvertedCurrencies } = history;
  const extras = spending.filter(({ category }) => category.group === 'extras');
  const trends = rankRisingTrends(listCategoryTrends(extras, range));
  const { spending: payeeTotals } = await readCashFlow(reader, range, homeCurrency, {
    detailColumn: 'payee',
    categoryIds: trends.map(({ category }) => category.id),
  });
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
