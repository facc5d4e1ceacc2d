'worklet';

import type { Simulation } from '../engine/pathRunner';
import { createScenarioGenerator } from '../engine/scenarios';
import type { SimulationPlan } from '../plan';
import { runBasePass } from './baseResults';
import { calculateDownMarketSuccessRate, solveDownMarketSpending } from './downMarket';
import { solveRetireAgeFix, solveSavingsFix } from './fixes';
import { replayHistory } from './historicalReplay';
import { compareRothConversions } from './rothComparison';
import { calculateSpendingCurve, solveSpendingResults, solveSustainableSpending } from './spending';
import { calculateSuccessRate } from './successRate';
import { buildScenarioTable } from './yearlyTable';

const PATHS_PER_CHECKPOINT = 500;

const JOB_FUNCTIONS = {
  basePass: runBasePass,
  spendingResults: solveSpendingResults,
  sustainableSpending: solveSustainableSpending,
  retireAgeFix: solveRetireAgeFix,
  savingsFix: solveSavingsFix,
  rothComparison: compareRothConversions,
  successRate: calculateSuccessRate,
  spendingCurve: calculateSpendingCurve,
  downMarketSuccessRate: calculateDownMarketSuccessRate,
  downMarketSpending: solveDownMarketSpending,
  historicalReplay: replayHistory,
  yearlyTable: buildScenarioTable,
};

export type JobName = keyof typeof JOB_FUNCTIONS;
export type JobInput<Name extends JobName> = Parameters<(typeof JOB_FUNCTIONS)[Name]>[1];
export type JobResult<Name extends JobName> = ReturnType<(typeof JOB_FUNCTIONS)[Name]>;

/** One unit of work for a thread. A job and its result are plain data. */
export interface Job<Name extends JobName = JobName> {
  name: Name;
  plan: SimulationPlan;
  /** A multiple of 10. */
  pathCount: number;
  /** The second parameter of the job's function. */
  input?: JobInput<Name>;
}

export interface JobProgress<Name extends JobName = JobName> {
  pathRunCount: number;
  partialResult?: JobResult<Name>;
}

/** @param reportProgress - Called regularly. It throws to cancel the job. */
export function executeJob<Name extends JobName>(
  job: Job<Name>,
  reportProgress: (progress: JobProgress<Name>) => void,
): JobResult<Name> {
  const generateScenario = createScenarioGenerator(job.plan);
  let pathRunCount = 0;
  const simulation: Simulation = {
    plan: job.plan,
    pathCount: job.pathCount,
    drawScenario: (pathIndex) => {
      pathRunCount++;
      if (pathRunCount % PATHS_PER_CHECKPOINT === 0) reportProgress({ pathRunCount });
      return generateScenario(pathIndex);
    },
  };

  // TypeScript cannot correlate the function of a generic name with that name's input and result.
  const jobFunction = JOB_FUNCTIONS[job.name] as (...parameters: unknown[]) => JobResult<Name>;
  return jobFunction(simulation, job.input, (partialResult: JobResult<Name>) =>
    reportProgress({ pathRunCount, partialResult }),
  );
}
