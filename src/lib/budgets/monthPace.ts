import { getDate } from 'date-fns/getDate';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import {
  convertToLocalDate,
  getMonthOfDate,
  type CalendarDate,
  type CalendarMonth,
} from '../dates/calendarDate';

export interface MonthPace {
  /** The share of the month that has passed at the end of today. */
  elapsedFraction: number;
  /** The number of days after today. */
  remainingDayCount: number;
}

/** Returns `null` unless `today` is in `month`. */
export function calculateMonthPace(month: CalendarMonth, today: CalendarDate): MonthPace | null {
  if (getMonthOfDate(today) !== month) return null;
  const date = convertToLocalDate(today);
  const dayCount = getDaysInMonth(date);
  return { elapsedFraction: getDate(date) / dayCount, remainingDayCount: dayCount - getDate(date) };
}

/** Spreads `remainingCents` over the remaining days. On the last day it is all available. */
export function calculateDailyAllowance(remainingCents: number, pace: MonthPace): number {
  return Math.floor(Math.max(0, remainingCents) / Math.max(1, pace.remainingDayCount));
}
