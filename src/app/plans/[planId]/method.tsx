import type { ReactElement } from 'react';

import { MethodScreen } from '@/components/retirement/details/MethodScreen';
import { PlanRoute } from '@/components/retirement/PlanRoute';

export default function MethodRoute(): ReactElement {
  return <PlanRoute>{(savedPlan) => <MethodScreen savedPlan={savedPlan} />}</PlanRoute>;
}
