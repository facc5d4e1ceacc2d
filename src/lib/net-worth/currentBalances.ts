import { group, rollup } from 'd3-array';

import { getMonthOfDate, type CalendarDate } from '../dates/calendarDate';
import {
  calculateMonthEndBalance,
  type MonthEndCheckpoint,
  type RunningTotal,
} from './accountHistory';

export interface DatedCheckpoint extends MonthEndCheckpoint {
  date: CalendarDate;
}

/** The sum of an account's transactions from tomorrow to the end of this month. */
export interface UpcomingTotal {
  accountId: string;
  totalCents: number;
}

/** `runningTotals` and `checkpoints` are in ascending date order. */
interface BalanceSources {
  runningTotals: RunningTotal[];
  checkpoints: DatedCheckpoint[];
  upcomingTotals: UpcomingTotal[];
}

/** Derives each account's ledger balance at the end of `today` from its monthly totals. */
export function calculateCurrentBalances(
  { runningTotals, checkpoints, upcomingTotals }: BalanceSources,
  today: CalendarDate,
): Map<string, number> {
  const month = getMonthOfDate(today);
  const runningTotalsById = group(runningTotals, ({ accountId }) => accountId);
  const upcomingCentsById = new Map(upcomingTotals.map((row) => [row.accountId, row.totalCents]));

  function calculateBalance(ownCheckpoints: DatedCheckpoint[]): number {
    const checkpoint = ownCheckpoints.findLast(({ date }) => date <= today) ?? ownCheckpoints[0];
    const ownTotals = runningTotalsById.get(checkpoint.accountId) ?? [];
    const upcomingCents = upcomingCentsById.get(checkpoint.accountId) ?? 0;
    return calculateMonthEndBalance(ownTotals, checkpoint, month) - upcomingCents;
  }

  return rollup(checkpoints, calculateBalance, ({ accountId }) => accountId);
}
