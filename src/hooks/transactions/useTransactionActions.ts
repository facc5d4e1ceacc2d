import type { SqlWriter } from '@/data/database/database';
import { resolveFilter } from '@/data/transactions/duplicateQueries';
import { listTransactionIds } from '@/data/transactions/transactionQueries';
import {
  changeCategory,
  deleteTransactions,
  editTransactions,
  restoreSnapshot,
  type UndoSnapshot,
} from '@/data/transactions/transactionWrites';
import { UNCATEGORIZED_LABEL, type Category } from '@/lib/categories/category';
import { formatCount } from '@/lib/money/formatNumber';
import { removeSplit } from '@/lib/transactions/splitForm';
import { applyTagChange, type TagChange } from '@/lib/transactions/transactionEdits';
import type { TransactionFilter } from '@/lib/transactions/transactionFilter';
import { showSnackbar } from '@/stores/snackbarStore';

import { useGuardedWrite, type WriteResult } from '../database/useGuardedWrite';

type UndoableWrite = (writer: SqlWriter) => Promise<UndoSnapshot>;
type ActionResult = Promise<WriteResult<UndoSnapshot>>;

interface TransactionActions {
  changeCategory(
    ids: readonly string[],
    category: Category | null,
    options?: { learnsRules: boolean },
  ): ActionResult;
  changeTags(ids: readonly string[], change: TagChange): ActionResult;
  deleteTransactions(ids: readonly string[]): ActionResult;
  dismissDuplicates(filter: TransactionFilter): ActionResult;
  removeSplit(id: string): ActionResult;
}

function formatCategoryMessage(
  changedCount: number,
  skippedCount: number,
  category: Category | null,
): string {
  if (changedCount === 0) return 'Split transactions keep their categories. Open one to change it.';
  const message = `${formatCount(changedCount, 'transaction')} moved to ${category?.name ?? UNCATEGORIZED_LABEL}`;
  return skippedCount === 0
    ? message
    : `${message}. ${formatCount(skippedCount, 'split')} unchanged.`;
}

/** Returns the edits that report their result in a snackbar with Undo. */
export function useTransactionActions(): TransactionActions {
  const runWrite = useGuardedWrite((writer, write: UndoableWrite) => write(writer));
  const undoWrite = useGuardedWrite(restoreSnapshot);

  async function runAction(
    write: UndoableWrite,
    formatMessage: (changedCount: number) => string,
  ): ActionResult {
    const result = await runWrite(write);
    if (result.isSaved) {
      const changedCount = result.value.transactions.length;
      const action = { label: 'Undo', onPress: () => void undoWrite(result.value) };
      showSnackbar({
        text: formatMessage(changedCount),
        ...(changedCount > 0 ? { action } : { isError: true }),
      });
    }
    return result;
  }

  return {
    changeCategory: (ids, category, options) =>
      runAction(
        (writer) => changeCategory(writer, ids, category, options),
        (count) => formatCategoryMessage(count, ids.length - count, category),
      ),
    changeTags: (ids, change) =>
      runAction(
        (writer) =>
          editTransactions(writer, ids, (transaction) => applyTagChange(transaction, change)),
        (count) => `Tags updated on ${formatCount(count, 'transaction')}`,
      ),
    deleteTransactions: (ids) =>
      runAction(
        (writer) => deleteTransactions(writer, ids),
        (count) => `${formatCount(count, 'transaction')} deleted`,
      ),
    dismissDuplicates: (filter) =>
      runAction(
        async (writer) => {
          const ids = await listTransactionIds(writer, await resolveFilter(writer, filter));
          return editTransactions(writer, ids, (transaction) => ({
            ...transaction,
            isDuplicateDismissed: true,
          }));
        },
        (count) => `${formatCount(count, 'transaction')} kept`,
      ),
    removeSplit: (id) =>
      runAction(
        (writer) => editTransactions(writer, [id], removeSplit),
        () => 'Split removed',
      ),
  };
}
