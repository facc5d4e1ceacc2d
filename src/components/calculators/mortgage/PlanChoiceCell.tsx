import type { ReactElement } from 'react';

import { useApplyPlanChanges } from '@/hooks/retirement/useApplyPlanChanges';
import { addMortgageCashFlows } from '@/lib/calculators/mortgageCashFlows';
import type { RetirementPlan } from '@/lib/retirement/plan';

import { ListCell } from '../../ui/ListCell';

interface PlanChoiceCellProps {
  plan: RetirementPlan;
  paymentCentsByYear: Map<number, number>;
  onDone: () => void;
}

/** Says what the mortgage would add to `plan`, and adds it on a press. */
export function PlanChoiceCell({
  plan,
  paymentCentsByYear,
  onDone,
}: PlanChoiceCellProps): ReactElement {
  const applyChanges = useApplyPlanChanges(plan);
  const addition = addMortgageCashFlows(plan, paymentCentsByYear);
  if (!addition.isSolved) return <ListCell title={plan.name} subtitle={addition.reason} />;

  const { cashFlows, startAge, endAge, isReplacement } = addition.value;
  const ageText = startAge === endAge ? `at age ${endAge}` : `from age ${startAge} to ${endAge}`;
  return (
    <ListCell
      title={plan.name}
      subtitle={`${isReplacement ? 'Replaces its mortgage with' : 'Adds'} payments ${ageText}`}
      accessoryIcon="add"
      onPress={() => void applyChanges({ cashFlows }).then(onDone)}
    />
  );
}
