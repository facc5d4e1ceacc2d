import type { ReactElement } from 'react';

import { ShortfallScreen } from '@/components/retirement/details/ShortfallScreen';
import { PlanRoute } from '@/components/retirement/PlanRoute';

export default function ShortfallRoute(): ReactElement {
  return <PlanRoute>{(savedPlan) => <ShortfallScreen savedPlan={savedPlan} />}</PlanRoute>;
}
