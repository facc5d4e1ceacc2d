import { readNetWorth } from '@/data/net-worth/readNetWorth';
import type { NetWorth } from '@/lib/net-worth/netWorth';

import { useToday } from '../app/useToday';
import { useHomeCurrency } from '../currencies/useHomeCurrency';
import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';

/** Today's net worth, its history, and each account's value. Mounted callers share one query. */
export function useNetWorth(): QueryResult<NetWorth> {
  const today = useToday();
  const homeCurrency = useHomeCurrency();
  return useDatabaseQuery(['netWorth', today, homeCurrency], (reader) =>
    readNetWorth(reader, today, homeCurrency),
  );
}
