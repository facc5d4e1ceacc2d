import { editBudgetLines } from '@/data/budgets/budgetWrites';
import type { BudgetLine } from '@/lib/budgets/budget';
import { showSnackbar } from '@/stores/snackbarStore';

import { useGuardedWrite, type WriteResult } from '../database/useGuardedWrite';

type EditResult = Promise<WriteResult<BudgetLine[]>>;

/** Each action shows `savedMessage` with an Undo button. */
interface BudgetActions {
  saveLine(line: BudgetLine, savedMessage: string): EditResult;
  removeLine(categoryId: string, savedMessage: string): EditResult;
  replaceLines(lines: BudgetLine[], savedMessage: string): EditResult;
}

function omitLine(lines: BudgetLine[], categoryId: string): BudgetLine[] {
  return lines.filter((line) => line.categoryId !== categoryId);
}

export function useBudgetActions(year: number): BudgetActions {
  const writeLines = useGuardedWrite(editBudgetLines);

  async function editWithUndo(
    text: string,
    editLines: (lines: BudgetLine[]) => BudgetLine[],
  ): EditResult {
    const result = await writeLines(year, editLines);
    if (result.isSaved) {
      const restoreLines = (): void => void writeLines(year, () => result.value);
      showSnackbar({ text, action: { label: 'Undo', onPress: restoreLines } });
    }
    return result;
  }

  return {
    saveLine: (line, savedMessage) =>
      editWithUndo(savedMessage, (lines) => [...omitLine(lines, line.categoryId), line]),
    removeLine: (categoryId, savedMessage) =>
      editWithUndo(savedMessage, (lines) => omitLine(lines, categoryId)),
    replaceLines: (lines, savedMessage) => editWithUndo(savedMessage, () => lines),
  };
}
