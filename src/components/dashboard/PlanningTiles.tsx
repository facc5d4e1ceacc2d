import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RetirementPlanTile } from '../retirement/RetirementPlanTile';
import { GridRow } from '../ui/GridRow';
import { NavigationTile } from '../ui/NavigationTile';

export function PlanningTiles({
  calculatorsSubtitle,
}: {
  calculatorsSubtitle: string;
}): ReactElement {
  return (
    <GridRow gap="md">
      <RetirementPlanTile />
      <NavigationTile
        icon="calculator-outline"
        title="Calculators"
        subtitle={calculatorsSubtitle}
        onPress={() => router.push('/calculators/mortgage')}
      />
    </GridRow>
  );
}
