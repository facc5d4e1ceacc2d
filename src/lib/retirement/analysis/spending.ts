'worklet';

import type { Simulation } from '../engine/pathRunner';
import type { Fix } from './fixes';
import { countSuccesses, createLevelSearch, recordPass, type LevelSearch } from './levelSearch';
import { getSuccessRate, type PathOutcomes } from './pathOutcomes';
import { solveLevel, type LevelSolution } from './solveLevel';
import { MAXIMUM_MONTHLY_SPEND, SUSTAINABLE_SUCCESS_RATE, TARGET_SUCCESS_RATE } from './targets';

interface SpendingResults {
  sustainableMonthlySpend: number | null;
  /** `null` when the plan needs no fix. */
  spendingFix: Fix | null;
}

export interface SpendingPoint {
  monthlySpend: number;
  successRate: number;
}

function createSpendingSearch(simulation: Simulation): LevelSearch {
  return createLevelSearch(simulation, (monthlySpend) => ({ monthlySpend }));
}

function solveSpending(search: LevelSearch, targetRate: number): LevelSolution | null {
  const { monthlySpend } = search.simulation.plan;
  const step = Math.max(500, monthlySpend / 4);
  return solveLevel(search, targetRate, {
    minimum: 0,
    maximum: MAXIMUM_MONTHLY_SPEND,
    start: monthlySpend,
    step,
  });
}

/** Returns the highest whole-dollar monthly spend with 85% success, or `null` if 0 has less. */
export function solveSustainableSpending(simulation: Simulation): number | null {
  return solveSpending(createSpendingSearch(simulation), SUSTAINABLE_SUCCESS_RATE)?.level ?? null;
}

/** Solves the spending fix and Sustainable Spending on shared bounds. */
export function solveSpendingResults(
  simulation: Simulation,
  baseOutcomes: PathOutcomes,
): SpendingResults {
  const search = createSpendingSearch(simulation);
  recordPass(search, simulation.plan.monthlySpend, baseOutcomes);

  let spendingFix: Fix | null = null;
  if (getSuccessRate(baseOutcomes) < TARGET_SUCCESS_RATE) {
    const solution = solveSpending(search, TARGET_SUCCESS_RATE);
    spendingFix = {
      field: 'monthlySpend',
      value: solution?.level ?? null,
      successRate: solution?.successRate ?? null,
    };
  }
  return {
    spendingFix,
    sustainableMonthlySpend: solveSpending(search, SUSTAINABLE_SUCCESS_RATE)?.level ?? null,
  };
}

/**
 * Calculates the success rate of each amount. Midpoints come first, so each path runs about
 * log2(amounts.length) times.
 *
 * @param amounts - Ascending monthly amounts.
 * @param reportPoints - Receives the points so far, ascending, after each one.
 */
export function calculateSpendingCurve(
  simulation: Simulation,
  amounts: number[],
  reportPoints: (points: SpendingPoint[]) => void,
): SpendingPoint[] {
  const { pathCount } = simulation;
  const search = createSpendingSearch(simulation);
  let points: SpendingPoint[] = [];
  const segmentQueue = [amounts];
  for (const segment of segmentQueue) {
    if (segment.length === 0) continue;
    const middleIndex = Math.floor(segment.length / 2);
    const monthlySpend = segment[middleIndex];
    const successRate =
      countSuccesses(search, monthlySpend, pathCount, search.allBounds) / pathCount;
    points = points
      .concat({ monthlySpend, successRate })
      .sort((left, right) => left.monthlySpend - right.monthlySpend);
    reportPoints(points);
    segmentQueue.push(segment.slice(0, middleIndex), segment.slice(middleIndex + 1));
  }
  return points;
}
