import { create } from 'zustand';

import type { Goal } from '@/lib/goals/goal';

/** The reached goals that wait for their celebration. The first is on screen. */
export const useCelebrationStore = create<{ goals: Goal[] }>()(() => ({ goals: [] }));

export function enqueueCelebrations(reachedGoals: Goal[]): void {
  useCelebrationStore.setState(({ goals }) => ({ goals: [...goals, ...reachedGoals] }));
}

export function dismissCelebration(goalId: string): void {
  useCelebrationStore.setState(({ goals }) => ({ goals: goals.filter(({ id }) => id !== goalId) }));
}
