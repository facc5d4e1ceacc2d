'worklet';

import type { MarketPath } from '../engine/marketPath';
import type { ScheduledYear } from '../engine/schedule';
import type { SimulationPlan } from '../plan';
import { getPercentile, sortNumbers } from './statistics';

export interface FloorResults {
  /** Cut years as a share of all funded retirement years. */
  cutFrequency: number;
  cutDepth: number;
  averageMonthlySpend: number;
  /** Percentiles over the paths of the longest run of consecutive cut years. */
  longestCutRun: { p50: number; p90: number };
}

/** Totals over the funded retirement years of the paths so far. */
export interface FloorTotals {
  yearCount: number;
  cutYearCount: number;
  spending: number;
  longestCutRuns: number[];
}

/** Returns the share of spending that the floor removes in a down year; 0 without a floor. */
export function calculateCutDepth({
  floorMonthly,
  monthlySpend,
}: Pick<SimulationPlan, 'floorMonthly' | 'monthlySpend'>): number {
  return floorMonthly && floorMonthly < monthlySpend ? 1 - floorMonthly / monthlySpend : 0;
}

/** Adds the years of one path from `firstYearIndex` up to `fundedYearCount`. */
export function addFloorCuts(
  totals: FloorTotals,
  schedule: ScheduledYear[],
  { stockReturns }: MarketPath,
  firstYearIndex: number,
  fundedYearCount: number,
): void {
  let spending = 0;
  let cutRun = 0;
  let longestCutRun = 0;
  for (let yearIndex = firstYearIndex; yearIndex < fundedYearCount; yearIndex++) {
    if (stockReturns[yearIndex] < 0) {
      spending += schedule[yearIndex].floorSpending;
      totals.cutYearCount++;
      cutRun++;
      if (cutRun > longestCutRun) longestCutRun = cutRun;
    } else {
      spending += schedule[yearIndex].spending;
      cutRun = 0;
    }
  }
  totals.spending += spending;
  totals.yearCount += Math.max(0, fundedYearCount - firstYearIndex);
  totals.longestCutRuns.push(longestCutRun);
}

export function summarizeFloorCuts(plan: SimulationPlan, totals: FloorTotals): FloorResults | null {
  if (totals.cutYearCount === 0) return null;
  const sortedRuns = sortNumbers(totals.longestCutRuns);
  return {
    cutFrequency: totals.cutYearCount / totals.yearCount,
    cutDepth: calculateCutDepth(plan),
    averageMonthlySpend: totals.spending / totals.yearCount / 12,
    longestCutRun: { p50: getPercentile(sortedRuns, 0.5), p90: getPercentile(sortedRuns, 0.9) },
  };
}
