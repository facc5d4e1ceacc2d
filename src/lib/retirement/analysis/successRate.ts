'worklet';

import { createPathRunner, type PlanChanges, type Simulation } from '../engine/pathRunner';
import { countPlanYears } from '../engine/schedule';
import {
  createPathOutcomes,
  getSuccessRate,
  recordOutcome,
  type PathOutcomes,
} from './pathOutcomes';

/** Runs every path once. */
export function runPass(simulation: Simulation, changes: PlanChanges): PathOutcomes {
  const runPath = createPathRunner(simulation, changes);
  const yearCount = countPlanYears(simulation.plan);
  const outcomes = createPathOutcomes(simulation.pathCount);
  for (let pathIndex = 0; pathIndex < simulation.pathCount; pathIndex++) {
    recordOutcome(outcomes, pathIndex, runPath(pathIndex), yearCount);
  }
  return outcomes;
}

export function calculateSuccessRate(simulation: Simulation): number {
  return getSuccessRate(runPass(simulation, {}));
}
