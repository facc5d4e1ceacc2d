import { useState, type ReactElement } from 'react';

import { useToday } from '@/hooks/app/useToday';
import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import type { SavingsResult } from '@/lib/calculators/savingsCalculator';
import { convertSavingsToGoal } from '@/lib/goals/convertSavingsToGoal';

import { CellGroup } from '../ui/CellGroup';
import { ListCell } from '../ui/ListCell';
import { GoalFormSheet } from './GoalFormSheet';

/** Offers a Time Value result as a new goal, if it saves toward an amount. */
export function SaveAsGoalCell({ result }: { result: SavingsResult }): ReactElement | null {
  const today = useToday();
  const [isAddingGoal, setIsAddingGoal] = useState(false);
  const addGoal = useGuardedAction(() => setIsAddingGoal(true));
  if (result.direction !== 'deposit' || result.endCents === 0) return null;

  return (
    <>
      <CellGroup>
        <ListCell
          title="Save as a goal"
          subtitle="Track it on your Vision Board"
          icon="flag-outline"
          accessoryIcon="chevron-forward"
          onPress={addGoal}
        />
      </CellGroup>
      {isAddingGoal && (
        <GoalFormSheet
          goal={convertSavingsToGoal(result, today)}
          onClose={() => setIsAddingGoal(false)}
        />
      )}
    </>
  );
}
