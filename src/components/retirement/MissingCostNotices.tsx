import type { ReactElement } from 'react';

import { needsPreMedicareCost } from '@/hooks/retirement/planDraft';
import type { SimulationPlan } from '@/lib/retirement/plan';
import { hasTaxWhileWorking } from '@/lib/retirement/planFigures';

import { Banner } from '../ui/Banner';

/** Asks for the inputs that apply to `plan` and whose absence makes it look better. */
export function MissingCostNotices({ plan }: { plan: SimulationPlan }): ReactElement {
  return (
    <>
      {plan.annualWages === 0 && hasTaxWhileWorking(plan) && (
        <Banner
          tone="warning"
          message="Some income or withdrawals come while you’re still working. Add your pay under Taxes and fees so they’re taxed in the right bracket."
        />
      )}
      {plan.preMedicareHealthAnnual === 0 && needsPreMedicareCost(plan, plan.startYear) && (
        <Banner
          tone="neutral"
          message="This plan has no health insurance cost for the retired years before 65."
        />
      )}
    </>
  );
}
