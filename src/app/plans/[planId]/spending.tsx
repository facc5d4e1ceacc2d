import type { ReactElement } from 'react';

import { SpendingScreen } from '@/components/retirement/details/SpendingScreen';
import { PlanRoute } from '@/components/retirement/PlanRoute';

export default function SpendingRoute(): ReactElement {
  return <PlanRoute>{(savedPlan) => <SpendingScreen savedPlan={savedPlan} />}</PlanRoute>;
}
