import { listGoalProgress, listGoals } from '@/data/goals/goalQueries';
import type { Goal } from '@/lib/goals/goal';
import type { GoalProgress } from '@/lib/goals/goalProgress';

import { useToday } from '../app/useToday';
import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';

export function useGoals(): QueryResult<Goal[]> {
  return useDatabaseQuery(['goals'], listGoals);
}

export function useGoalProgressList(): QueryResult<GoalProgress[]> {
  const today = useToday();
  return useDatabaseQuery(['goalProgressList', today], (reader) => listGoalProgress(reader, today));
}

/** One goal's progress, or `null` when the goal does not exist. */
export function useGoalProgress(goalId: string): QueryResult<GoalProgress | null> {
  const today = useToday();
  return useDatabaseQuery(
    ['goalProgress', goalId, today],
    async (reader) =>
      (await listGoalProgress(reader, today)).find(({ goal }) => goal.id === goalId) ?? null,
    // An open form stays mounted when the date changes.
    { keepsPreviousData: true },
  );
}
