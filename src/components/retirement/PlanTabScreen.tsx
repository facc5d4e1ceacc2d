import type { ReactElement } from 'react';

import { useOpenNewPlan } from '@/hooks/retirement/planRoutes';
import { usePlans } from '@/hooks/retirement/usePlans';

import { CalculatorLinks } from '../calculators/CalculatorLinks';
import { GoalLinks } from '../goals/GoalLinks';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/TabHeader';
import { PlanList } from './plans/PlanList';
import { PlanOverviewCard } from './plans/PlanOverviewCard';

export function PlanTabScreen(): ReactElement {
  const query = usePlans();
  const openNewPlan = useOpenNewPlan();
  return (
    <Screen isTabRoot header={<TabHeader title="Plan" />}>
      <QueryView query={query}>
        {(savedPlans) =>
          savedPlans.length === 0 ? (
            <EmptyState
              icon="compass-outline"
              title="Will your money last?"
              message="Enter a few numbers and test your retirement in 10,000 possible markets."
              action={{ label: 'Create a plan', icon: 'add', onPress: openNewPlan }}
            />
          ) : (
            <>
              <PlanOverviewCard savedPlan={savedPlans[0]} />
              <PlanList savedPlans={savedPlans} />
            </>
          )
        }
      </QueryView>
      <CalculatorLinks />
      <GoalLinks />
    </Screen>
  );
}
