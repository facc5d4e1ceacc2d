import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { BudgetMonth } from '@/data/budgets/budgetQueries';
import { useBudgetMonth } from '@/hooks/budgets/useBudgetQueries';
import { useMonthSelection } from '@/hooks/spending/useMonthSelection';
import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import { getYearOfDate } from '@/lib/dates/calendarDate';
import type { CategoryTotal } from '@/lib/spending/cashFlow';

import { LinkChips } from '../spending/LinkChips';
import { UnconvertedBanner } from '../spending/UnconvertedBanner';
import type { Action } from '../ui/controlTypes';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/TabHeader';
import { BudgetEditorSheet } from './BudgetEditorSheet';
import { BudgetEmptyState } from './BudgetEmptyState';
import { BudgetLineSheet } from './BudgetLineSheet';
import { BudgetOverview } from './BudgetOverview';
import { SpendingVsBudget } from './SpendingVsBudget';
import { StarterSheet } from './StarterSheet';
import { SuggestionList } from './SuggestionList';
import { UnbudgetedSection } from './UnbudgetedSection';

const LINKS: Action[] = [
  { icon: 'calendar-outline', label: 'Yearly Bills', onPress: () => router.push('/yearly-bills') },
  { icon: 'bulb-outline', label: 'Insights', onPress: () => router.push('/insights') },
  { icon: 'git-network-outline', label: 'Money Flow', onPress: () => router.push('/money-flow') },
];

export function BudgetScreen(): ReactElement {
  const selection = useMonthSelection();
  const query = useBudgetMonth(selection.value);
  const [openSheet, setOpenSheet] = useState<'editor' | 'starter' | null>(null);
  const [editedLimit, setEditedLimit] = useState<Partial<CategoryTotal> | null>(null);
  const editBudget = useGuardedAction(() => setOpenSheet('editor'));
  const buildStarter = useGuardedAction(() => setOpenSheet('starter'));
  const editLimit = useGuardedAction((limit: Partial<CategoryTotal>) => setEditedLimit(limit));
  const sheetProps = { year: getYearOfDate(selection.value), limits: query.data?.limits ?? [] };

  function renderBudget(budget: BudgetMonth): ReactElement {
    if (budget.limits.length === 0) {
      return (
        <BudgetEmptyState
          selection={selection}
          onBuildStarter={buildStarter}
          onAddLine={() => editLimit({})}
        />
      );
    }
    return (
      <>
        <BudgetOverview budget={budget} selection={selection} />
        <SpendingVsBudget budget={budget} onEdit={editBudget} />
        {budget.month === selection.lastMonth && <SuggestionList currentMonth={budget.month} />}
      </>
    );
  }

  return (
    <Screen isTabRoot header={<TabHeader title="Budget" />}>
      <LinkChips links={LINKS} />
      <QueryView query={query} skeletonHeight={280}>
        {(budget) => (
          <>
            <UnconvertedBanner currencies={budget.cashFlow.unconvertedCurrencies} />
            {renderBudget(budget)}
            <UnbudgetedSection budget={budget} onAddLine={(category) => editLimit({ category })} />
          </>
        )}
      </QueryView>
      {openSheet === 'editor' && (
        <BudgetEditorSheet
          {...sheetProps}
          onEditLimit={editLimit}
          onBuildStarter={buildStarter}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'starter' && (
        <StarterSheet {...sheetProps} onClose={() => setOpenSheet(null)} />
      )}
      {editedLimit && (
        <BudgetLineSheet {...sheetProps} limit={editedLimit} onClose={() => setEditedLimit(null)} />
      )}
    </Screen>
  );
}
