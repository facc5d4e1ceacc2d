import { range } from 'd3-array';
import type { ReactElement } from 'react';

import { formatCompactDollars } from '@/lib/money/formatMoney';
import type { BaseResults } from '@/lib/retirement/analysis/baseResults';

import { ChartLegend } from '../../charts/ChartLegend';
import { LineChart } from '../../charts/LineChart';
import { CardHeader } from '../../ui/CardHeader';
import { Surface } from '../../ui/Surface';
import { buildDollarTooltip, DOLLAR_AXIS, SERIES_COLORS } from '../chartPresets';

interface MedianLinesCardProps {
  names: string[];
  startYear: number;
  baseResults: BaseResults[];
}

/** Plots calendar years, because the plans can belong to people of different ages. */
export function MedianLinesCard({
  names,
  startYear,
  baseResults,
}: MedianLinesCardProps): ReactElement {
  const series = baseResults.map(({ balancePercentiles }, index) => {
    const values = balancePercentiles.map(({ p50 }) => p50);
    return {
      label: names[index],
      color: SERIES_COLORS[index],
      values,
      value: `Peaks at ${formatCompactDollars(Math.max(...values))}`,
    };
  });
  const years = range(
    startYear,
    startYear + Math.max(...series.map(({ values }) => values.length)),
  );

  return (
    <Surface>
      <CardHeader title="Median savings by year" caption="Balance in today’s dollars" />
      <LineChart
        height={220}
        accessibilityLabel={`Median savings by year. ${series.map(({ label, value }) => `${label}: ${value}`).join('. ')}`}
        xValues={years}
        xAxis={{ formatValue: String }}
        yAxis={DOLLAR_AXIS}
        series={series}
        getTooltip={(index) => buildDollarTooltip(String(years[index]), series, index)}
      />
      <ChartLegend items={series} />
    </Surface>
  );
}
