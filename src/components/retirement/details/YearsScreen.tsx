import { useState, type ReactElement } from 'react';

import { useJobResults } from '@/hooks/retirement/useJobResults';
import { formatDollars } from '@/lib/money/formatMoney';
import type { OutcomePercentile } from '@/lib/retirement/analysis/baseResults';
import type { YearRow } from '@/lib/retirement/analysis/yearlyTable';

import { CardHeader } from '../../ui/CardHeader';
import { listOptions } from '../../ui/listOptions';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Skeleton } from '../../ui/Skeleton';
import { Surface } from '../../ui/Surface';
import { JobErrorBanner } from '../JobErrorBanner';
import type { AnalysisProps, PlanScreenProps } from '../PlanRoute';
import { RothCard } from '../results/RothCard';
import { AnalysisDetailScreen } from './AnalysisDetailScreen';
import { YearCharts } from './YearCharts';
import { YearTable } from './YearTable';

const SCENARIO_LABELS: Record<OutcomePercentile, string> = {
  p10: 'Unlucky',
  p50: 'Typical',
  p90: 'Lucky',
};

const SCENARIO_RANKS: Record<OutcomePercentile, string> = {
  p10: 'At most 1 in 10 turns out worse',
  p50: 'It ranks right in the middle',
  p90: 'At most 1 in 10 turns out better',
};

function describeEnding({ isFunded, age, endBalance }: YearRow): string {
  return isFunded
    ? `Savings last, with ${formatDollars(endBalance)} left at ${age}.`
    : `Savings run out at age ${age}.`;
}

function ScenarioYears({ savedPlan, analysis }: AnalysisProps): ReactElement {
  const [percentile, setPercentile] = useState<OutcomePercentile>('p50');
  const job = useJobResults('yearlyTable', [
    { plan: savedPlan.plan, input: analysis.pathIndexByPercentile[percentile] },
  ]);
  const [rows] = job.results;

  return (
    <>
      <SegmentedControl
        label="Scenario"
        options={listOptions(SCENARIO_LABELS)}
        value={percentile}
        onChange={setPercentile}
      />
      <JobErrorBanner status={job} />
      {!rows && !job.hasError && <Skeleton height={320} />}
      {rows && (
        <>
          <Surface>
            <CardHeader
              title={describeEnding(rows[rows.length - 1])}
              caption={`One of the 10,000 scenarios. ${SCENARIO_RANKS[percentile]}.`}
            />
          </Surface>
          <YearCharts rows={rows} />
          <RothCard savedPlan={savedPlan} analysis={analysis} />
          <YearTable rows={rows} scenarioLabel={SCENARIO_LABELS[percentile]} />
        </>
      )}
    </>
  );
}

export function YearsScreen({ savedPlan }: PlanScreenProps): ReactElement {
  return (
    <AnalysisDetailScreen savedPlan={savedPlan} title="Year by year">
      {(analysis) => <ScenarioYears savedPlan={savedPlan} analysis={analysis} />}
    </AnalysisDetailScreen>
  );
}
