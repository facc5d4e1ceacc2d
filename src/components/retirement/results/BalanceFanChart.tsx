import type { ReactElement } from 'react';

import type { ChartGuide } from '@/components/charts/chartLayout';
import { ChartLegend } from '@/components/charts/ChartLegend';
import { LineChart } from '@/components/charts/LineChart';
import { StatGroup, type Stat } from '@/components/ui/StatGroup';
import { formatDollars } from '@/lib/money/formatMoney';
import type { BalancePercentiles } from '@/lib/retirement/analysis/baseResults';
import type { SimulationPlan } from '@/lib/retirement/plan';
import { getCurrentAge } from '@/lib/retirement/planFigures';
import { describeMedianOutcome } from '@/lib/retirement/resultText';

import { AGE_AXIS, DOLLAR_AXIS } from '../chartPresets';
import type { AnalysisProps } from '../PlanRoute';

function listEventGuides(plan: SimulationPlan): ChartGuide[] {
  const guides = [{ value: plan.retireAge, label: `Retire ${plan.retireAge}` }];
  if (plan.ssMonthlyAtFRA > 0)
    guides.push({ value: plan.ssClaimAge, label: `Social Security ${plan.ssClaimAge}` });
  return guides
    .filter(({ value }) => value > getCurrentAge(plan) && value <= plan.endAge)
    .sort((left, right) => left.value - right.value);
}

function listPercentiles({ p10, p50, p90 }: BalancePercentiles): Stat[] {
  return [
    { label: 'Top 10%', value: formatDollars(p90) },
    { label: 'Median', value: formatDollars(p50) },
    { label: 'Low 10%', value: formatDollars(p10) },
  ];
}

/** A plan of one year has no line to draw, so it shows the figures instead. */
export function BalanceFanChart({ savedPlan: { plan }, analysis }: AnalysisProps): ReactElement {
  const rows = analysis.balancePercentiles;
  if (rows.length === 1) return <StatGroup stats={listPercentiles(rows[0])} />;

  const listValues = (key: keyof BalancePercentiles): number[] => rows.map((row) => row[key]);
  return (
    <>
      <LineChart
        height={250}
        accessibilityLabel={`Savings by age. ${describeMedianOutcome(analysis)}`}
        xValues={listValues('age')}
        xAxis={AGE_AXIS}
        yAxis={DOLLAR_AXIS}
        xGuides={listEventGuides(plan)}
        series={[{ color: 'info', values: listValues('p50') }]}
        bands={[
          {
            color: 'info',
            opacity: 0.14,
            lowerValues: listValues('p10'),
            upperValues: listValues('p90'),
          },
          {
            color: 'info',
            opacity: 0.3,
            lowerValues: listValues('p25'),
            upperValues: listValues('p75'),
          },
        ]}
        getTooltip={(index) => ({
          title: `Age ${rows[index].age}`,
          rows: listPercentiles(rows[index]),
        })}
      />
      <ChartLegend
        items={[
          { label: 'Median', color: 'info' },
          { label: 'Middle 50%', color: 'info', opacity: 0.5 },
          { label: 'Middle 80%', color: 'info', opacity: 0.25 },
        ]}
      />
    </>
  );
}
