import { listTags } from '@/data/transactions/transactionQueries';

import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';

/** Lists the tags in use, most used first. */
export function useTags(): QueryResult<string[]> {
  return useDatabaseQuery(['tags'], listTags);
}
