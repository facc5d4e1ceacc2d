import { listValueUpdates, type ValueUpdate } from '@/data/accounts/balances';

import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';

export function useValueUpdates(accountId: string): QueryResult<ValueUpdate[]> {
  return useDatabaseQuery(['valueUpdates', accountId], (reader) =>
    listValueUpdates(reader, accountId),
  );
}
