'worklet';

import { countSuccesses, type LevelSearch } from './levelSearch';
import { calculateRank } from './statistics';

export const PILOT_PATH_COUNT = 400;

/** About 2 standard errors of a success rate near 85% over PILOT_PATH_COUNT paths. */
const PILOT_RATE_MARGIN = 0.04;

interface SearchRange {
  minimum: number;
  maximum: number;
  start: number;
  /** The first distance from `start`. It doubles until the answer is bracketed. */
  step: number;
}

export interface LevelSolution {
  level: number;
  successRate: number;
}

/** Returns an accepted integer whose successor is rejected, or `minimum - 1` if none is found. */
function findHighestAccepted(range: SearchRange, isAccepted: (level: number) => boolean): number {
  const { minimum, maximum } = range;
  let highestAccepted = minimum - 1;
  let lowestRejected = maximum + 1;
  let level = Math.min(maximum, Math.max(minimum, Math.floor(range.start)));
  let step = Math.max(1, Math.ceil(range.step));

  while (lowestRejected - highestAccepted > 1) {
    if (isAccepted(level)) highestAccepted = level;
    else lowestRejected = level;

    if (lowestRejected > maximum) level = Math.min(maximum, level + step);
    else if (highestAccepted < minimum) level = Math.max(minimum, level - step);
    else level = Math.floor((highestAccepted + lowestRejected) / 2);
    step *= 2;
  }
  return highestAccepted;
}

/** Finds the highest level with a success rate of `targetRate` or more over all paths. */
export function solveLevel(
  search: LevelSearch,
  targetRate: number,
  range: SearchRange,
): LevelSolution | null {
  const { pathCount } = search.simulation;

  function searchPaths(searchPathCount: number, rate: number, start: number, step: number): number {
    return findHighestAccepted(
      { ...range, start, step },
      (level) =>
        countSuccesses(search, level, searchPathCount, search.allBounds) >=
        calculateRank(rate, searchPathCount),
    );
  }

  // A pilot sample finds a level just above the answer. One pass there decides most paths.
  const pilotPathCount = Math.min(pathCount, PILOT_PATH_COUNT);
  const upperLevel = searchPaths(
    pilotPathCount,
    targetRate - PILOT_RATE_MARGIN,
    range.start,
    range.step,
  );
  const pilotLevel = searchPaths(pilotPathCount, targetRate, upperLevel, range.step);
  const approximateLevel = searchPaths(
    pathCount,
    targetRate,
    upperLevel + 1,
    upperLevel - pilotLevel,
  );

  // A last search runs the marginal paths again, so that the answer equals that of full passes.
  let successRate = 0;
  const exactLevel = findHighestAccepted(
    { ...range, start: approximateLevel, step: 1 },
    (level) => {
      const successCount = countSuccesses(search, level, pathCount, search.firmBounds);
      if (successCount < calculateRank(targetRate, pathCount)) return false;
      successRate = successCount / pathCount;
      return true;
    },
  );
  return exactLevel < range.minimum ? null : { level: exactLevel, successRate };
}
