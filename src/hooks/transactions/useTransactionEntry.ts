import { findTransactionEntry } from '@/data/transactions/transactionQueries';
import type { TransactionEntry } from '@/lib/transactions/transactionEntry';

import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';

export function useTransactionEntry(transactionId: string): QueryResult<TransactionEntry | null> {
  return useDatabaseQuery(['transactionEntry', transactionId], (reader) =>
    findTransactionEntry(reader, transactionId),
  );
}
