import type { ReactElement } from 'react';

import { formatDollars } from '@/lib/money/formatMoney';
import { formatCount } from '@/lib/money/formatNumber';
import type { SimulationPlan } from '@/lib/retirement/plan';
import { formatMonthlyAmount } from '@/lib/retirement/planText';

import { AppText } from '../../ui/AppText';
import { CardHeader } from '../../ui/CardHeader';
import { Divider } from '../../ui/Divider';
import { Surface } from '../../ui/Surface';
import { ValueRow } from '../../ui/ValueRow';
import type { AnalysisProps } from '../PlanRoute';

function describeFloorEffect({ floorMonthly }: SimulationPlan, gain: number): string {
  if (!floorMonthly)
    return 'This plan never cuts back. A Spending Floor would let you spend more in good years by spending less when stocks fall.';
  if (gain <= 0)
    return 'Sustainable Spending is at or below your floor, so it doesn’t rely on any cuts.';
  return `${formatDollars(gain)} a month of your Sustainable Spending depends on really dropping to ${formatDollars(floorMonthly)} whenever stocks fall.`;
}

/** Shows how much of Sustainable Spending rests on the cuts of the Spending Floor. */
export function FloorEffectCard({ savedPlan: { plan }, analysis }: AnalysisProps): ReactElement {
  const {
    floor,
    sustainableMonthlySpend = null,
    sustainableMonthlySpendWithoutFloor = null,
  } = analysis;
  return (
    <Surface>
      <CardHeader title="With and without cuts" />
      <AppText>
        {describeFloorEffect(
          plan,
          (sustainableMonthlySpend ?? 0) - (sustainableMonthlySpendWithoutFloor ?? 0),
        )}
      </AppText>
      {Boolean(plan.floorMonthly) && (
        <>
          <ValueRow
            label="Sustainable with cuts"
            value={formatMonthlyAmount(sustainableMonthlySpend)}
          />
          <ValueRow
            label="Sustainable with no cuts"
            value={formatMonthlyAmount(sustainableMonthlySpendWithoutFloor)}
          />
        </>
      )}
      {floor && (
        <>
          <Divider />
          <AppText variant="overline">{`At your planned ${formatDollars(plan.monthlySpend)} a month`}</AppText>
          <ValueRow
            label="Average actually spent"
            value={formatMonthlyAmount(floor.averageMonthlySpend)}
          />
          <ValueRow
            label="Longest run of cuts, typically"
            value={formatCount(floor.longestCutRun.p50, 'year')}
          />
          <ValueRow
            label="In 1 scenario of 10, at least"
            value={formatCount(floor.longestCutRun.p90, 'year')}
          />
        </>
      )}
    </Surface>
  );
}
