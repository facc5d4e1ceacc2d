import { countDaysBetween, type CalendarDate } from '../dates/calendarDate';

export const TRIAL_DAY_COUNT = 30;

/** Returns the trial days left, `today` included. `trialStart` is day 1; `null` is not started. */
export function countTrialDaysLeft(trialStart: CalendarDate | null, today: CalendarDate): number {
  if (trialStart === null) return TRIAL_DAY_COUNT;
  const elapsedDayCount = Math.max(0, countDaysBetween(trialStart, today));
  return Math.max(0, TRIAL_DAY_COUNT - elapsedDayCount);
}
