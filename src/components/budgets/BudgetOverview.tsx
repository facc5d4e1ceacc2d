import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BudgetMonth } from '@/data/budgets/budgetQueries';
import { useToday } from '@/hooks/app/useToday';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { openTotalTransactions } from '@/hooks/spending/openTotalTransactions';
import { calculateUsedFraction, getProgressStatus } from '@/lib/budgets/budgetProgress';
import {
  calculateDailyAllowance,
  calculateMonthPace,
  type MonthPace,
} from '@/lib/budgets/monthPace';
import { formatMonth, formatMonthName, formatShortMonthName } from '@/lib/dates/formatDate';
import { formatRoundedCents } from '@/lib/money/formatMoney';
import { formatCount, formatPercent } from '@/lib/money/formatNumber';
import { sumCents } from '@/lib/spending/cashFlow';
import { buildSingleMonthRange } from '@/lib/spending/monthRange';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { MonthPicker, type MonthSelection } from '../ui/MonthPicker';
import { OverviewCard } from '../ui/OverviewCard';
import { ProgressRing } from '../ui/ProgressRing';
import { Row } from '../ui/Row';
import type { Stat } from '../ui/StatGroup';
import { getProgressColor } from './progressColors';

/** Extends the month label's touch target to 44 points without moving the figure. */
const LABEL_PADDING = 14;
/** The largest percentage that fits in the ring. */
const MAXIMUM_RING_FRACTION = 9.99;

interface BudgetOverviewProps {
  budget: BudgetMonth;
  selection: MonthSelection;
}

function formatRemainingDays({ remainingDayCount }: MonthPace): string {
  return remainingDayCount === 0 ? 'Last day' : `${formatCount(remainingDayCount, 'day')} to go`;
}

function listStats(budget: BudgetMonth, pace: MonthPace | null, currency: string): Stat[] {
  const { budgetCents, spentCents } = budget;
  const range = buildSingleMonthRange(budget.month);
  const formatAmount = (cents: number): string => formatRoundedCents(cents, { currency });
  return [
    { label: 'Budget', value: formatAmount(budgetCents) },
    {
      label: 'Spent',
      value: formatAmount(spentCents),
      onPress: () => openTotalTransactions('spending', range),
    },
    pace
      ? {
          label: 'Left per day',
          value: formatAmount(calculateDailyAllowance(budgetCents - spentCents, pace)),
        }
      : {
          label: 'Income',
          value: formatAmount(sumCents(budget.cashFlow.income)),
          onPress: () => openTotalTransactions('income', range),
        },
  ];
}

export function BudgetOverview({ budget, selection }: BudgetOverviewProps): ReactElement {
  const currency = useHomeCurrency();
  const pace = calculateMonthPace(budget.month, useToday());
  const status = getProgressStatus(budget);
  const usedFraction = calculateUsedFraction(budget);
  const underBudgetText = pace ? 'Left to spend' : 'Under budget';
  const monthText = pace ? formatMonthName(budget.month) : formatShortMonthName(budget.month);

  return (
    <OverviewCard
      label={
        <View style={styles.picker}>
          <MonthPicker {...selection}>
            <Row gap="xs" style={styles.label}>
              <AppText variant="caption">
                {status === 'over' ? 'Over budget' : underBudgetText} in {monthText}
              </AppText>
              <Icon name="chevron-down" size={14} />
            </Row>
          </MonthPicker>
        </View>
      }
      value={formatRoundedCents(Math.abs(budget.budgetCents - budget.spentCents), { currency })}
      valueColor={status === 'over' ? 'negative' : undefined}
      caption={pace ? formatRemainingDays(pace) : formatMonth(budget.month)}
      trailing={
        <ProgressRing
          size="medium"
          fraction={usedFraction}
          color={getProgressColor(status, 'positiveFill')}
          label={formatPercent(Math.min(usedFraction, MAXIMUM_RING_FRACTION))}
          caption={usedFraction > MAXIMUM_RING_FRACTION ? 'or more' : 'used'}
        />
      }
      stats={listStats(budget, pace, currency)}
    />
  );
}

const styles = StyleSheet.create({
  picker: { flexShrink: 1, zIndex: 1, marginVertical: -LABEL_PADDING },
  label: { paddingVertical: LABEL_PADDING },
});
