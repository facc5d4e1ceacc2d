import { sum } from 'd3-array';

import type { BaseResults } from './analysis/baseResults';
import type { Fix } from './analysis/fixes';
import type { Job, JobName, JobProgress, JobResult } from './analysis/jobs';
import type { RothComparison } from './analysis/rothComparison';
import { PATH_COUNT, TARGET_SUCCESS_RATE } from './analysis/targets';
import type { SimulationPlan } from './plan';

/** The share of the progress bar that the base pass takes. */
const BASE_PASS_FRACTION = 0.35;

/** A solver rarely runs each path more often than this. */
const EXPECTED_RUNS_PER_PATH = 2;

export interface Analysis extends BaseResults {
  sustainableMonthlySpend: number | null;
  sustainableMonthlySpendWithoutFloor: number | null;
  fixes: Fix[];
  rothComparison: RothComparison | null;
}

/** An analysis whose later stages are `undefined` until they finish. */
export type PartialAnalysis = BaseResults & Partial<Analysis>;

export type JobRunner = <Name extends JobName>(
  job: Job<Name>,
  onProgress: (progress: JobProgress<Name>) => void,
) => Promise<JobResult<Name>>;

export interface AnalysisOptions {
  pathCount?: number;
  onProgress?: (fraction: number) => void;
  onStage?: (analysis: PartialAnalysis) => void;
}

/** Runs the base pass, then the solvers as concurrent jobs that start from its outcomes. */
export async function runAnalysis(
  plan: SimulationPlan,
  runJob: JobRunner,
  { pathCount = PATH_COUNT, onProgress, onStage }: AnalysisOptions = {},
): Promise<Analysis> {
  const { results, outcomes } = await runJob(
    { name: 'basePass', plan, pathCount },
    ({ pathRunCount }) => onProgress?.((BASE_PASS_FRACTION * pathRunCount) / pathCount),
  );

  let partialAnalysis: PartialAnalysis = results;
  function publishStage<Stage extends Partial<Analysis>>(stage: Stage): Stage {
    partialAnalysis = { ...partialAnalysis, ...stage };
    onStage?.(partialAnalysis);
    return stage;
  }
  publishStage(results);

  const fractionByJob = new Map<JobName, number>();
  async function runSolver<Name extends JobName>(
    job: Omit<Job<Name>, 'pathCount'>,
  ): Promise<JobResult<Name>> {
    function setFraction(fraction: number): void {
      fractionByJob.set(job.name, Math.min(1, fraction));
      onProgress?.(
        BASE_PASS_FRACTION +
          ((1 - BASE_PASS_FRACTION) * sum(fractionByJob.values())) / fractionByJob.size,
      );
    }
    setFraction(0);
    const result = await runJob({ ...job, pathCount }, ({ pathRunCount }) =>
      setFraction(pathRunCount / (EXPECTED_RUNS_PER_PATH * pathCount)),
    );
    setFraction(1);
    return result;
  }

  const spendingResults = runSolver({ name: 'spendingResults', plan, input: outcomes });

  async function solveWithoutFloor(): Promise<number | null> {
    if (!plan.floorMonthly) return (await spendingResults).sustainableMonthlySpend;
    return runSolver({ name: 'sustainableSpending', plan: { ...plan, floorMonthly: null } });
  }

  async function solveFixes(): Promise<Fix[]> {
    if (results.successRate >= TARGET_SUCCESS_RATE) return [];
    const fixes = await Promise.all([
      runSolver({ name: 'retireAgeFix', plan, input: outcomes }),
      spendingResults.then(({ spendingFix }) => spendingFix),
      runSolver({ name: 'savingsFix', plan, input: outcomes }),
    ]);
    return fixes.filter((fix) => fix !== null);
  }

  async function compareConversions(): Promise<RothComparison | null> {
    const hasConversions = plan.rothConversions.some(
      ({ year, amount }) =>
        year >= plan.startYear && year <= plan.birthYear + plan.endAge && amount > 0,
    );
    return hasConversions ? runSolver({ name: 'rothComparison', plan, input: outcomes }) : null;
  }

  const [spendingStage, noFloorStage, fixStage, rothStage] = await Promise.all([
    spendingResults.then(({ sustainableMonthlySpend }) =>
      publishStage({ sustainableMonthlySpend }),
    ),
    solveWithoutFloor().then((amount) =>
      publishStage({ sustainableMonthlySpendWithoutFloor: amount }),
    ),
    solveFixes().then((fixes) => publishStage({ fixes })),
    compareConversions().then((rothComparison) => publishStage({ rothComparison })),
  ]);
  return { ...spendingStage, ...noFloorStage, ...fixStage, ...rothStage, ...results };
}
