import type { Job, JobName, JobProgress, JobResult } from '@/lib/retirement/analysis/jobs';

export interface JobOptions<Name extends JobName> {
  signal: AbortSignal;
  onProgress: (progress: JobProgress<Name>) => void;
}

export interface SimulationWorker {
  /** Runs `job` off the UI thread. Rejects when the job throws or `signal` aborts it. */
  runJob<Name extends JobName>(job: Job<Name>, options: JobOptions<Name>): Promise<JobResult<Name>>;
}
