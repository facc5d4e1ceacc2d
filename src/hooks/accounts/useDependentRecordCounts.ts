import { countDependentRecords, type DependentRecordCount } from '@/data/accounts/deleteAccount';

import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';

export function useDependentRecordCounts(accountId: string): QueryResult<DependentRecordCount[]> {
  return useDatabaseQuery(['dependentRecordCounts', accountId], (reader) =>
    countDependentRecords(reader, accountId),
  );
}
