import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { Goal } from '@/lib/goals/goal';
import { calculateGoalProgress, type GoalProgress } from '@/lib/goals/goalProgress';
import type { NetWorth } from '@/lib/net-worth/netWorth';

import type { SqlReader } from '../database/database';
import { readNetWorth } from '../net-worth/readNetWorth';
import { listRecords } from '../records/readRecords';
import { goalTable } from './goalTable';

/** Lists every goal by target date, with the undated ones last. */
export function listGoals(reader: SqlReader): Promise<Goal[]> {
  return listRecords(reader, goalTable, 'ORDER BY targetDate NULLS LAST, targetCents, id');
}

export async function listGoalProgress(
  reader: SqlReader,
  today: CalendarDate,
): Promise<GoalProgress[]> {
  const netWorthByCurrency: Record<string, NetWorth> = {};
  const items: GoalProgress[] = [];
  for (const goal of await listGoals(reader)) {
    netWorthByCurrency[goal.currency] ??= await readNetWorth(reader, today, goal.currency);
    items.push(calculateGoalProgress(goal, netWorthByCurrency[goal.currency], today));
  }
  return items;
}
