import { maxIndex, range as listIndexes, sum } from 'd3-array';
import type { ReactElement } from 'react';

import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { listMonths } from '@/lib/dates/calendarDate';
import { formatMonth, formatShortMonthName } from '@/lib/dates/formatDate';
import { formatCents, formatCompactCents, formatRoundedCents } from '@/lib/money/formatMoney';
import { sumMonthCents } from '@/lib/spending/cashFlow';
import { formatMonthRange, type MonthRange } from '@/lib/spending/monthRange';

import { BarChart } from '../charts/BarChart';
import { ChartLegend } from '../charts/ChartLegend';
import type { SpendingSeries } from '../spending/listGroupSeries';
import { AppText } from '../ui/AppText';
import { CardHeader } from '../ui/CardHeader';
import { Surface } from '../ui/Surface';

interface MonthlySpendingCardProps {
  range: MonthRange;
  series: SpendingSeries[];
  /** Drawn as a guide when a month reaches it. */
  budgetCents?: number;
}

/** One bar per month of `range`, with `series` stacked. */
export function MonthlySpendingCard({
  range,
  series,
  budgetCents = Infinity,
}: MonthlySpendingCardProps): ReactElement {
  const currency = useHomeCurrency();
  const months = listMonths(range.firstMonth, range.lastMonth);
  const layers = series.map(({ label, color, totals }) => ({
    label,
    color,
    values: months.map((month) => sumMonthCents(totals, month)),
  }));
  const monthlyCents = months.map((_, index) => sum(layers, ({ values }) => values[index]));
  const peakIndex = maxIndex(monthlyCents);
  const peakCents = monthlyCents[peakIndex];
  const takeaway = `You spent the most in ${formatMonth(months[peakIndex])}: ${formatRoundedCents(peakCents, { currency })}.`;

  return (
    <Surface>
      <CardHeader
        title="Spending by month"
        caption={`${formatMonthRange(range)}, in ${currency}`}
      />
      <BarChart
        accessibilityLabel={`Spending by month. ${takeaway}`}
        xValues={listIndexes(months.length)}
        series={layers}
        xAxis={{
          ticks: listIndexes(months.length),
          formatValue: (index) => formatShortMonthName(months[index]),
        }}
        yAxis={{ formatValue: (cents) => formatCompactCents(cents, { currency }) }}
        yGuides={
          budgetCents <= peakCents ? [{ value: budgetCents, label: '', color: 'textPrimary' }] : []
        }
        getTooltip={(index) => ({
          title: formatMonth(months[index]),
          rows: layers.map(({ label, values }) => ({
            label,
            value: formatCents(values[index], { currency }),
          })),
        })}
      />
      {layers.length > 1 && <ChartLegend items={layers} />}
      <AppText>
        {takeaway}
        {budgetCents <= peakCents && ' The dashed line is your budget.'}
      </AppText>
    </Surface>
  );
}
