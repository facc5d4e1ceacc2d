import type { ReactElement } from 'react';

import { formatDollars } from '@/lib/money/formatMoney';
import { formatCount } from '@/lib/money/formatNumber';
import { formatMonthlyAmount } from '@/lib/retirement/planText';
import { describeFloorEffect } from '@/lib/retirement/resultText';

import { AppText } from '../../ui/AppText';
import { CardHeader } from '../../ui/CardHeader';
import { Divider } from '../../ui/Divider';
import { Surface } from '../../ui/Surface';
import { ValueRow } from '../../ui/ValueRow';
import type { AnalysisProps } from '../PlanRoute';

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
          plan.floorMonthly,
          sustainableMonthlySpend,
          sustainableMonthlySpendWithoutFloor,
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
          <ValueRow label="Longest run, worst tenth" value={`${floor.longestCutRun.p90}+ years`} />
        </>
      )}
    </Surface>
  );
}
