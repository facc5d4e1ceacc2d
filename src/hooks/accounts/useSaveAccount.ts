import { accountTable } from '@/data/accounts/accountTable';
import { saveRecords } from '@/data/records/writeRecords';
import type { Account } from '@/lib/accounts/account';

import { useGuardedWrite, type WriteResult } from '../database/useGuardedWrite';

export function useSaveAccount(): (account: Account) => Promise<WriteResult> {
  return useGuardedWrite((writer, account: Account) =>
    saveRecords(writer, accountTable, [account]),
  );
}
