import type { SimulationPlan } from '@/lib/retirement/plan';
import { getInputKey } from '@/lib/retirement/savedPlan';

import { useDebouncedValue } from '../app/useDebouncedValue';
import { useJobResults } from './useJobResults';

const DEBOUNCE_DELAY_MS = 300;

/** Runs `plan` once it stops changing. Returns `undefined` until the rate for `plan` is known. */
export function useDebouncedSuccessRate(
  plan: SimulationPlan | null,
  pathCount: number,
): number | undefined {
  const inputKey = plan && getInputKey(plan);
  const debouncedKey = useDebouncedValue(inputKey, DEBOUNCE_DELAY_MS);
  return useJobResults(
    'successRate',
    plan && inputKey === debouncedKey ? [{ plan, pathCount }] : [],
  ).results[0];
}
