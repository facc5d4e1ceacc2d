import type { ReactElement } from 'react';

import { useJobResults } from '@/hooks/retirement/useJobResults';
import { formatDollars } from '@/lib/money/formatMoney';
import { formatCount, formatPercent } from '@/lib/money/formatNumber';
import { formatMonthlyAmount } from '@/lib/retirement/planText';

import { BarChart } from '../../charts/BarChart';
import { AppText } from '../../ui/AppText';
import { CardHeader } from '../../ui/CardHeader';
import { Divider } from '../../ui/Divider';
import { PillButton } from '../../ui/PillButton';
import { Skeleton } from '../../ui/Skeleton';
import { StatGroup } from '../../ui/StatGroup';
import { Surface } from '../../ui/Surface';
import { ValueRow } from '../../ui/ValueRow';
import { AGE_AXIS } from '../chartPresets';
import { JobErrorBanner } from '../JobErrorBanner';
import type { AnalysisProps } from '../PlanRoute';

function TypicalSpendingChart({ savedPlan: { plan }, analysis }: AnalysisProps): ReactElement {
  const job = useJobResults('yearlyTable', [{ plan, input: analysis.pathIndexByPercentile.p50 }]);
  const rows = job.results[0]?.filter(({ age }) => age >= plan.retireAge);
  if (!rows) return job.hasError ? <JobErrorBanner status={job} /> : <Skeleton height={96} />;

  const cutYearCount = rows.filter(({ isSpendingCut }) => isSpendingCut).length;
  const takeaway = `In the one scenario shown, it applies in ${cutYearCount} of ${formatCount(rows.length, 'year')}. The figures below cover all 10,000.`;
  return (
    <>
      <BarChart
        height={96}
        accessibilityLabel={`Spending by age. ${takeaway}`}
        xValues={rows.map(({ age }) => age)}
        xAxis={AGE_AXIS}
        series={[
          {
            color: 'borderStrong',
            values: rows.map((row) => (row.isSpendingCut ? 0 : row.spending)),
          },
          {
            color: 'warningFill',
            values: rows.map((row) => (row.isSpendingCut ? row.spending : 0)),
          },
        ]}
      />
      <AppText>{takeaway}</AppText>
    </>
  );
}

/** Renders nothing when the floor never applies. */
export function FloorCard({
  savedPlan,
  analysis,
  onOpenDetails,
}: AnalysisProps & { onOpenDetails?: () => void }): ReactElement | null {
  const { floor, sustainableMonthlySpendWithoutFloor } = analysis;
  const { monthlySpend, floorMonthly } = savedPlan.plan;
  if (!floor) return null;

  return (
    <Surface>
      <CardHeader
        title="Spending Floor"
        caption={`${formatMonthlyAmount(floorMonthly)} in years when stocks fall`}
        trailing={
          onOpenDetails && (
            <PillButton
              label="More"
              accessibilityLabel="More on the Spending Floor"
              onPress={onOpenDetails}
            />
          )
        }
      />
      <TypicalSpendingChart savedPlan={savedPlan} analysis={analysis} />
      <Divider />
      <StatGroup
        stats={[
          { label: 'How often', value: `${formatPercent(floor.cutFrequency)} of years` },
          { label: 'How deep', value: formatPercent(-floor.cutDepth) },
          { label: 'Monthly cut', value: formatDollars(-floor.cutDepth * monthlySpend) },
        ]}
      />
      {onOpenDetails && sustainableMonthlySpendWithoutFloor !== undefined && (
        <ValueRow
          label="Sustainable with no cuts"
          value={formatMonthlyAmount(sustainableMonthlySpendWithoutFloor)}
        />
      )}
    </Surface>
  );
}
