import { readBudgetMonth, readSuggestions, type BudgetMonth } from '@/data/budgets/budgetQueries';
import { readStarterBudget } from '@/data/budgets/readStarterBudget';
import type { StarterBudget } from '@/lib/budgets/starterBudget';
import type { BudgetSuggestion } from '@/lib/budgets/suggestions';
import type { CalendarMonth } from '@/lib/dates/calendarDate';

import { useToday } from '../app/useToday';
import { useHomeCurrency } from '../currencies/useHomeCurrency';
import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';

export function useBudgetMonth(month: CalendarMonth): QueryResult<BudgetMonth> {
  const homeCurrency = useHomeCurrency();
  return useDatabaseQuery(
    ['budgetMonth', month, homeCurrency],
    (reader) => readBudgetMonth(reader, month, homeCurrency),
    { keepsPreviousData: true },
  );
}

export function useBudgetSuggestions(currentMonth: CalendarMonth): QueryResult<BudgetSuggestion[]> {
  const homeCurrency = useHomeCurrency();
  return useDatabaseQuery(['budgetSuggestions', currentMonth, homeCurrency], (reader) =>
    readSuggestions(reader, currentMonth, homeCurrency),
  );
}

export function useStarterBudget(): QueryResult<StarterBudget | null> {
  const today = useToday();
  const homeCurrency = useHomeCurrency();
  return useDatabaseQuery(['starterBudget', today, homeCurrency], (reader) =>
    readStarterBudget(reader, today, homeCurrency),
  );
}
