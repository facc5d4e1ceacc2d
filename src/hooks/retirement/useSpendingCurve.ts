import { useState } from 'react';

import type { SpendingPoint } from '@/lib/retirement/analysis/spending';
import type { SimulationPlan } from '@/lib/retirement/plan';

import { useJobResults, type JobStatus } from './useJobResults';

/** Returns the points of the success-by-spending curve that are known so far. */
export function useSpendingCurve(
  plan: SimulationPlan,
  amounts: number[],
): JobStatus & { points: SpendingPoint[] } {
  const [partialCurve, setPartialCurve] = useState({ plan, points: [] as SpendingPoint[] });
  const { results, ...status } = useJobResults(
    'spendingCurve',
    [{ plan, input: amounts }],
    ({ partialResult }) => {
      if (partialResult) setPartialCurve({ plan, points: partialResult });
    },
  );
  return {
    ...status,
    points: results[0] ?? (partialCurve.plan === plan ? partialCurve.points : []),
  };
}
