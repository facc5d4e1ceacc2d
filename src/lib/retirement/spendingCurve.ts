import { scaleLinear } from 'd3-scale';

import type { SpendingPoint } from './analysis/spending';
import { MAXIMUM_MONTHLY_SPEND } from './analysis/targets';

const APPROXIMATE_POINT_COUNT = 12;
const MINIMUM_UPPER_AMOUNT = 1_000;

/** Returns round, evenly spaced amounts that span planned and sustainable spending. */
export function listCurveAmounts(
  monthlySpend: number,
  sustainableMonthlySpend: number | null,
): number[] {
  const lowerAmount = 0.7 * Math.min(monthlySpend, sustainableMonthlySpend ?? 0);
  const upperAmount = Math.max(
    MINIMUM_UPPER_AMOUNT,
    1.2 * Math.max(monthlySpend, sustainableMonthlySpend ?? 0),
  );
  return scaleLinear()
    .domain([lowerAmount, Math.min(MAXIMUM_MONTHLY_SPEND, upperAmount)])
    .nice(APPROXIMATE_POINT_COUNT)
    .ticks(APPROXIMATE_POINT_COUNT);
}

/** Interpolates the success rate of `monthlySpend` between 2 or more ascending `points`. */
export function interpolateSuccessRate(points: SpendingPoint[], monthlySpend: number): number {
  const amounts = points.map((point) => point.monthlySpend);
  const successRates = points.map((point) => point.successRate);
  return scaleLinear(amounts, successRates).clamp(true)(monthlySpend);
}
