import type { ReactElement } from 'react';

import type { ColorToken } from '@/constants/colors';
import type { BudgetMonth } from '@/data/budgets/budgetQueries';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { openTotalTransactions } from '@/hooks/spending/openTotalTransactions';
import {
  formatRemainder,
  getProgressStatus,
  type ProgressStatus,
} from '@/lib/budgets/budgetProgress';
import { formatRoundedCents } from '@/lib/money/formatMoney';
import { sumCents } from '@/lib/spending/cashFlow';
import { buildSingleMonthRange } from '@/lib/spending/monthRange';

import { SpentOfBudget } from '../budgets/SpentOfBudget';
import { ChartLegend } from '../charts/ChartLegend';
import { StackedBar } from '../charts/StackedBar';
import { listGroupSeries } from '../spending/listGroupSeries';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { Surface } from '../ui/Surface';

const REMAINDER_COLORS: Record<ProgressStatus, ColorToken> = {
  within: 'positive',
  near: 'warning',
  over: 'negative',
};

/** A month's spending by group against its budget. It opens the month's transactions. */
export function MonthSpendingCard({ budget }: { budget: BudgetMonth }): ReactElement {
  const { month, budgetCents, spentCents, cashFlow } = budget;
  const currency = useHomeCurrency();
  const series = listGroupSeries(cashFlow.spending);
  const segments = series.map(({ label, color, totals }) => ({
    label,
    color,
    value: sumCents(totals),
  }));

  return (
    <Surface onPress={() => openTotalTransactions('spending', buildSingleMonthRange(month))}>
      <Row wraps align="baseline" justify="space-between">
        <SpentOfBudget progress={budget} variant="amountMedium" />
        {budgetCents > 0 && (
          <AppText variant="amountSmall" color={REMAINDER_COLORS[getProgressStatus(budget)]}>
            {formatRemainder(budget, currency)}
          </AppText>
        )}
      </Row>
      <StackedBar
        segments={[...segments, { value: budgetCents - spentCents, color: 'border' }]}
        accessibilityLabel={segments
          .map(({ label, value }) => `${label} ${formatRoundedCents(value, { currency })}`)
          .join(', ')}
      />
      {series.length > 0 && <ChartLegend items={series} />}
    </Surface>
  );
}
