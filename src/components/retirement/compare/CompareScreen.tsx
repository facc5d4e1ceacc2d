import { useState, type ReactElement } from 'react';

import { usePlans } from '@/hooks/retirement/usePlans';
import { listAgeIssues } from '@/lib/retirement/planAges';
import type { SavedPlan } from '@/lib/retirement/savedPlan';

import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { PlanComparison } from './PlanComparison';

const MAXIMUM_PLAN_COUNT = 3;

function PlanSelection({ savedPlans }: { savedPlans: SavedPlan[] }): ReactElement {
  const [selectedIds, setSelectedIds] = useState(
    savedPlans.slice(0, 2).map(({ record }) => record.id),
  );
  const selectedPlans = savedPlans.filter(({ record }) => selectedIds.includes(record.id));

  function togglePlan(planId: string): void {
    setSelectedIds(
      selectedIds.includes(planId)
        ? selectedIds.filter((id) => id !== planId)
        : [...selectedIds, planId].slice(-MAXIMUM_PLAN_COUNT),
    );
  }

  return (
    <>
      <Row wraps>
        {savedPlans.map(({ record: { id, name } }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            isSelected={selectedIds.includes(id)}
            onPress={() => togglePlan(id)}
          />
        ))}
      </Row>
      {selectedPlans.length > 1 ? (
        <PlanComparison savedPlans={selectedPlans} />
      ) : (
        <EmptyState
          icon="git-compare-outline"
          title="Choose two or three plans"
          message="They’ll be tested in the same 10,000 markets, so only your choices differ."
        />
      )}
    </>
  );
}

export function CompareScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Compare plans" subtitle="In the same 10,000 scenarios" />}>
      <QueryView query={usePlans()}>
        {(savedPlans) => (
          <PlanSelection
            savedPlans={savedPlans.filter(
              ({ plan }) => listAgeIssues(plan, plan.startYear).length === 0,
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
