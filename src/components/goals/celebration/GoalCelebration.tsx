import type { ReactElement } from 'react';

import { dismissCelebration, useCelebrationStore } from '@/stores/celebrationStore';

import { CelebrationDialog } from './CelebrationDialog';

/** Celebrates each newly reached goal in turn, over whichever screen is open. */
export function GoalCelebration(): ReactElement | null {
  const goal = useCelebrationStore(({ goals }) => goals.at(0));
  if (!goal) return null;
  return (
    <CelebrationDialog key={goal.id} goal={goal} onClose={() => dismissCelebration(goal.id)} />
  );
}
