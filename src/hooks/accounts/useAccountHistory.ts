import { readNetWorth } from '@/data/net-worth/readNetWorth';
import type { AccountHistory } from '@/lib/net-worth/accountHistory';

import { useToday } from '../app/useToday';
import { useHomeCurrency } from '../currencies/useHomeCurrency';
import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';

/** One account's part of net worth, or `null` when the account does not exist. */
export function useAccountHistory(accountId: string): QueryResult<AccountHistory | null> {
  const today = useToday();
  const homeCurrency = useHomeCurrency();
  return useDatabaseQuery(
    ['accountHistory', accountId, today, homeCurrency],
    async (reader) => {
      const { accounts } = await readNetWorth(reader, today, homeCurrency);
      return accounts.find(({ account }) => account.id === accountId) ?? null;
    },
    // An open form stays mounted when the date changes.
    { keepsPreviousData: true },
  );
}
