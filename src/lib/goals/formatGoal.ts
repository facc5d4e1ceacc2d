import { convertToCalendarDate, getMonthOfDate } from '../dates/calendarDate';
import { formatDate, formatMonth, formatShortMonth } from '../dates/formatDate';
import { convertFromCents } from '../money/cents';
import { formatDollars } from '../money/formatMoney';
import type { Goal } from './goal';
import type { GoalProgress } from './goalProgress';

/** Rounds up to a whole unit, so that the amount shown is enough. */
export function formatNeededCents(amountCents: number, { currency }: Goal): string {
  return formatDollars(Math.ceil(convertFromCents(amountCents)), { currency });
}

/** Rounds down to a whole unit, so that an unmet target never looks met. */
export function formatSavedAmount({ goal, savedCents }: GoalProgress): string {
  return formatDollars(Math.floor(convertFromCents(savedCents)), { currency: goal.currency });
}

export function formatTarget(goal: Goal): string {
  return formatNeededCents(goal.targetCents, goal);
}

/** Returns `$9,000 by Aug 2028`. A reached goal has no date. */
export function formatTargetWithDate(goal: Goal): string {
  if (goal.targetDate === null || goal.achievedAt !== null) return formatTarget(goal);
  return `${formatTarget(goal)} by ${formatShortMonth(getMonthOfDate(goal.targetDate))}`;
}

/** Returns the day on which `goal` was reached, or else its target month. */
export function formatGoalDate({ achievedAt, targetDate }: Goal): string {
  if (achievedAt !== null) return `Reached ${formatDate(convertToCalendarDate(achievedAt))}`;
  return targetDate === null ? 'No date' : formatMonth(getMonthOfDate(targetDate));
}

export function describeNextStep({
  goal,
  neededMonthlyCents,
  remainingCents,
}: GoalProgress): string {
  if (neededMonthlyCents === null) return `${formatNeededCents(remainingCents, goal)} to go`;
  if (neededMonthlyCents === 0) return 'Left to grow, it gets there on time';
  return `Save ${formatNeededCents(neededMonthlyCents, goal)} a month to get there on time`;
}

export function describeOutlook({
  goal,
  status,
  recentMonthlyCents,
  projectedMonth,
}: GoalProgress): string {
  if (status === 'reached') return `${formatGoalDate(goal)}. Well done.`;
  if (status === 'unlinked')
    return 'Link the account you’re saving in, and progress updates by itself.';
  if (recentMonthlyCents === null)
    return 'Your pace will show once a linked account has a full month of history.';
  if (projectedMonth === null)
    return 'Your balance hasn’t been growing enough lately to get there.';
  return `At your recent pace, you’ll get there in ${formatMonth(projectedMonth)}.`;
}
