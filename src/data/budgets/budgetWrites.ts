import { buildBudget, type BudgetLine } from '@/lib/budgets/budget';

import type { SqlWriter } from '../database/database';
import { insertGeneratedRecords, saveRecords } from '../records/writeRecords';
import { findEffectiveBudget } from './budgetQueries';
import { budgetTable } from './budgetTable';

/** Saves the result of `editLines` as the budget of `year`, and returns the previous lines. */
export async function editBudgetLines(
  writer: SqlWriter,
  year: number,
  editLines: (lines: BudgetLine[]) => BudgetLine[],
): Promise<BudgetLine[]> {
  const previousLines = (await findEffectiveBudget(writer, year))?.lines ?? [];
  await saveRecords(writer, budgetTable, [buildBudget(year, editLines(previousLines))]);
  return previousLines;
}

/** Copies the latest earlier budget into `year`, unless that year has its own. */
export async function carryBudgetIntoYear(writer: SqlWriter, year: number): Promise<void> {
  const budget = await findEffectiveBudget(writer, year);
  if (budget === null || budget.year === year) return;
  await insertGeneratedRecords(writer, budgetTable, [buildBudget(year, budget.lines)]);
}
