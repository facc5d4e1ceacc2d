import type { ReactElement } from 'react';

import { PlanRoute } from '@/components/retirement/PlanRoute';
import { WithdrawalsScreen } from '@/components/withdrawals/WithdrawalsScreen';

export default function WithdrawalsRoute(): ReactElement {
  return <PlanRoute>{(savedPlan) => <WithdrawalsScreen savedPlan={savedPlan} />}</PlanRoute>;
}
