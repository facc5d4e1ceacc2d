import { findLatestWithdrawal } from '@/data/withdrawals/withdrawalRecords';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { countWorkingYears } from '@/lib/retirement/engine/schedule';
import type { SavedPlan } from '@/lib/retirement/savedPlan';

/**
 * Returns the plan of the latest withdrawal, or else the first plan whose retirement has begun.
 *
 * @param savedPlans - One or more plans. The first is the fallback.
 */
export function useWithdrawalPlan(savedPlans: SavedPlan[]): SavedPlan {
  const latestWithdrawal = useDatabaseQuery(['latestWithdrawal'], findLatestWithdrawal).data;
  return (
    savedPlans.find(({ record }) => record.id === latestWithdrawal?.planId) ??
    savedPlans.find(({ plan }) => countWorkingYears(plan) === 0) ??
    savedPlans[0]
  );
}
