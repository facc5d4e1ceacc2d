import { useMemo, type ReactElement } from 'react';

import { useToday } from '@/hooks/app/useToday';
import { useOpenNewPlan } from '@/hooks/retirement/planRoutes';
import { usePlans } from '@/hooks/retirement/usePlans';
import type { Schedule } from '@/lib/calculators/amortization';
import { sumPaymentsByYear } from '@/lib/calculators/mortgageCashFlows';
import { getMonthOfDate } from '@/lib/dates/calendarDate';

import { AppText } from '../../ui/AppText';
import { CellGroup } from '../../ui/CellGroup';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Sheet } from '../../ui/Sheet';
import { PlanChoiceCell } from './PlanChoiceCell';

interface AddToPlanSheetProps {
  schedule: Schedule;
  onClose: () => void;
}

export function AddToPlanSheet({ schedule, onClose }: AddToPlanSheetProps): ReactElement {
  const plansQuery = usePlans();
  const openNewPlan = useOpenNewPlan();
  const currentMonth = getMonthOfDate(useToday());
  const paymentCentsByYear = useMemo(
    () => sumPaymentsByYear(schedule, currentMonth),
    [schedule, currentMonth],
  );

  return (
    <Sheet title="Add to a plan" onClose={onClose}>
      <QueryView query={plansQuery}>
        {(savedPlans) =>
          savedPlans.length === 0 ? (
            <EmptyState
              icon="compass-outline"
              title="No retirement plan yet"
              message="Make one first. Your mortgage numbers will still be here."
              action={{ label: 'Create a plan', icon: 'add', onPress: openNewPlan }}
            />
          ) : (
            <>
              <AppText>
                Principal and interest become a cost from retirement until payoff. Leave them out of
                the plan’s monthly spending, but keep property tax, insurance and HOA fees in it.
              </AppText>
              <CellGroup dividerInset={0}>
                {savedPlans.map(({ record }) => (
                  <PlanChoiceCell
                    key={record.id}
                    plan={record}
                    paymentCentsByYear={paymentCentsByYear}
                    onDone={onClose}
                  />
                ))}
              </CellGroup>
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
