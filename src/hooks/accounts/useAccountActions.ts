import { accountTable } from '@/data/accounts/accountTable';
import { balanceCheckpointTable } from '@/data/accounts/balanceCheckpointTable';
import { setAccountBalance } from '@/data/accounts/balances';
import { deleteAccount } from '@/data/accounts/deleteAccount';
import { deleteRecords, updateRecord } from '@/data/records/writeRecords';
import type { CalendarDate } from '@/lib/dates/calendarDate';

import { useGuardedWrite, type WriteResult } from '../database/useGuardedWrite';

interface AccountActions {
  setBalance(date: CalendarDate, balanceCents: number): Promise<WriteResult>;
  deleteCheckpoint(checkpointId: string): Promise<WriteResult>;
  setArchived(isArchived: boolean): Promise<WriteResult>;
  deleteAccount(): Promise<WriteResult>;
}

export function useAccountActions(accountId: string): AccountActions {
  return {
    setBalance: useGuardedWrite((writer, date: CalendarDate, balanceCents: number) =>
      setAccountBalance(writer, accountId, date, balanceCents),
    ),
    deleteCheckpoint: useGuardedWrite((writer, checkpointId: string) =>
      deleteRecords(writer, balanceCheckpointTable, [checkpointId]),
    ),
    setArchived: useGuardedWrite((writer, isArchived: boolean) =>
      updateRecord(writer, accountTable, accountId, { isArchived }),
    ),
    deleteAccount: useGuardedWrite((writer) => deleteAccount(writer, accountId)),
  };
}
