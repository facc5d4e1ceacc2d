import { router } from 'expo-router';

import type { PlanInputs } from '@/lib/retirement/plan';

import { useGuardedAction } from '../subscription/useGuardedAction';

export type PlanDetail =
  'spending' | 'timing' | 'down-market' | 'years' | 'shortfall' | 'withdrawals' | 'method';

export function openPlanResults(planId: string): void {
  router.push({ pathname: '/plans/[planId]', params: { planId } });
}

export function openPlanDetail(planId: string, detail: PlanDetail): void {
  router.push({ pathname: `/plans/[planId]/${detail}`, params: { planId } });
}

/** The editor opens with the section of `fieldName` expanded. */
export function useOpenPlanEditor(): (planId: string, fieldName?: keyof PlanInputs) => void {
  return useGuardedAction((planId: string, fieldName?: keyof PlanInputs) =>
    router.push({ pathname: '/plans/[planId]/edit', params: { planId, fieldName } }),
  );
}

export function useOpenNewPlan(): () => void {
  return useGuardedAction(() => router.push('/plans/new'));
}
