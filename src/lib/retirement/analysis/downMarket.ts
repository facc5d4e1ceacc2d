'worklet';

import type { MarketPath } from '../engine/marketPath';
import type { Simulation } from '../engine/pathRunner';
import { countWorkingYears } from '../engine/schedule';
import { solveSustainableSpending } from './spending';
import { getPercentile, listIndexes } from './statistics';
import { calculateSuccessRate } from './successRate';

export const EARLY_YEAR_COUNT = 5;
const DECILE_COUNT = 10;

/** Paths in ten groups by their return early in retirement, worst first. */
export interface DownMarketResults {
  decileSuccessRates: number[];
  /** The median yearly real return of each group over the first five retirement years. */
  decileReturns: number[];
}

/** Returns the compound yearly real return of the first five simulated retirement years. */
export function calculateEarlyReturn(
  { realGrowthFactors }: MarketPath,
  workingYearCount: number,
): number {
  const yearCount = Math.min(EARLY_YEAR_COUNT, realGrowthFactors.length - workingYearCount);
  let growthFactor = 1;
  for (let offset = 0; offset < yearCount; offset++)
    growthFactor *= realGrowthFactors[workingYearCount + offset];
  return Math.pow(growthFactor, 1 / yearCount) - 1;
}

/** Returns the path indexes of each decile, in ascending order of `earlyReturns`. */
function groupByDecile(earlyReturns: number[]): number[][] {
  const rankedIndexes = listIndexes(earlyReturns.length).sort(
    (left, right) => earlyReturns[left] - earlyReturns[right] || left - right,
  );
  const decileSize = earlyReturns.length / DECILE_COUNT;
  return listIndexes(DECILE_COUNT).map((decile) =>
    rankedIndexes.slice(decile * decileSize, (decile + 1) * decileSize),
  );
}

export function summarizeDownMarket(
  earlyReturns: number[],
  successFlags: Uint8Array,
): DownMarketResults {
  const deciles = groupByDecile(earlyReturns);
  return {
    decileSuccessRates: deciles.map(
      (pathIndexes) =>
        pathIndexes.filter((pathIndex) => successFlags[pathIndex] === 1).length /
        pathIndexes.length,
    ),
    decileReturns: deciles.map((pathIndexes) => earlyReturns[getPercentile(pathIndexes, 0.5)]),
  };
}

function selectWorstDecile({ plan, pathCount, drawScenario }: Simulation): Simulation {
  const workingYearCount = countWorkingYears(plan);
  const earlyReturns = listIndexes(pathCount).map((pathIndex) =>
    calculateEarlyReturn(drawScenario(pathIndex), workingYearCount),
  );
  // Index order makes the first paths a random sample, as a solver's pilot assumes.
  const pathIndexes = groupByDecile(earlyReturns)[0].sort((left, right) => left - right);
  return {
    plan,
    pathCount: pathIndexes.length,
    drawScenario: (index) => drawScenario(pathIndexes[index]),
  };
}

export function calculateDownMarketSuccessRate(simulation: Simulation): number {
  return calculateSuccessRate(selectWorstDecile(simulation));
}

export function solveDownMarketSpending(simulation: Simulation): number | null {
  return solveSustainableSpending(selectWorstDecile(simulation));
}
