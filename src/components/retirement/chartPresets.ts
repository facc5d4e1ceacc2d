import type { ColorToken } from '@/constants/colors';
import { formatCompactDollars, formatDollars } from '@/lib/money/formatMoney';
import { formatPercent } from '@/lib/money/formatNumber';

import type { ChartAxis } from '../charts/chartLayout';
import type { ChartSeries } from '../charts/ChartScrubber';
import type { TooltipContent } from '../charts/ChartTooltip';

export const AGE_AXIS: ChartAxis = { formatValue: String };

export const DOLLAR_AXIS: ChartAxis = { formatValue: (amount) => formatCompactDollars(amount) };

export const RATE_AXIS: ChartAxis = { formatValue: (rate) => formatPercent(rate) };

/** Colors of the lines of a chart, in order. */
export const SERIES_COLORS: ColorToken[] = ['series1', 'series2', 'series3', 'series4', 'series5'];

interface LabelledSeries extends ChartSeries {
  label: string;
}

/** Lists the dollar value at `index` of each series that has one. */
export function buildDollarTooltip(
  title: string,
  series: LabelledSeries[],
  index: number,
): TooltipContent {
  const rows = series
    .filter(({ values }) => index in values)
    .map(({ label, values }) => ({ label, value: formatDollars(values[index]) }));
  return { title, rows };
}
