import { sum } from 'd3-array';

import { MAXIMUM_SAVINGS_YEARS } from '../calculators/savingsInputs';
import { MONTHS_PER_YEAR } from '../calculators/term';
import { solvePayment, solvePeriodCount, type TimeValue } from '../calculators/timeValue';
import {
  addMonthsToMonth,
  getMonthOfDate,
  type CalendarDate,
  type CalendarMonth,
} from '../dates/calendarDate';
import type { NetWorthSnapshot } from '../net-worth/netWorth';
import { selectRange } from '../net-worth/valueChange';
import type { Goal } from './goal';

const RECENT_MONTH_COUNT = 6;

interface BalanceChange {
  startCents: number;
  endCents: number;
  annualRatePercent: number;
}

function buildTerms(change: BalanceChange): Omit<TimeValue, 'payment' | 'periodCount'> {
  return {
    presentValue: change.startCents,
    futureValue: -change.endCents,
    ratePerPeriod: change.annualRatePercent / 100 / MONTHS_PER_YEAR,
    paymentTiming: 'end',
  };
}

/** Returns the month-end deposit that produces `change`, in unrounded cents. */
export function calculateMonthlyDeposit(change: BalanceChange & { monthCount: number }): number {
  return solvePayment({ ...buildTerms(change), periodCount: change.monthCount });
}

/**
 * Returns the accounts' average monthly gain beyond `annualRatePercent` over the last 6 full months,
 * or `null` when none has a full month. An account's first value does not count as saving.
 */
export function calculateRecentSaving(
  accountIds: readonly string[],
  snapshots: readonly NetWorthSnapshot[],
  annualRatePercent: number,
): number | null {
  const monthEndSnapshots = selectRange(snapshots.slice(0, -1), RECENT_MONTH_COUNT);
  const deposits = accountIds
    .map((id) => monthEndSnapshots.flatMap(({ valueByAccountId }) => valueByAccountId[id] ?? []))
    .filter((values) => values.length > 1)
    .map((values) => {
      const monthCount = values.length - 1;
      return calculateMonthlyDeposit({
        startCents: values[0],
        endCents: values[monthCount],
        monthCount,
        annualRatePercent,
      });
    });
  return deposits.length > 0 ? Math.round(sum(deposits)) : null;
}

/** Returns the month in which saving `monthlyCents` meets the target, or `null` beyond 100 years. */
export function projectReachedMonth(
  { targetCents, annualRatePercent }: Goal,
  savedCents: number,
  monthlyCents: number,
  today: CalendarDate,
): CalendarMonth | null {
  if (savedCents >= targetCents) return getMonthOfDate(today);
  const terms = buildTerms({ startCents: savedCents, endCents: targetCents, annualRatePercent });
  const monthCount = solvePeriodCount({ ...terms, payment: monthlyCents });
  if (monthCount === null || monthCount > MAXIMUM_SAVINGS_YEARS * MONTHS_PER_YEAR) return null;
  return addMonthsToMonth(getMonthOfDate(today), Math.ceil(monthCount));
}
