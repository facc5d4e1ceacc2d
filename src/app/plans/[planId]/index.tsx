import type { ReactElement } from 'react';

import { PlanRoute } from '@/components/retirement/PlanRoute';
import { ResultsScreen } from '@/components/retirement/results/ResultsScreen';

export default function ResultsRoute(): ReactElement {
  return <PlanRoute>{(savedPlan) => <ResultsScreen savedPlan={savedPlan} />}</PlanRoute>;
}
