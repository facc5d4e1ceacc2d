import { useEffect } from 'react';

import { getYearOfDate } from '@/lib/dates/calendarDate';
import { carryOverBudget } from '@/services/budgets/carryOverBudget';
import { useSyncStore } from '@/stores/syncStore';

import { useServices } from '../app/useServices';
import { useToday } from '../app/useToday';

/** Copies the budget into a new year. It waits for sync, so the copy has other devices' edits. */
export function useBudgetCarryOver(): void {
  const { database } = useServices();
  const year = getYearOfDate(useToday());
  const isSyncIdle = useSyncStore(({ activity }) => activity === 'idle');
  useEffect(() => {
    if (isSyncIdle) void carryOverBudget(database, year);
  }, [database, year, isSyncIdle]);
}
