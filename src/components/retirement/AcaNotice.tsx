import type { ReactElement } from 'react';

import type { SimulationPlan } from '@/lib/retirement/plan';
import { hasConversionBeforeMedicare } from '@/lib/retirement/planFigures';

import { AppText } from '../ui/AppText';

/** Names the ACA subsidy, which the model omits, when a conversion comes before Medicare. */
export function AcaNotice({ plan }: { plan: SimulationPlan }): ReactElement | null {
  if (!hasConversionBeforeMedicare(plan)) return null;
  return (
    <AppText variant="caption">
      Converting raises your income, which can reduce an ACA health insurance subsidy for anyone
      under 65. The plan doesn’t count that.
    </AppText>
  );
}
