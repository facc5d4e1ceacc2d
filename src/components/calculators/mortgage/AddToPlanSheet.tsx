import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { useToday } from '@/hooks/app/useToday';
import { useMortgagePlans } from '@/hooks/calculators/useMortgagePlans';
import type { Schedule } from '@/lib/calculators/amortization';
import { addMortgageCashFlows, sumPaymentsByYear } from '@/lib/calculators/mortgageCashFlows';
import { getMonthOfDate } from '@/lib/dates/calendarDate';
import type { RetirementPlan } from '@/lib/retirement/plan';

import { AppText } from '../../ui/AppText';
import { CellGroup } from '../../ui/CellGroup';
import { EmptyState } from '../../ui/EmptyState';
import { ListCell } from '../../ui/ListCell';
import { QueryView } from '../../ui/QueryView';
import { Sheet } from '../../ui/Sheet';

interface AddToPlanSheetProps {
  schedule: Schedule;
  onClose: () => void;
}

export function AddToPlanSheet({ schedule, onClose }: AddToPlanSheetProps): ReactElement {
  const { plansQuery, addMortgage } = useMortgagePlans();
  const currentMonth = getMonthOfDate(useToday());
  const paymentCentsByYear = useMemo(
    () => sumPaymentsByYear(schedule, currentMonth),
    [schedule, currentMonth],
  );

  function openPlanTab(): void {
    onClose();
    router.dismissTo('/plan');
  }

  function renderPlan(plan: RetirementPlan): ReactElement {
    const addition = addMortgageCashFlows(plan, paymentCentsByYear);
    if (!addition.isSolved)
      return <ListCell key={plan.id} title={plan.name} subtitle={addition.reason} />;

    const { cashFlows, startAge, endAge, isReplacement } = addition.value;
    const ageText = startAge === endAge ? `at age ${endAge}` : `from age ${startAge} to ${endAge}`;
    return (
      <ListCell
        key={plan.id}
        title={plan.name}
        subtitle={`${isReplacement ? 'Replaces its mortgage with' : 'Adds'} payments ${ageText}`}
        accessoryIcon="add"
        onPress={async () => {
          if (await addMortgage(plan, cashFlows)) onClose();
        }}
      />
    );
  }

  return (
    <Sheet title="Add to a plan" onClose={onClose}>
      <QueryView query={plansQuery}>
        {(plans) =>
          plans.length === 0 ? (
            <EmptyState
              icon="compass-outline"
              title="No retirement plan yet"
              message="Make one first. Your mortgage numbers will still be here."
              action={{ label: 'Go to Plan', onPress: openPlanTab }}
            />
          ) : (
            <>
              <AppText>
                Principal and interest become a cost from retirement until payoff. Leave them out of
                the plan’s monthly spending, but keep property tax, insurance and HOA fees in it.
              </AppText>
              <CellGroup dividerInset={0}>{plans.map(renderPlan)}</CellGroup>
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
