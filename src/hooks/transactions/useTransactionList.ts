import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { resolveFilter } from '@/data/transactions/duplicateQueries';
import { loadTransactionPage, type TransactionPage } from '@/data/transactions/transactionQueries';
import { listCurrencyTotals, type CurrencyTotal } from '@/data/transactions/transactionTotals';
import { listDayItems, type DayListItem } from '@/lib/transactions/dayGroups';
import type { TransactionFilter } from '@/lib/transactions/transactionFilter';

import { useServices } from '../app/useServices';
import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';

export type TransactionPagesQuery = UseInfiniteQueryResult<DayListItem[]>;

function selectDayItems({ pages }: InfiniteData<TransactionPage>): DayListItem[] {
  return listDayItems(pages.flatMap((page) => page.entries));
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
    select: selectDayItems,
    placeholderData: keepPreviousData,
  });
}

export function useTransactionTotals(filter: TransactionFilter): QueryResult<CurrencyTotal[]> {
  return useDatabaseQuery(
    ['transactionTotals', filter],
    async (reader) => listCurrencyTotals(reader, await resolveFilter(reader, filter)),
    { keepsPreviousData: true },
  );
}
