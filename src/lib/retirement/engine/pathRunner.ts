'worklet';

import type { SimulationPlan } from '../plan';
import type { PathState } from './pathState';
import type { ScenarioGenerator } from './scenarios';
import { buildSchedule } from './schedule';
import { simulatePath } from './simulatePath';

/** The scenarios of one job. */
export interface Simulation {
  plan: SimulationPlan;
  pathCount: number;
  /** Also counts toward the job's progress, and throws when the job is cancelled. */
  drawScenario: ScenarioGenerator;
}

/** Changes that leave the markets of a path as they are. */
export type PlanChanges = Partial<
  Pick<
    SimulationPlan,
    'retireAge' | 'monthlySpend' | 'annualSavings' | 'balances' | 'rothConversions'
  >
>;

/** Returns a function that runs one path of the simulation's plan, with `changes` applied. */
export function createPathRunner(
  simulation: Simulation,
  changes: PlanChanges,
): (pathIndex: number) => PathState {
  const plan = { ...simulation.plan, ...changes };
  const schedule = buildSchedule(plan);
  return (pathIndex) => simulatePath(plan, schedule, simulation.drawScenario(pathIndex));
}
