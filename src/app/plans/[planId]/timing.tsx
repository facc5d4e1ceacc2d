import type { ReactElement } from 'react';

import { TimingScreen } from '@/components/retirement/details/TimingScreen';
import { PlanRoute } from '@/components/retirement/PlanRoute';

export default function TimingRoute(): ReactElement {
  return <PlanRoute>{(savedPlan) => <TimingScreen savedPlan={savedPlan} />}</PlanRoute>;
}
