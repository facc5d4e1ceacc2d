import { tickStep } from 'd3-array';
import { useState } from 'react';

import type { SpendingPoint } from '@/lib/retirement/analysis/spending';
import { PATH_COUNT } from '@/lib/retirement/analysis/targets';
import type { SimulationPlan } from '@/lib/retirement/plan';
import { interpolateSuccessRate, listCurveAmounts } from '@/lib/retirement/spendingCurve';

import { useDebouncedSuccessRate } from './useDebouncedSuccessRate';
import type { JobStatus } from './useJobResults';
import { useSpendingCurve } from './useSpendingCurve';

/** The approximate counts of stepper presses and drag positions between two points of the curve. */
const STEPS_PER_POINT = 5;
const DRAG_POSITIONS_PER_POINT = 20;

interface WhatIfSpending extends JobStatus {
  domain: [number, number];
  points: SpendingPoint[];
  isComplete: boolean;
  /** The handle's position; `null` until the curve has two points. */
  selectedPoint: SpendingPoint | null;
  /** `false` while the rate is interpolated, before a full pass confirms it. */
  isExact: boolean;
  dragAmount: (amount: number) => void;
  stepAmount: (direction: 1 | -1) => void;
}

export function useWhatIfSpending(
  plan: SimulationPlan,
  plannedSuccessRate: number,
  sustainableMonthlySpend: number | null,
): WhatIfSpending {
  const amounts = listCurveAmounts(plan.monthlySpend, sustainableMonthlySpend);
  const domain: [number, number] = [amounts[0], amounts[amounts.length - 1]];
  const pointSpacing = amounts[1] - amounts[0];
  const { points, ...status } = useSpendingCurve(plan, amounts);

  const [unclampedAmount, setAmount] = useState(sustainableMonthlySpend ?? plan.monthlySpend);
  const monthlySpend = Math.min(domain[1], Math.max(domain[0], unclampedAmount));
  const isPlanned = monthlySpend === plan.monthlySpend;
  const simulatedRate = useDebouncedSuccessRate(
    isPlanned ? null : { ...plan, monthlySpend },
    PATH_COUNT,
  );
  const exactRate = isPlanned ? plannedSuccessRate : simulatedRate;

  return {
    ...status,
    domain,
    points,
    isComplete: points.length === amounts.length,
    selectedPoint:
      points.length < 2
        ? null
        : { monthlySpend, successRate: exactRate ?? interpolateSuccessRate(points, monthlySpend) },
    isExact: exactRate !== undefined,
    dragAmount(amount) {
      const unit = tickStep(0, pointSpacing, DRAG_POSITIONS_PER_POINT);
      setAmount(Math.round(amount / unit) * unit);
    },
    stepAmount(direction) {
      const unit = tickStep(0, pointSpacing, STEPS_PER_POINT);
      const stepIndex =
        direction > 0 ? Math.floor(monthlySpend / unit) : Math.ceil(monthlySpend / unit);
      setAmount((stepIndex + direction) * unit);
    },
  };
}
