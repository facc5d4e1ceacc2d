import { sum } from 'd3-array';

import type { AccountHistory, MonthlyValue } from '../net-worth/accountHistory';
import type { NetWorth } from '../net-worth/netWorth';
import { selectRange } from '../net-worth/valueChange';
import {
  countMonthsBetween,
  getMonthOfDate,
  type CalendarDate,
  type CalendarMonth,
} from '../dates/calendarDate';
import type { Goal } from './goal';
import { selectLinkedAccounts, sumLinkedValue } from './linkedAccounts';
import {
  calculateMonthlyDeposit,
  calculateRecentSaving,
  projectReachedMonth,
} from './monthlySaving';

const HISTORY_MONTH_COUNT = 12;

export type GoalStatus =
  'reached' | 'unlinked' | 'undated' | 'overdue' | 'noHistory' | 'onTrack' | 'behind';

/** Amounts are in the goal's currency. */
export interface GoalProgress {
  goal: Goal;
  /** The linked accounts that exist. */
  accounts: AccountHistory[];
  savedCents: number;
  remainingCents: number;
  /** From 0 to 100, rounded down so that an unmet target never reads 100. */
  percent: number;
  history: MonthlyValue[];
  /** The monthly saving that meets the target date; `null` without a date or after it. */
  neededMonthlyCents: number | null;
  /** The average monthly saving of recent months; `null` without a full month of history. */
  recentMonthlyCents: number | null;
  /** When `recentMonthlyCents` meets the target; `null` when it does not. */
  projectedMonth: CalendarMonth | null;
  status: GoalStatus;
}

function calculateNeededSaving(goal: Goal, savedCents: number, today: CalendarDate): number | null {
  if (goal.targetDate === null || goal.targetDate < today) return null;
  const monthCount = countMonthsBetween(getMonthOfDate(today), getMonthOfDate(goal.targetDate));
  const depositCents = calculateMonthlyDeposit({
    startCents: savedCents,
    endCents: goal.targetCents,
    // In the target's own month, the remainder is due in one deposit.
    monthCount: Math.max(1, monthCount),
    annualRatePercent: monthCount === 0 ? 0 : goal.annualRatePercent,
  });
  return Math.max(0, Math.ceil(depositCents));
}

function getStatus(progress: Omit<GoalProgress, 'status'>): GoalStatus {
  const { goal, accounts, neededMonthlyCents, recentMonthlyCents } = progress;
  if (goal.achievedAt !== null) return 'reached';
  if (accounts.length === 0) return 'unlinked';
  if (goal.targetDate === null) return 'undated';
  if (neededMonthlyCents === null) return 'overdue';
  if (recentMonthlyCents === null) return 'noHistory';
  return recentMonthlyCents >= neededMonthlyCents ? 'onTrack' : 'behind';
}

/** @param netWorth - Calculated with the goal's currency as the home currency. */
export function calculateGoalProgress(
  goal: Goal,
  netWorth: NetWorth,
  today: CalendarDate,
): GoalProgress {
  const accounts = selectLinkedAccounts(goal, netWorth.accounts);
  const accountIds = accounts.map(({ account }) => account.id);
  const savedCents = sumLinkedValue(goal, accounts);
  const recentMonthlyCents = calculateRecentSaving(
    accountIds,
    netWorth.snapshots,
    goal.annualRatePercent,
  );
  const history = selectRange(netWorth.snapshots, HISTORY_MONTH_COUNT)
    .filter(({ valueByAccountId }) => accountIds.some((id) => id in valueByAccountId))
    .map(({ month, valueByAccountId }) => ({
      month,
      valueCents: sum(accountIds, (id) => valueByAccountId[id]),
    }));
  const progress = {
    goal,
    accounts,
    savedCents,
    remainingCents: Math.max(0, goal.targetCents - savedCents),
    percent: Math.min(100, Math.max(0, Math.floor((100 * savedCents) / goal.targetCents))),
    history,
    neededMonthlyCents: calculateNeededSaving(goal, savedCents, today),
    recentMonthlyCents,
    projectedMonth:
      recentMonthlyCents === null
        ? null
        : projectReachedMonth(goal, savedCents, recentMonthlyCents, today),
  };
  return { ...progress, status: getStatus(progress) };
}
