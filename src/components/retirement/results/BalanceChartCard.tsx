import type { ReactElement } from 'react';

import { openPlanDetail } from '@/hooks/retirement/planRoutes';
import { describeMedianOutcome } from '@/lib/retirement/resultText';

import { AppText } from '../../ui/AppText';
import { CardHeader } from '../../ui/CardHeader';
import { PillButton } from '../../ui/PillButton';
import { Surface } from '../../ui/Surface';
import type { AnalysisProps } from '../PlanRoute';
import { BalanceFanChart } from './BalanceFanChart';

export function BalanceChartCard({ savedPlan, analysis }: AnalysisProps): ReactElement {
  return (
    <Surface>
      <CardHeader
        title="Savings by age"
        caption="Balance in today’s dollars"
        trailing={
          <PillButton
            icon="list-outline"
            label="Table"
            onPress={() => openPlanDetail(savedPlan.record.id, 'years')}
          />
        }
      />
      <BalanceFanChart savedPlan={savedPlan} analysis={analysis} />
      <AppText>{describeMedianOutcome(analysis)}</AppText>
    </Surface>
  );
}
