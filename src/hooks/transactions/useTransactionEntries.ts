import type { ResolvedFilter } from '@/data/transactions/filterCondition';
import { listTransactionEntries } from '@/data/transactions/transactionQueries';
import type { TransactionEntry } from '@/lib/transactions/transactionEntry';

import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';

/** Lists up to `limit` of the newest transactions that `filter` selects. */
export function useTransactionEntries(
  filter: ResolvedFilter,
  limit: number,
): QueryResult<TransactionEntry[]> {
  return useDatabaseQuery(
    ['transactionEntries', filter, limit],
    (reader) => listTransactionEntries(reader, filter, limit),
    { keepsPreviousData: true },
  );
}
