import { useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Job, JobName, JobProgress, JobResult } from '@/lib/retirement/analysis/jobs';
import { PATH_COUNT } from '@/lib/retirement/analysis/targets';

import { useServices } from '../app/useServices';

const RESULT_CACHE_DURATION_MS = 10 * 60_000;

type JobRequest<Name extends JobName> = Omit<Job<Name>, 'name' | 'pathCount'> & {
  pathCount?: number;
};

export interface JobStatus {
  hasError: boolean;
  retryJobs: () => void;
}

interface JobResults<Name extends JobName> extends JobStatus {
  /** One per request; `undefined` until its job finishes. */
  results: (JobResult<Name> | undefined)[];
}

/** Runs one job per request on the worker. Leaving the screen cancels the unfinished jobs. */
export function useJobResults<Name extends JobName>(
  name: Name,
  requests: JobRequest<Name>[],
  onProgress?: (progress: JobProgress<Name>) => void,
): JobResults<Name> {
  const { simulationWorker } = useServices();
  const queries = useQueries({
    // A query without subscribers aborts its signal.
    subscribed: useIsFocused(),
    queries: requests.map((request, index) => ({
      // The index keeps the keys of equal requests distinct, as useQueries requires.
      queryKey: ['simulation', name, index, request],
      queryFn: ({ signal }: { signal: AbortSignal }) =>
        simulationWorker.runJob(
          { name, pathCount: PATH_COUNT, ...request },
          { signal, onProgress: (progress) => onProgress?.(progress) },
        ),
      gcTime: RESULT_CACHE_DURATION_MS,
      meta: { readsDatabase: false },
    })),
  });
  const failedQueries = queries.filter(({ isError }) => isError);
  return {
    results: queries.map(({ data }) => data as JobResult<Name> | undefined),
    hasError: failedQueries.length > 0,
    retryJobs: () => failedQueries.forEach((query) => void query.refetch()),
  };
}
