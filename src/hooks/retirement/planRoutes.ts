import { router } from 'expo-router';

import { useGuardedAction } from '../subscription/useGuardedAction';

export type PlanDetail =
  'spending' | 'timing' | 'down-market' | 'years' | 'shortfall' | 'withdrawals' | 'method';

export function openPlanResults(planId: string): void {
  router.push({ pathname: '/plans/[planId]', params: { planId } });
}

export function openPlanDetail(planId: string, detail: PlanDetail): void {
  router.push({ pathname: `/plans/[planId]/${detail}`, params: { planId } });
}

export function useOpenPlanEditor(): (planId: string) => void {
  return useGuardedAction((planId: string) =>
    router.push({ pathname: '/plans/[planId]/edit', params: { planId } }),
  );
}

export function useOpenNewPlan(): () => void {
  return useGuardedAction(() => router.push('/plans/new'));
}
