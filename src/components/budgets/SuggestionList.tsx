import type { ReactElement } from 'react';

import { useBudgetSuggestions } from '@/hooks/budgets/useBudgetQueries';
import { getYearOfDate, type CalendarMonth } from '@/lib/dates/calendarDate';

import { TruncatedList } from '../spending/TruncatedList';
import { QueryView } from '../ui/QueryView';
import { SuggestionCard } from './SuggestionCard';

export function SuggestionList({ currentMonth }: { currentMonth: CalendarMonth }): ReactElement {
  const query = useBudgetSuggestions(currentMonth);
  const year = getYearOfDate(currentMonth);
  return (
    <QueryView query={query} skeletonHeight={140}>
      {(suggestions) => (
        <TruncatedList items={suggestions} initialCount={3} itemName="suggestion">
          {(visibleSuggestions) =>
            visibleSuggestions.map((suggestion) => (
              <SuggestionCard key={suggestion.category.id} year={year} suggestion={suggestion} />
            ))
          }
        </TruncatedList>
      )}
    </QueryView>
  );
}
