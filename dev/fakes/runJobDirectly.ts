import {
  executeJob,
  type Job,
  type JobName,
  type JobProgress,
  type JobResult,
} from '@/lib/retirement/analysis/jobs';

/** Runs a simulation job on the calling thread, for tests and command-line tools. */
export async function runJobDirectly<Name extends JobName>(
  job: Job<Name>,
  onProgress?: (progress: JobProgress<Name>) => void,
): Promise<JobResult<Name>> {
  return executeJob(job, (progress) => onProgress?.(progress));
}
