import { savePlanResult } from '@/data/retirement/planResults';
import { convertToCalendarDate } from '@/lib/dates/calendarDate';
import type { SimulationPlan } from '@/lib/retirement/plan';
import { runAnalysis, type AnalysisOptions, type JobRunner } from '@/lib/retirement/runAnalysis';

import type { Services } from '../services';

/** Runs the analysis of a plan on the worker and stores it as the plan's last result. */
export async function analyzePlan(
  { database, simulationWorker }: Services,
  planId: string,
  plan: SimulationPlan,
  { signal, ...analysisOptions }: AnalysisOptions & { signal: AbortSignal },
): Promise<void> {
  const runJob: JobRunner = (job, onProgress) =>
    simulationWorker.runJob(job, { signal, onProgress });
  const analysis = await runAnalysis(plan, runJob, analysisOptions);
  if (signal.aborted) return;
  const runDate = convertToCalendarDate(Date.now());
  await database.runTransaction((writer) =>
    savePlanResult(writer, planId, { plan, runDate, analysis }),
  );
}
