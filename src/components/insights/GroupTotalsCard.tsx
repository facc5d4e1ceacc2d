import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MINIMUM_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { openTotalTransactions } from '@/hooks/spending/openTotalTransactions';
import type { Report } from '@/lib/insights/report';
import { formatCents } from '@/lib/money/formatMoney';
import { sumByCategory, sumCents } from '@/lib/spending/cashFlow';

import { ChartLegend } from '../charts/ChartLegend';
import { StackedBar } from '../charts/StackedBar';
import { listGroupSeries } from '../spending/listGroupSeries';
import { CardHeader } from '../ui/CardHeader';
import { Surface } from '../ui/Surface';
import { Touchable } from '../ui/Touchable';

export function GroupTotalsCard({ report }: { report: Report }): ReactElement {
  const currency = useHomeCurrency();
  const segments = listGroupSeries(report.cashFlow.spending).map(({ label, color, totals }) => ({
    label,
    color,
    value: sumCents(totals),
    categoryIds: sumByCategory(totals).map(({ category }) => category.id),
  }));

  return (
    <Surface>
      <CardHeader title="Spending by group" />
      <StackedBar
        segments={segments}
        accessibilityLabel={`Spending of ${formatCents(report.spendingCents, { currency })} by group`}
      />
      <View style={styles.rows}>
        {segments.map(({ label, color, value, categoryIds }) => (
          <Touchable
            key={label}
            onPress={() => openTotalTransactions('spending', report.range, { categoryIds })}
            style={styles.row}
          >
            <ChartLegend items={[{ label, color, value: formatCents(value, { currency }) }]} />
          </Touchable>
        ))}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -SPACING.sm },
  row: { minHeight: MINIMUM_TOUCH_SIZE, justifyContent: 'center' },
});
