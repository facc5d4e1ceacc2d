import { extent } from 'd3-array';

import { addMonthsToMonth, getMonthOfDate, type CalendarDate } from '../dates/calendarDate';
import { formatShortMonth } from '../dates/formatDate';
import { formatCount } from '../money/formatNumber';
import type { ColumnProjection, Milestone } from './projection';

/** Formats the month that is `monthCount` months after `today`. */
export function formatProjectedMonth(monthCount: number, today: CalendarDate): string {
  return formatShortMonth(addMonthsToMonth(getMonthOfDate(today), monthCount));
}

export function describeGrowth(projections: readonly ColumnProjection[]): string {
  const [lowest, highest] = extent(projections, ({ column }) => column.annualReturnPercent);
  const rateText = lowest === highest ? `${lowest}%` : `${lowest}–${highest}%`;
  return `Today’s dollars, savings growing ${rateText} a year`;
}

/** Compares `milestone` with the same goal in the Current column; `undefined` when they agree. */
export function compareMilestone(
  { goal, monthCount }: Milestone,
  current: ColumnProjection,
): string | undefined {
  const currentMonthCount =
    current.milestones.find((milestone) => milestone.goal.id === goal.id)?.monthCount ?? null;
  if (monthCount === null || monthCount === currentMonthCount) return undefined;
  if (currentMonthCount === null) return 'Current takes over 10 years';
  const differenceText = formatCount(Math.abs(currentMonthCount - monthCount), 'month');
  return `${differenceText} ${monthCount < currentMonthCount ? 'sooner' : 'later'} than Current`;
}

/** Returns whether `milestone` is in or before its goal's target month; `null` when unknown. */
export function isMilestoneOnTime(
  { goal, monthCount }: Milestone,
  today: CalendarDate,
): boolean | null {
  if (goal.targetDate === null || monthCount === null) return null;
  return addMonthsToMonth(getMonthOfDate(today), monthCount) <= getMonthOfDate(goal.targetDate);
}
