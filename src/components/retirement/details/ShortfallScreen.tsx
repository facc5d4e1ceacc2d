import type { ReactElement } from 'react';

import { formatDollars } from '@/lib/money/formatMoney';
import type { ShortfallResults } from '@/lib/retirement/analysis/shortfall';
import type { SimulationPlan } from '@/lib/retirement/plan';
import { formatMonthlyAmount } from '@/lib/retirement/planText';
import { describeFallbackIncome, describeSuccess } from '@/lib/retirement/resultText';
import { formatSuccessRate } from '@/lib/retirement/successDisplay';

import { LineChart } from '../../charts/LineChart';
import { AppText } from '../../ui/AppText';
import { CardHeader } from '../../ui/CardHeader';
import { EmptyState } from '../../ui/EmptyState';
import { OverviewCard } from '../../ui/OverviewCard';
import { Surface } from '../../ui/Surface';
import { AGE_AXIS, RATE_AXIS } from '../chartPresets';
import type { PlanScreenProps } from '../PlanRoute';
import { AnalysisDetailScreen } from './AnalysisDetailScreen';

function ShortfallCards({
  plan,
  shortfall,
}: {
  plan: SimulationPlan;
  shortfall: ShortfallResults;
}): ReactElement {
  const { years, medianFailureAge } = shortfall;
  const lastYear = years[years.length - 1];
  const { monthlyIncome } = years[medianFailureAge - years[0].age];
  const fundedRates = years.map(({ fundedRate }) => fundedRate);
  const takeaway = `${formatSuccessRate(lastYear.fundedRate)} of scenarios are still funded at ${lastYear.age}. Those that run out typically do at ${medianFailureAge}.`;

  return (
    <>
      <OverviewCard
        label={`Income that continues at age ${medianFailureAge}`}
        value={formatDollars(monthlyIncome)}
        valueSuffix="/mo"
        caption="In today’s dollars, before tax"
        stats={[
          { label: 'Planned spending', value: formatMonthlyAmount(plan.monthlySpend) },
          {
            label: `Income at ${lastYear.age}`,
            value: formatMonthlyAmount(lastYear.monthlyIncome),
          },
        ]}
      >
        <AppText>{describeFallbackIncome(shortfall)}</AppText>
      </OverviewCard>
      <Surface>
        <CardHeader
          title="Still funded, by age"
          caption="Share of scenarios that have covered every year so far"
        />
        <LineChart
          height={220}
          accessibilityLabel={takeaway}
          xValues={years.map(({ age }) => age)}
          yDomain={[Math.min(0.5, lastYear.fundedRate), 1]}
          xAxis={AGE_AXIS}
          yAxis={RATE_AXIS}
          series={[{ color: 'info', values: fundedRates, hasFill: true }]}
          getTooltip={(index) => ({
            title: `Age ${years[index].age}`,
            rows: [{ label: 'Still funded', value: formatSuccessRate(fundedRates[index]) }],
          })}
        />
        <AppText>{takeaway}</AppText>
      </Surface>
    </>
  );
}

export function ShortfallScreen({ savedPlan }: PlanScreenProps): ReactElement {
  const { plan } = savedPlan;
  return (
    <AnalysisDetailScreen savedPlan={savedPlan} title="If savings run out">
      {({ shortfall }) =>
        shortfall ? (
          <ShortfallCards plan={plan} shortfall={shortfall} />
        ) : (
          <EmptyState
            icon="checkmark-circle-outline"
            title="They never do"
            message={describeSuccess(1, plan.endAge)}
          />
        )
      }
    </AnalysisDetailScreen>
  );
}
