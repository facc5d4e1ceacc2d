import { sum } from 'd3-array';
import type { ReactElement } from 'react';

import { formatDollars } from '@/lib/money/formatMoney';
import type { YearRow } from '@/lib/retirement/analysis/yearlyTable';

import { BarChart } from '../../charts/BarChart';
import { ChartLegend } from '../../charts/ChartLegend';
import { CardHeader } from '../../ui/CardHeader';
import { Surface } from '../../ui/Surface';
import { AGE_AXIS, buildDollarTooltip, DOLLAR_AXIS, SERIES_COLORS } from '../chartPresets';

interface YearMeasure {
  label: string;
  getAmount: (row: YearRow) => number;
}

const INCOME_SOURCES: YearMeasure[] = [
  { label: 'Social Security', getAmount: (row) => row.socialSecurity },
  { label: 'Taxable savings', getAmount: (row) => row.taxableWithdrawal },
  { label: 'Traditional savings', getAmount: (row) => row.traditionalWithdrawal + row.rmd },
  { label: 'Roth savings', getAmount: (row) => row.rothWithdrawal },
  { label: 'Pensions and other income', getAmount: (row) => row.otherIncome },
];

const TAX_KINDS: YearMeasure[] = [
  { label: 'Income tax', getAmount: (row) => row.tax },
  { label: 'Medicare surcharge', getAmount: (row) => row.irmaa },
  { label: 'Early withdrawal penalty', getAmount: (row) => row.penalty },
];

interface StackedYearsCardProps {
  title: string;
  emptyMessage: string;
  measures: YearMeasure[];
  rows: YearRow[];
}

function StackedYearsCard({
  title,
  emptyMessage,
  measures,
  rows,
}: StackedYearsCardProps): ReactElement {
  const firstIndex = rows.findIndex((row) => measures.some(({ getAmount }) => getAmount(row) > 0));
  if (firstIndex === -1)
    return (
      <Surface>
        <CardHeader title={title} caption={emptyMessage} />
      </Surface>
    );

  const shownRows = rows.slice(firstIndex);
  const series = measures
    .map(({ label, getAmount }, index) => ({
      label,
      color: SERIES_COLORS[index],
      values: shownRows.map(getAmount),
    }))
    .filter(({ values }) => sum(values) > 0);
  const totals = series.map(({ label, color, values }) => ({
    label,
    color,
    value: formatDollars(sum(values)),
  }));

  return (
    <Surface>
      <CardHeader title={title} caption="Today’s dollars by age, with lifetime totals" />
      <BarChart
        accessibilityLabel={`${title}. ${totals.map(({ label, value }) => `${label} ${value}`).join(', ')}`}
        xValues={shownRows.map(({ age }) => age)}
        xAxis={AGE_AXIS}
        yAxis={DOLLAR_AXIS}
        series={series}
        getTooltip={(index) => buildDollarTooltip(`Age ${shownRows[index].age}`, series, index)}
      />
      <ChartLegend items={totals} />
    </Surface>
  );
}

export function YearCharts({ rows }: { rows: YearRow[] }): ReactElement {
  return (
    <>
      <StackedYearsCard
        title="Where the money comes from"
        emptyMessage="No income or withdrawals in this scenario."
        measures={INCOME_SOURCES}
        rows={rows}
      />
      <StackedYearsCard
        title="Tax each year"
        emptyMessage="No tax on benefits or withdrawals in this scenario."
        measures={TAX_KINDS}
        rows={rows}
      />
    </>
  );
}
