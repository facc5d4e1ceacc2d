import type { ReactElement } from 'react';

import { useStarterBudget } from '@/hooks/budgets/useBudgetQueries';
import { getYearOfDate } from '@/lib/dates/calendarDate';

import { ActionButton } from '../ui/ActionButton';
import { EmptyState } from '../ui/EmptyState';
import type { MonthSelection } from '../ui/MonthPicker';
import { MonthStepper } from '../ui/MonthStepper';
import { QueryView } from '../ui/QueryView';
import { StarterHistoryPrompt } from './StarterHistoryPrompt';

interface BudgetEmptyStateProps {
  selection: MonthSelection;
  onBuildStarter: () => void;
  onAddLine: () => void;
}

export function BudgetEmptyState(props: BudgetEmptyStateProps): ReactElement {
  const { selection, onBuildStarter, onAddLine } = props;
  const query = useStarterBudget();
  return (
    <>
      {selection.firstMonth < selection.lastMonth && <MonthStepper {...selection} />}
      <QueryView query={query} skeletonHeight={240}>
        {(starter) =>
          starter ? (
            <EmptyState
              icon="pie-chart-outline"
              title={`No budget for ${getYearOfDate(selection.value)}`}
              message="Start from what you really spend. You’ll see every line before it’s saved."
              action={{ label: 'Build starter', icon: 'sparkles-outline', onPress: onBuildStarter }}
            />
          ) : (
            <StarterHistoryPrompt />
          )
        }
      </QueryView>
      <ActionButton
        variant="secondary"
        icon="add"
        label="Add a line yourself"
        onPress={onAddLine}
      />
    </>
  );
}
