import type { ReactElement } from 'react';

import type { PlanInputs } from '@/lib/retirement/plan';
import { MEDICARE_AGE } from '@/lib/tax/medicare';

import { AppText } from '../ui/AppText';

/** Names the ACA subsidy, which the model omits, when a conversion comes before Medicare. */
export function AcaNotice({ plan }: { plan: PlanInputs }): ReactElement | null {
  if (!plan.rothConversions.some(({ year }) => year - plan.birthYear < MEDICARE_AGE)) return null;
  return (
    <AppText variant="caption">
      Converting before 65 raises your income, which can reduce an ACA health insurance subsidy. The
      plan doesn’t count that.
    </AppText>
  );
}
