import { findPlanEditYear, findSavedPlan, listSavedPlans } from '@/data/retirement/planQueries';
import { getYearOfDate } from '@/lib/dates/calendarDate';
import type { SavedPlan } from '@/lib/retirement/savedPlan';

import { useToday } from '../app/useToday';
import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';

export function usePlans(): QueryResult<SavedPlan[]> {
  const year = getYearOfDate(useToday());
  return useDatabaseQuery(['plans', year], (reader) => listSavedPlans(reader, year));
}

export function usePlan(planId: string): QueryResult<SavedPlan | null> {
  const year = getYearOfDate(useToday());
  return useDatabaseQuery(['plan', planId, year], (reader) => findSavedPlan(reader, planId, year), {
    keepsPreviousData: true,
  });
}

export function usePlanEditYear(planId: string): QueryResult<number | null> {
  return useDatabaseQuery(['planEditYear', planId], (reader) => findPlanEditYear(reader, planId));
}
