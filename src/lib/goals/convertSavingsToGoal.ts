import { addMonths } from 'date-fns/addMonths';

import { MAXIMUM_RATE_PERCENT } from '../calculators/loan';
import type { SavingsResult } from '../calculators/savingsCalculator';
import {
  convertToCalendarDate,
  convertToLocalDate,
  type CalendarDate,
} from '../dates/calendarDate';
import type { GoalFormValues } from './goal';

const MAXIMUM_NEAR_TERM_MONTHS = 36;
const MAXIMUM_STRETCH_MONTHS = 120;

function suggestTier(monthCount: number): GoalFormValues['tier'] {
  if (monthCount <= MAXIMUM_NEAR_TERM_MONTHS) return 'nearTerm';
  return monthCount <= MAXIMUM_STRETCH_MONTHS ? 'stretch' : 'vision';
}

/** Returns the fields of a new goal that a Time Value result determines. */
export function convertSavingsToGoal(
  result: SavingsResult,
  today: CalendarDate,
): Partial<GoalFormValues> {
  const { monthCount } = result.finalPoint;
  const ratePercent = Math.min(MAXIMUM_RATE_PERCENT, Math.max(0, result.annualRatePercent));
  return {
    tier: suggestTier(monthCount),
    targetCents: result.endCents,
    targetDate: convertToCalendarDate(addMonths(convertToLocalDate(today), monthCount)),
    annualRatePercent: Number(ratePercent.toFixed(2)),
  };
}
