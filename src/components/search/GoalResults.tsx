import type { ReactElement } from 'react';

import { useGoals } from '@/hooks/goals/useGoals';
import { GOAL_TIER_LABELS } from '@/lib/goals/goal';
import { matchesSearch } from '@/lib/search/matchesSearch';
import type { SearchTerm } from '@/lib/transactions/searchTerms';

import { GoalCell } from '../goals/GoalCell';
import { ResultSection } from './ResultSection';

export function GoalResults({ terms }: { terms: SearchTerm[] }): ReactElement {
  const { data: goals = [] } = useGoals();
  return (
    <ResultSection
      title="Goals"
      itemName="goal"
      results={goals.filter(({ title, tier, targetCents }) =>
        matchesSearch(terms, [title, GOAL_TIER_LABELS[tier]], targetCents),
      )}
      renderResult={(goal) => <GoalCell key={goal.id} goal={goal} />}
    />
  );
}
