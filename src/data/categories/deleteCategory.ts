import { editParts } from '@/lib/transactions/transactionEdits';

import type { SqlWriter } from '../database/database';
import { merchantRuleTable } from '../merchants/merchantRuleTable';
import { listRecords } from '../records/readRecords';
import { deleteRecords, saveRecords } from '../records/writeRecords';
import { listTransactionIds } from '../transactions/transactionQueries';
import { editTransactions } from '../transactions/transactionWrites';
import { categoryTable } from './categoryTable';

/** Deletes a category, and moves its transactions and merchant rules to `replacementId`. */
export async function deleteCategory(
  writer: SqlWriter,
  categoryId: string,
  replacementId: string | null,
): Promise<void> {
  const transactionIds = await listTransactionIds(writer, { categoryIds: [categoryId] });
  await editTransactions(writer, transactionIds, (transaction) =>
    editParts(transaction, (part) =>
      part.categoryId === categoryId ? { ...part, categoryId: replacementId } : part,
    ),
  );
  const rules = await listRecords(writer, merchantRuleTable, 'WHERE categoryId = ?', [categoryId]);
  await saveRecords(
    writer,
    merchantRuleTable,
    rules.map((rule) => ({ ...rule, categoryId: replacementId })),
  );
  await deleteRecords(writer, categoryTable, [categoryId]);
}
