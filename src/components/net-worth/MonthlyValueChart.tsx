import { range } from 'd3-array';
import type { ReactElement } from 'react';

import type { ColorToken } from '@/constants/colors';
import { formatMonth, formatShortMonth, formatShortMonthName } from '@/lib/dates/formatDate';
import { formatCents, formatCompactCents, formatRoundedCents } from '@/lib/money/formatMoney';
import type { MonthlyValue } from '@/lib/net-worth/accountHistory';

import { ChartDot } from '../charts/ChartDot';
import type { TooltipContent } from '../charts/ChartTooltip';
import { LineChart } from '../charts/LineChart';

export interface MonthlyValueChartProps {
  label: string;
  /** Consecutive months, of which the last is the current one. */
  values: MonthlyValue[];
  currency: string;
  color: ColorToken;
  height?: number;
  getDetailRows?: (index: number) => TooltipContent['rows'];
}

/** Returns evenly spaced month indexes that end at `lastIndex`, whole years apart when long. */
function listTickIndexes(lastIndex: number): number[] {
  const step = lastIndex < 24 ? Math.ceil(lastIndex / 4) : 12 * Math.ceil(lastIndex / 48);
  return range(lastIndex % step, lastIndex + 1, step);
}

/** A scrubbable line of at least 2 monthly values. */
export function MonthlyValueChart(props: MonthlyValueChartProps): ReactElement {
  const { label, values, currency, color, height = 160, getDetailRows } = props;
  const lastIndex = values.length - 1;
  const amounts = values.map(({ valueCents }) => valueCents);
  const formatTick = lastIndex <= 12 ? formatShortMonthName : formatShortMonth;
  const startText = `${formatRoundedCents(amounts[0], { currency })} in ${formatMonth(values[0].month)}`;
  const endText = `${formatRoundedCents(amounts[lastIndex], { currency })} today`;

  return (
    <LineChart
      accessibilityLabel={`${label} by month, from ${startText} to ${endText}`}
      height={height}
      includesZero={false}
      xValues={range(values.length)}
      series={[{ values: amounts, color, hasFill: true }]}
      xAxis={{
        ticks: listTickIndexes(lastIndex),
        formatValue: (index) => formatTick(values[index].month),
      }}
      yAxis={{ formatValue: (cents) => formatCompactCents(cents, { currency }) }}
      getTooltip={(index) => ({
        title: index === lastIndex ? 'Today' : `End of ${formatMonth(values[index].month)}`,
        rows: [
          { label, value: formatCents(amounts[index], { currency }) },
          ...(getDetailRows?.(index) ?? []),
        ],
      })}
      renderOverlay={({ xScale, yScale }) => (
        <ChartDot x={xScale(lastIndex)} y={yScale(amounts[lastIndex])} color={color} />
      )}
    />
  );
}
