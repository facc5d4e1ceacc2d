import { updatePlan } from '@/data/retirement/planWrites';
import type { PlanInputs, RetirementPlan } from '@/lib/retirement/plan';
import { showSnackbar } from '@/stores/snackbarStore';

import { useGuardedWrite } from '../database/useGuardedWrite';

/** Returns a function that saves `changes` to the plan and offers Undo. */
export function useApplyPlanChanges(
  record: RetirementPlan,
): (changes: Partial<PlanInputs>) => Promise<void> {
  const saveChanges = useGuardedWrite(updatePlan);
  return async (changes) => {
    const previousValues = Object.fromEntries(
      Object.entries(record).filter(([field]) => field in changes),
    );
    const { isSaved } = await saveChanges(record.id, changes);
    if (!isSaved) return;
    showSnackbar({
      text: 'Plan updated',
      action: { label: 'Undo', onPress: () => void saveChanges(record.id, previousValues) },
    });
  };
}
