import type { ReactElement } from 'react';

import { openPlanResults, useOpenNewPlan } from '@/hooks/retirement/planRoutes';
import { usePlans } from '@/hooks/retirement/usePlans';

import { NavigationTile } from '../ui/NavigationTile';
import { getPlanStatus } from './plans/getPlanStatus';
import { SuccessRing } from './SuccessRing';

/** The Home tile that opens the latest plan, or the editor when there is none. */
export function RetirementPlanTile(): ReactElement {
  const savedPlan = usePlans().data?.[0];
  const openNewPlan = useOpenNewPlan();
  if (!savedPlan) {
    return (
      <NavigationTile
        icon="compass-outline"
        title="Retirement plan"
        subtitle="Test your savings in 10,000 scenarios"
        onPress={openNewPlan}
      />
    );
  }
  return (
    <NavigationTile
      leading={
        <SuccessRing size="small" successRate={savedPlan.lastResult?.analysis.successRate} />
      }
      title="Retirement plan"
      subtitle={getPlanStatus(savedPlan).label}
      onPress={() => openPlanResults(savedPlan.record.id)}
    />
  );
}
