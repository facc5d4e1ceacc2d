import { range } from 'd3-array';
import type { ReactElement } from 'react';

import type { ColorToken } from '@/constants/colors';
import { getYearOfDate } from '@/lib/dates/calendarDate';
import { formatMonth, formatShortMonth, formatShortMonthName } from '@/lib/dates/formatDate';
import { formatCents, formatCompactCents, formatRoundedCents } from '@/lib/money/formatMoney';
import type { MonthlyValue } from '@/lib/net-worth/accountHistory';

import { ChartDot } from '../charts/ChartDot';
import type { ChartAxis } from '../charts/chartLayout';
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

/** Labels each January of a long range with its year, and otherwise evenly spaced months. */
function buildMonthAxis(values: MonthlyValue[]): ChartAxis {
  const lastIndex = values.length - 1;
  if (lastIndex >= 24) {
    return {
      ticks: range(values.length).filter((index) => values[index].month.endsWith('-01')),
      formatValue: (index) => String(getYearOfDate(values[index].month)),
    };
  }
  const step = Math.ceil(lastIndex / 4);
  const formatTick = lastIndex <= 12 ? formatShortMonthName : formatShortMonth;
  return {
    ticks: range(lastIndex % step, values.length, step),
    formatValue: (index) => formatTick(values[index].month),
  };
}

/** A scrubbable line of at least 2 monthly values. */
export function MonthlyValueChart(props: MonthlyValueChartProps): ReactElement {
  const { label, values, currency, color, height = 160, getDetailRows } = props;
  const lastIndex = values.length - 1;
  const amounts = values.map(({ valueCents }) => valueCents);
  const startText = `${formatRoundedCents(amounts[0], { currency })} in ${formatMonth(values[0].month)}`;
  const endText = `${formatRoundedCents(amounts[lastIndex], { currency })} today`;

  return (
    <LineChart
      accessibilityLabel={`${label} by month, from ${startText} to ${endText}`}
      height={height}
      includesZero={false}
      xValues={range(values.length)}
      series={[{ values: amounts, color, hasFill: true }]}
      xAxis={buildMonthAxis(values)}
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
