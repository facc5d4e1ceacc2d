'worklet';

import { createPathRunner, type PlanChanges, type Simulation } from '../engine/pathRunner';
import { countPlanYears, countWorkingYears } from '../engine/schedule';
import type { PlanInputs } from '../plan';
import { createLevelSearch, recordPass } from './levelSearch';
import type { PathOutcomes } from './pathOutcomes';
import { PILOT_PATH_COUNT, solveLevel } from './solveLevel';
import { calculateRank, listIndexes } from './statistics';
import { MAXIMUM_FIX_RETIRE_AGE, TARGET_SUCCESS_RATE } from './targets';

const MAXIMUM_SAVINGS = 100_000_000;

/** 7 standard errors above the failures expected among PILOT_PATH_COUNT paths at 80% success. */
const PILOT_FAILURE_LIMIT = 136;

/** One change that reaches 80% success. `value` is the field's new total, or `null` if none does. */
export interface Fix {
  field: 'retireAge' | 'monthlySpend' | 'annualSavings' | 'taxableBalance';
  value: number | null;
  successRate: number | null;
}

export function getFixChanges(plan: PlanInputs, field: Fix['field'], value: number): PlanChanges {
  return field === 'taxableBalance'
    ? { balances: { ...plan.balances, taxable: value } }
    : { [field]: value };
}

/**
 * Returns the success rate at `retireAge`, or `null` as soon as it cannot reach the target.
 *
 * @param successFlags - The last outcome of each path, which this function updates.
 */
function evaluateRetireAge(
  simulation: Simulation,
  retireAge: number,
  successFlags: Uint8Array,
): number | null {
  const { plan, pathCount } = simulation;
  const runPath = createPathRunner(simulation, { retireAge });
  const yearCount = countPlanYears(plan);
  const allowedFailureCount = pathCount - calculateRank(TARGET_SUCCESS_RATE, pathCount);
  let failureCount = 0;

  function runPathsWithinLimit(pathIndexes: number[], failureLimit: number): boolean {
    return pathIndexes.every((pathIndex) => {
      successFlags[pathIndex] = runPath(pathIndex).fundedYearCount === yearCount ? 1 : 0;
      failureCount += 1 - successFlags[pathIndex];
      return failureCount <= failureLimit;
    });
  }

  const pilotIndexes = listIndexes(Math.min(pathCount, PILOT_PATH_COUNT));
  if (!runPathsWithinLimit(pilotIndexes, Math.min(PILOT_FAILURE_LIMIT, allowedFailureCount)))
    return null;

  // Paths that failed before are the most likely to fail again, so they run first.
  const otherIndexes = listIndexes(pathCount).slice(PILOT_PATH_COUNT);
  const failedIndexes = otherIndexes.filter((pathIndex) => successFlags[pathIndex] === 0);
  const succeededIndexes = otherIndexes.filter((pathIndex) => successFlags[pathIndex] === 1);
  if (!runPathsWithinLimit(failedIndexes.concat(succeededIndexes), allowedFailureCount))
    return null;
  return (pathCount - failureCount) / pathCount;
}

/** Scans upward, because success is not monotone in the retirement age. */
export function solveRetireAgeFix(simulation: Simulation, baseOutcomes: PathOutcomes): Fix {
  const { startYear, birthYear, retireAge, endAge } = simulation.plan;
  const successFlags = baseOutcomes.successFlags.slice();
  const lastAge = Math.min(MAXIMUM_FIX_RETIRE_AGE, endAge);
  for (let age = Math.max(retireAge, startYear - birthYear) + 1; age <= lastAge; age++) {
    const successRate = evaluateRetireAge(simulation, age, successFlags);
    if (successRate !== null) return { field: 'retireAge', value: age, successRate };
  }
  return { field: 'retireAge', value: null, successRate: null };
}

/** Solves yearly savings or, with no working year left, the taxable balance. */
export function solveSavingsFix(simulation: Simulation, baseOutcomes: PathOutcomes): Fix {
  const { plan } = simulation;
  const { field, unit, currentValue } =
    countWorkingYears(plan) > 0
      ? { field: 'annualSavings' as const, unit: 100, currentValue: plan.annualSavings }
      : { field: 'taxableBalance' as const, unit: 1_000, currentValue: plan.balances.taxable };

  const search = createLevelSearch(simulation, (level) =>
    getFixChanges(plan, field, -level * unit),
  );
  const currentLevel = -currentValue / unit;
  recordPass(search, currentLevel, baseOutcomes);
  const solution = solveLevel(search, TARGET_SUCCESS_RATE, {
    minimum: -MAXIMUM_SAVINGS / unit,
    maximum: Math.floor(currentLevel),
    start: currentLevel,
    step: 200,
  });
  return {
    field,
    value: solution && -solution.level * unit,
    successRate: solution && solution.successRate,
  };
}
