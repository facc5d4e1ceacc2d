import type { ReactElement } from 'react';

import { useApplyPlanChanges } from '@/hooks/retirement/useApplyPlanChanges';
import { addMortgageCashFlows } from '@/lib/calculators/mortgageCashFlows';
import type { RetirementPlan } from '@/lib/retirement/plan';
import { formatAgeRange } from '@/lib/retirement/planText';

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

  const { cashFlows, isReplacement } = addition.value;
  return (
    <ListCell
      title={plan.name}
      subtitle={`${isReplacement ? 'Replaces its mortgage with' : 'Adds'} payments ${formatAgeRange(addition.value)}`}
      accessoryIcon="add"
      onPress={() => void applyChanges({ cashFlows }).then(onDone)}
    />
  );
}
