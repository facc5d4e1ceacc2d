import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { BudgetMonth } from '@/data/budgets/budgetQueries';
import { useToday } from '@/hooks/app/useToday';
import { calculateMonthPace } from '@/lib/budgets/monthPace';
import { formatPercent } from '@/lib/money/formatNumber';

import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { SectionHeader } from '../ui/SectionHeader';
import { Surface } from '../ui/Surface';
import { GroupProgressRow } from './GroupProgressRow';

interface SpendingVsBudgetProps {
  budget: BudgetMonth;
  onEdit: () => void;
}

export function SpendingVsBudget({ budget, onEdit }: SpendingVsBudgetProps): ReactElement {
  const { month, groups } = budget;
  const pace = calculateMonthPace(month, useToday());
  return (
    <Column gap="sm">
      <SectionHeader title="Spending vs Budget" action={{ label: 'Edit', onPress: onEdit }} />
      <Surface style={styles.card}>
        {groups.map((progress) => (
          <GroupProgressRow
            key={progress.group}
            month={month}
            progress={progress}
            // Fixed costs are paid on their due dates, so they have no even pace.
            paceFraction={progress.group === 'fixed' ? undefined : pace?.elapsedFraction}
          />
        ))}
        {pace && groups.some(({ group }) => group !== 'fixed') && (
          <AppText variant="caption" style={styles.caption}>
            The tick is today, {formatPercent(pace.elapsedFraction)} through the month.
          </AppText>
        )}
      </Surface>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, gap: SPACING.xs },
  caption: { marginTop: SPACING.sm },
});
