import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useToday } from '@/hooks/app/useToday';
import { useBudgetMonth } from '@/hooks/budgets/useBudgetQueries';
import { useOpenImport } from '@/hooks/import/useOpenImport';
import { getMonthOfDate } from '@/lib/dates/calendarDate';
import { formatMonthName } from '@/lib/dates/formatDate';

import { CellGroup } from '../ui/CellGroup';
import { Column } from '../ui/Column';
import { ListCell } from '../ui/ListCell';
import { QueryView } from '../ui/QueryView';
import { SectionHeader } from '../ui/SectionHeader';
import { MonthSpendingCard } from './MonthSpendingCard';

export function MonthSpendingSection(): ReactElement {
  const month = getMonthOfDate(useToday());
  const query = useBudgetMonth(month);
  const openImport = useOpenImport();
  return (
    <Column gap="sm">
      <SectionHeader
        title={`${formatMonthName(month)} spending`}
        action={{
          label: query.data?.budgetCents === 0 ? 'Set a budget' : 'Budget',
          onPress: () => router.navigate('/budget'),
        }}
      />
      <QueryView query={query} skeletonHeight={100}>
        {(budget) =>
          budget.budgetCents > 0 || budget.cashFlow.spending.length > 0 ? (
            <MonthSpendingCard budget={budget} />
          ) : (
            <CellGroup>
              <ListCell
                icon="download-outline"
                title="Import a statement"
                subtitle="See where your money goes"
                accessoryIcon="chevron-forward"
                onPress={openImport}
              />
            </CellGroup>
          )
        }
      </QueryView>
    </Column>
  );
}
