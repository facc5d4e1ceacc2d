import {
  addTransactions,
  editTransactions,
  saveEditForm,
} from '@/data/transactions/transactionWrites';
import { applySplit, type SplitFormValues } from '@/lib/transactions/splitForm';
import type { Transaction } from '@/lib/transactions/transaction';
import type { EditFormValues } from '@/lib/transactions/transactionForm';

import { useGuardedWrite, type WriteResult } from '../database/useGuardedWrite';

export function useAddTransactions(): (
  transactions: Transaction[],
  learnsCategory: boolean,
) => Promise<WriteResult> {
  return useGuardedWrite(addTransactions);
}

export function useSaveEditForm(
  transactionId: string,
): (changes: Partial<EditFormValues>) => Promise<WriteResult> {
  return useGuardedWrite((writer, changes: Partial<EditFormValues>) =>
    saveEditForm(writer, transactionId, changes),
  );
}

export function useSaveSplitForm(
  transactionId: string,
): (values: SplitFormValues) => Promise<WriteResult> {
  return useGuardedWrite(async (writer, values: SplitFormValues) => {
    await editTransactions(writer, [transactionId], (transaction) =>
      applySplit(transaction, values),
    );
  });
}
