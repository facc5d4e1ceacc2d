import { range } from 'd3-array';
import type { ReactElement } from 'react';

import { useJobResults } from '@/hooks/retirement/useJobResults';
import { formatDollars } from '@/lib/money/formatMoney';
import type { HistoricalRun } from '@/lib/retirement/analysis/historicalReplay';
import { countWorkingYears } from '@/lib/retirement/engine/schedule';
import { getCurrentAge } from '@/lib/retirement/planFigures';
import { describeHistoryGap } from '@/lib/retirement/resultText';
import { formatSuccessRate } from '@/lib/retirement/successDisplay';

import { ChartLegend } from '../../charts/ChartLegend';
import { LineChart } from '../../charts/LineChart';
import { AppText } from '../../ui/AppText';
import { CardHeader } from '../../ui/CardHeader';
import { OverviewCard } from '../../ui/OverviewCard';
import { Skeleton } from '../../ui/Skeleton';
import { StrongText } from '../../ui/StrongText';
import { Surface } from '../../ui/Surface';
import { AGE_AXIS, buildDollarTooltip, DOLLAR_AXIS, SERIES_COLORS } from '../chartPresets';
import { JobErrorBanner } from '../JobErrorBanner';
import type { AnalysisProps } from '../PlanRoute';

function describeOutcome({ failureAge, endBalances }: HistoricalRun): string {
  return failureAge === null
    ? `${formatDollars(endBalances[endBalances.length - 1])} left`
    : `Runs out at ${failureAge}`;
}

export function HistoricalReplayCards({
  savedPlan: { plan },
  analysis,
}: AnalysisProps): ReactElement {
  const job = useJobResults('historicalReplay', [{ plan }]);
  const [history] = job.results;
  if (!history) return job.hasError ? <JobErrorBanner status={job} /> : <Skeleton height={320} />;

  const { namedRuns, startYears, failedStartYears } = history;
  const firstYearIndex = Math.max(0, countWorkingYears(plan) - 1);
  const ages = range(getCurrentAge(plan) + firstYearIndex, plan.endAge + 1);
  const series = namedRuns.map((run, index) => ({
    label: String(run.startYear),
    color: SERIES_COLORS[index],
    values: run.endBalances.slice(firstYearIndex),
    value: describeOutcome(run),
  }));

  return (
    <>
      <Surface>
        <CardHeader
          title="If you had retired in…"
          caption="Savings by age in today’s dollars, with the real markets that followed"
        />
        {ages.length > 1 && (
          <LineChart
            height={220}
            accessibilityLabel={series.map(({ label, value }) => `${label}: ${value}`).join('. ')}
            xValues={ages}
            xAxis={AGE_AXIS}
            yAxis={DOLLAR_AXIS}
            series={series}
            getTooltip={(index) => buildDollarTooltip(`Age ${ages[index]}`, series, index)}
          />
        )}
        <ChartLegend items={series} />
        <AppText variant="caption">
          {countWorkingYears(plan) > 0 ? 'Your working years and the years' : 'The years'} after{' '}
          {history.lastDataYear} use the plan’s own assumptions.
        </AppText>
      </Surface>
      <OverviewCard
        label="Historical success rate"
        value={formatSuccessRate(history.successRate)}
        caption={`Savings lasted for ${startYears.length - failedStartYears.length} of ${startYears.length} start years, ${startYears[0]} to ${startYears[startYears.length - 1]}`}
      >
        <AppText>
          The simulation gives <StrongText>{formatSuccessRate(analysis.successRate)}</StrongText>.{' '}
          {describeHistoryGap(
            history.successRate,
            analysis.successRate,
            plan.assumptions.stockMeanPct,
          )}
        </AppText>
        <AppText variant="caption">
          S&P 500, 10-year Treasury and inflation data: Aswath Damodaran, NYU Stern School of
          Business.
        </AppText>
      </OverviewCard>
    </>
  );
}
