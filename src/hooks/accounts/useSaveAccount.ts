import { accountTable } from '@/data/accounts/accountTable';
import { saveEditedRecord } from '@/data/records/saveEditedRecord';
import type { Account } from '@/lib/accounts/account';

import { useGuardedWrite, type WriteResult } from '../database/useGuardedWrite';

/** @param initialFields - The fields that the form opened with. */
export function useSaveAccount(
  initialFields: Partial<Account>,
): (account: Account) => Promise<WriteResult> {
  return useGuardedWrite((writer, account: Account) =>
    saveEditedRecord(writer, accountTable, account, initialFields),
  );
}
