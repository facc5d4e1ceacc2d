import type { ReactElement } from 'react';

import { YearsScreen } from '@/components/retirement/details/YearsScreen';
import { PlanRoute } from '@/components/retirement/PlanRoute';

export default function YearsRoute(): ReactElement {
  return <PlanRoute>{(savedPlan) => <YearsScreen savedPlan={savedPlan} />}</PlanRoute>;
}
