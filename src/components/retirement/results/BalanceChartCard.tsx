import type { ReactElement } from 'react';

import { openPlanDetail } from '@/hooks/retirement/planRoutes';
import { formatDollars } from '@/lib/money/formatMoney';
import type { BalancePercentiles } from '@/lib/retirement/analysis/baseResults';
import type { SimulationPlan } from '@/lib/retirement/plan';
import { getCurrentAge } from '@/lib/retirement/planFigures';

import type { ChartGuide } from '../../charts/chartLayout';
import { ChartLegend } from '../../charts/ChartLegend';
import { LineChart } from '../../charts/LineChart';
import { AppText } from '../../ui/AppText';
import { CardHeader } from '../../ui/CardHeader';
import { PillButton } from '../../ui/PillButton';
import { Surface } from '../../ui/Surface';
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

export function BalanceChartCard({
  savedPlan: { record, plan },
  analysis,
}: AnalysisProps): ReactElement {
  const rows = analysis.balancePercentiles;
  const listValues = (key: keyof BalancePercentiles): number[] => rows.map((row) => row[key]);
  const medianEndBalance = rows[rows.length - 1].p50;
  const medianFailureAge = analysis.shortfall?.years.find(
    ({ fundedRate }) => fundedRate <= 0.5,
  )?.age;
  const takeaway = medianFailureAge
    ? `In half of the scenarios, savings run out by age ${medianFailureAge}.`
    : `The median scenario leaves ${formatDollars(medianEndBalance)} at age ${plan.endAge}.`;

  return (
    <Surface>
      <CardHeader
        title="Savings by age"
        caption="Balance in today’s dollars"
        trailing={
          <PillButton
            icon="list-outline"
            label="Table"
            onPress={() => openPlanDetail(record.id, 'years')}
          />
        }
      />
      <LineChart
        height={250}
        accessibilityLabel={`Savings by age. ${takeaway}`}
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
          rows: [
            { label: 'Top 10%', value: formatDollars(rows[index].p90) },
            { label: 'Median', value: formatDollars(rows[index].p50) },
            { label: 'Low 10%', value: formatDollars(rows[index].p10) },
          ],
        })}
      />
      <ChartLegend
        items={[
          { label: 'Median', color: 'info' },
          { label: 'Middle 50%', color: 'info', opacity: 0.5 },
          { label: 'Middle 80%', color: 'info', opacity: 0.25 },
        ]}
      />
      <AppText>{takeaway}</AppText>
    </Surface>
  );
}
