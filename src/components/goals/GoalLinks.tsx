import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useGoals } from '@/hooks/goals/useGoals';
import { formatReachedCount } from '@/lib/goals/visionBoard';

import { Column } from '../ui/Column';
import { GridRow } from '../ui/GridRow';
import { NavigationTile } from '../ui/NavigationTile';
import { SectionHeader } from '../ui/SectionHeader';

/** The Goals section of the Plan tab. */
export function GoalLinks(): ReactElement {
  const { data: goals = [] } = useGoals();
  return (
    <Column gap="sm">
      <SectionHeader title="Goals" />
      <GridRow gap="md">
        <NavigationTile
          title="Roadmap"
          subtitle="Near-term and stretch"
          icon="map-outline"
          onPress={() => router.push('/roadmap')}
        />
        <NavigationTile
          title="Vision Board"
          subtitle={formatReachedCount(goals) ?? 'Set a savings goal'}
          icon="images-outline"
          onPress={() => router.push('/vision-board')}
        />
      </GridRow>
    </Column>
  );
}
