import { moveBudgetLine } from '@/lib/budgets/budget';
import { editParts } from '@/lib/transactions/transactionEdits';

import { budgetTable } from '../budgets/budgetTable';
import type { SqlWriter } from '../database/database';
import { merchantRuleTable } from '../merchants/merchantRuleTable';
import { listRecords } from '../records/readRecords';
import type { RecordTable } from '../records/recordTable';
import { deleteRecords, saveRecords } from '../records/writeRecords';
import { listTransactionIds } from '../transactions/transactionQueries';
import { editTransactions } from '../transactions/transactionWrites';
import { yearlyBillTable } from '../yearly-bills/yearlyBillTable';
import { categoryTable } from './categoryTable';

async function replaceCategoryId<Entity extends { id: string; categoryId: string | null }>(
  writer: SqlWriter,
  table: RecordTable<Entity>,
  categoryId: string,
  replacementId: string | null,
): Promise<void> {
  const records = await listRecords(writer, table, 'WHERE categoryId = ?', [categoryId]);
  const editedRecords = records.map((record) => ({ ...record, categoryId: replacementId }));
  await saveRecords(writer, table, editedRecords);
}

/** Deletes a category, and moves its transactions, rules, bills and budget lines to `replacementId`. */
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
  await replaceCategoryId(writer, merchantRuleTable, categoryId, replacementId);
  await replaceCategoryId(writer, yearlyBillTable, categoryId, replacementId);
  const editedBudgets = (await listRecords(writer, budgetTable))
    .filter(({ lines }) => lines.some((line) => line.categoryId === categoryId))
    .map((budget) => ({
      ...budget,
      lines: moveBudgetLine(budget.lines, categoryId, replacementId),
    }));
  await saveRecords(writer, budgetTable, editedBudgets);
  await deleteRecords(writer, categoryTable, [categoryId]);
}
