import { useEffect, useState } from 'react';

import type { SimulationPlan } from '@/lib/retirement/plan';
import { getInputKey } from '@/lib/retirement/savedPlan';

import { useJobResults } from './useJobResults';

const DEBOUNCE_DELAY_MS = 300;

/** Runs `plan` once it stops changing. Returns `undefined` until the rate for `plan` is known. */
export function useDebouncedSuccessRate(
  plan: SimulationPlan | null,
  pathCount: number,
): number | undefined {
  const inputKey = plan && getInputKey(plan);
  const [debouncedKey, setDebouncedKey] = useState(inputKey);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedKey(inputKey), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inputKey]);

  return useJobResults(
    'successRate',
    plan && inputKey === debouncedKey ? [{ plan, pathCount }] : [],
  ).results[0];
}
