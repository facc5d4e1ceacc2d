import type { ResolvedFilter } from '@/data/transactions/filterCondition';
import { countTransactions } from '@/data/transactions/transactionTotals';

import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';

export function useTransactionCount(filter: ResolvedFilter): QueryResult<number> {
  return useDatabaseQuery(['transactionCount', filter], (reader) =>
    countTransactions(reader, filter),
  );
}
