import { readCategoryInsight, type CategoryInsight } from '@/data/insights/readCategoryInsight';
import { readCutBack, type CutBack } from '@/data/insights/readCutBack';
import { readReport } from '@/data/insights/readReport';
import type { Report } from '@/lib/insights/report';
import type { MonthRange } from '@/lib/spending/monthRange';

import { useToday } from '../app/useToday';
import { useHomeCurrency } from '../currencies/useHomeCurrency';
import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';

export function useCutBack(): QueryResult<CutBack | null> {
  const today = useToday();
  const homeCurrency = useHomeCurrency();
  return useDatabaseQuery(['cutBack', today, homeCurrency], (reader) =>
    readCutBack(reader, today, homeCurrency),
  );
}

export function useCategoryInsight(categoryId: string): QueryResult<CategoryInsight | null> {
  const today = useToday();
  const homeCurrency = useHomeCurrency();
  return useDatabaseQuery(['categoryInsight', categoryId, today, homeCurrency], (reader) =>
    readCategoryInsight(reader, categoryId, today, homeCurrency),
  );
}

export function useReport(range: MonthRange): QueryResult<Report> {
  const homeCurrency = useHomeCurrency();
  return useDatabaseQuery(['report', range, homeCurrency], (reader) =>
    readReport(reader, range, homeCurrency),
  );
}
