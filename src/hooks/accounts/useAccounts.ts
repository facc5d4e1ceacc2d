import { listAccounts } from '@/data/accounts/listAccounts';
import type { Account } from '@/lib/accounts/account';

import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';

/** Every account by name, with the archived ones last. */
export function useAccounts(): QueryResult<Account[]> {
  return useDatabaseQuery(['accounts'], listAccounts);
}
