import type { ReactElement } from 'react';

import { AppText } from '../../ui/AppText';
import type { PlanScreenProps } from '../PlanRoute';
import { FloorCard } from '../results/FloorCard';
import { SustainableSpendingCard } from '../results/SustainableSpendingCard';
import { WhatIfCard } from '../results/WhatIfCard';
import { AnalysisDetailScreen } from './AnalysisDetailScreen';
import { FloorEffectCard } from './FloorEffectCard';

export function SpendingScreen({ savedPlan }: PlanScreenProps): ReactElement {
  return (
    <AnalysisDetailScreen savedPlan={savedPlan} title="Sustainable Spending">
      {(analysis) => (
        <>
          <SustainableSpendingCard plan={savedPlan.plan} analysis={analysis} />
          <AppText variant="caption" align="center">
            The most you can spend each month, in today’s dollars, with savings lasting to age{' '}
            {savedPlan.plan.endAge} in 85 of 100 scenarios. Tax, health insurance and care are paid
            on top.
          </AppText>
          <WhatIfCard savedPlan={savedPlan} analysis={analysis} />
          <FloorEffectCard savedPlan={savedPlan} analysis={analysis} />
          <FloorCard savedPlan={savedPlan} analysis={analysis} />
        </>
      )}
    </AnalysisDetailScreen>
  );
}
