import type { ReactElement } from 'react';

import { DownMarketScreen } from '@/components/retirement/details/DownMarketScreen';
import { PlanRoute } from '@/components/retirement/PlanRoute';

export default function DownMarketRoute(): ReactElement {
  return <PlanRoute>{(savedPlan) => <DownMarketScreen savedPlan={savedPlan} />}</PlanRoute>;
}
