import { group } from 'd3-array';

import { convertToCalendarDate, type CalendarDate } from '@/lib/dates/calendarDate';
import type { Goal, GoalFormValues } from '@/lib/goals/goal';
import { sumLinkedValue } from '@/lib/goals/linkedAccounts';
import { hasOutdatedQuotes } from '@/lib/net-worth/holdingSnapshot';
import { pickChangedFields } from '@/lib/records/pickChangedFields';

import { listAccountValues } from '../accounts/listAccountValues';
import type { SqlReader, SqlWriter } from '../database/database';
import { listRevaluations } from '../net-worth/listRevaluations';
import { findRecord, listRecords } from '../records/readRecords';
import { saveRecords, updateRecord } from '../records/writeRecords';
import { goalTable } from './goalTable';

const NOT_REACHED = { achievedAt: null, celebratedAt: null };

/**
 * Creates a goal, or edits the fields whose `values` differ from `initialFields`.
 * Raising a reached goal's target above its linked value reopens it.
 */
export async function saveGoal(
  writer: SqlWriter,
  id: string,
  values: GoalFormValues,
  today: CalendarDate,
  initialFields: Partial<GoalFormValues> = {},
): Promise<void> {
  const storedGoal = await findRecord(writer, goalTable, id);
  const goal = storedGoal
    ? { ...storedGoal, ...pickChangedFields(initialFields, values) }
    : { id, ...NOT_REACHED, ...values };
  await saveRecords(writer, goalTable, [goal]);

  if (storedGoal?.achievedAt && goal.targetCents > storedGoal.targetCents) {
    const accountValues = await listAccountValues(writer, today, goal.currency);
    if (sumLinkedValue(goal, accountValues) < goal.targetCents) await reopenGoal(writer, id);
  }
}

export function reopenGoal(writer: SqlWriter, id: string): Promise<void> {
  return updateRecord(writer, goalTable, id, NOT_REACHED);
}

/** Lists the open goals, except those that outdated quotes could make look reached. */
async function listCheckableGoals(reader: SqlReader, today: CalendarDate): Promise<Goal[]> {
  const openGoals = await listRecords(reader, goalTable, 'WHERE achievedAt IS NULL');
  if (openGoals.length === 0) return [];
  const outdatedAccountIds = (await listRevaluations(reader, today))
    .filter(hasOutdatedQuotes)
    .map(({ current }) => current.accountId);
  return openGoals.filter(
    (goal) => !goal.linkedAccountIds.some((id) => outdatedAccountIds.includes(id)),
  );
}

/** Sets `achievedAt` to `now` on each open goal whose linked accounts are worth its target. */
export async function markReachedGoals(writer: SqlWriter, now: number): Promise<void> {
  const today = convertToCalendarDate(now);
  const openGoals = await listCheckableGoals(writer, today);
  for (const [currency, goals] of group(openGoals, (goal) => goal.currency)) {
    const accountValues = await listAccountValues(writer, today, currency);
    const reachedGoals = goals
      .filter((goal) => sumLinkedValue(goal, accountValues) >= goal.targetCents)
      .map((goal) => ({ ...goal, achievedAt: now }));
    await saveRecords(writer, goalTable, reachedGoals);
  }
}

/** Sets `celebratedAt` to `now` on each reached goal that lacks it, and returns those goals. */
export async function markCelebratedGoals(writer: SqlWriter, now: number): Promise<Goal[]> {
  const goals = await listRecords(
    writer,
    goalTable,
    'WHERE achievedAt IS NOT NULL AND celebratedAt IS NULL ORDER BY targetCents',
  );
  const celebratedGoals = goals.map((goal) => ({ ...goal, celebratedAt: now }));
  await saveRecords(writer, goalTable, celebratedGoals);
  return celebratedGoals;
}
