import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useOpenPlanEditor } from '@/hooks/retirement/planRoutes';
import { hasSocialSecurity } from '@/lib/retirement/planFigures';

import type { PlanScreenProps } from './PlanRoute';

export function MissingBenefitNotice({
  savedPlan: { record },
}: PlanScreenProps): ReactElement | null {
  const openEditor = useOpenPlanEditor();
  if (hasSocialSecurity(record)) return null;
  return (
    <Banner
      tone="info"
      message="This plan counts no Social Security. If you’ll receive it, the plan is stronger than it looks."
      action={{ label: 'Add your benefit', onPress: () => openEditor(record.id, 'ssMonthlyAtFRA') }}
    />
  );
}
