import { goalTable } from '@/data/goals/goalTable';
import { reopenGoal, saveGoal } from '@/data/goals/goalWrites';
import { deleteRecords } from '@/data/records/writeRecords';
import type { Goal, GoalFormValues } from '@/lib/goals/goal';

import { getToday } from '../app/useToday';
import { useGuardedWrite, type WriteResult } from '../database/useGuardedWrite';

interface GoalActions {
  saveGoal(
    goalId: string,
    values: GoalFormValues,
    initialFields: Partial<Goal>,
  ): Promise<WriteResult>;
  reopenGoal(goalId: string): Promise<WriteResult>;
  deleteGoal(goalId: string): Promise<WriteResult>;
}

export function useGoalActions(): GoalActions {
  return {
    saveGoal: useGuardedWrite(
      (writer, goalId: string, values: GoalFormValues, initialFields: Partial<Goal>) =>
        saveGoal(writer, goalId, values, getToday(), initialFields),
    ),
    reopenGoal: useGuardedWrite(reopenGoal),
    deleteGoal: useGuardedWrite((writer, goalId: string) =>
      deleteRecords(writer, goalTable, [goalId]),
    ),
  };
}
