import { router } from 'expo-router';

export function openGoal(goalId: string): void {
  router.push({ pathname: '/goals/[goalId]', params: { goalId } });
}
