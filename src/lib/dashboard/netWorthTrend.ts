import type { NetWorthSnapshot } from '../net-worth/netWorth';
import {
  calculateChange,
  selectRange,
  sumAddedAccounts,
  type ValueChange,
} from '../net-worth/valueChange';

const TREND_MONTH_COUNT = 12;

interface NetWorthTrend {
  /** Up to a year of month-end values, then today's. */
  valuesCents: number[];
  /** `null` without history, and when an added account would read as growth. */
  change: ValueChange | null;
  /** This month's change, without the first value of accounts added in it. */
  monthChangeCents: number;
}

export function calculateNetWorthTrend(snapshots: readonly NetWorthSnapshot[]): NetWorthTrend {
  const yearSnapshots = selectRange(snapshots, TREND_MONTH_COUNT);
  const monthSnapshots = selectRange(snapshots, 1);
  const monthChangeCents = calculateChange(monthSnapshots)?.amountCents ?? 0;
  return {
    valuesCents: yearSnapshots.map(({ valueCents }) => valueCents),
    change: sumAddedAccounts(yearSnapshots) === 0 ? calculateChange(yearSnapshots) : null,
    monthChangeCents: monthChangeCents - sumAddedAccounts(monthSnapshots),
  };
}
