import { readWithdrawalYears } from '@/data/withdrawals/withdrawalRecords';
import type { SavedPlan } from '@/lib/retirement/savedPlan';
import type { WithdrawalYear } from '@/lib/withdrawals/withdrawalYears';

import { useToday } from '../app/useToday';
import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';

export function useWithdrawalYears(savedPlan: SavedPlan): QueryResult<WithdrawalYear[]> {
  const today = useToday();
  return useDatabaseQuery(['withdrawalYears', savedPlan.record, today], (reader) =>
    readWithdrawalYears(reader, savedPlan, today),
  );
}
