import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { resolveFilter } from '@/data/transactions/duplicateQueries';
import type { ResolvedFilter } from '@/data/transactions/filterCondition';
import { loadTransactionPage, type TransactionPage } from '@/data/transactions/transactionQueries';
import { listCurrencyTotals, type CurrencyTotal } from '@/data/transactions/transactionTotals';
import { listDayItems, type DayListItem } from '@/lib/transactions/dayGroups';
import type { TransactionFilter } from '@/lib/transactions/transactionFilter';

import { useServices } from '../app/useServices';
import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';

interface LoadedPages {
  items: DayListItem[];
  totalFilter: ResolvedFilter;
}

export type TransactionPagesQuery = UseInfiniteQueryResult<LoadedPages>;

function mergePages({ pages }: InfiniteData<TransactionPage>): LoadedPages {
  return {
    items: listDayItems(pages.flatMap((page) => page.entries)),
    totalFilter: pages[0].totalFilter,
  };
}

/** Loads the list a page at a time. Every commit reloads the pages that have been loaded. */
export function useTransactionPages(filter: TransactionFilter): TransactionPagesQuery {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['transactionPages', filter],
    queryFn: ({ pageParam: endDate }) =>
      database.runQuery(async (reader) =>
        loadTransactionPage(reader, await resolveFilter(reader, { ...filter, endDate })),
      ),
    initialPageParam: filter.endDate,
    getNextPageParam: (page) => page.nextEndDate,
    select: mergePages,
    placeholderData: keepPreviousData,
  });
}

/** Totals every page of `pagesQuery`, loaded or not. */
export function useTransactionTotals(
  pagesQuery: TransactionPagesQuery,
): QueryResult<CurrencyTotal[]> {
  const filter = pagesQuery.data?.totalFilter;
  return useDatabaseQuery(
    ['transactionTotals', filter],
    async (reader) => (filter ? listCurrencyTotals(reader, filter) : []),
    { keepsPreviousData: true },
  );
}
