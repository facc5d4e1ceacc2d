import {
  createSynchronizable,
  createWorkletRuntime,
  runOnRuntimeAsync,
  scheduleOnRN,
  type Synchronizable,
} from 'react-native-worklets';

import {
  executeJob,
  type Job,
  type JobName,
  type JobProgress,
  type JobResult,
} from '@/lib/retirement/analysis/jobs';

import type { JobOptions, SimulationWorker } from './simulationWorker';

function executeJobOnRuntime<Name extends JobName>(
  job: Job<Name>,
  isCancelled: Synchronizable<boolean>,
  onProgress: (progress: JobProgress<Name>) => void,
): JobResult<Name> {
  'worklet';
  return executeJob(job, (progress) => {
    if (isCancelled.getDirty()) throw new Error(`job ${job.name} was cancelled`);
    scheduleOnRN(onProgress, progress);
  });
}

/** Makes a runtime unpack the engine, which this worklet captures. */
function unpackEngine(): string {
  'worklet';
  return typeof executeJobOnRuntime;
}

/**
 * react-native-worklets caches a worklet for the first runtime that unpacks it, without a lock.
 * Every job awaits that first unpacking, so that two threads cannot write the cache at once.
 */
let firstUnpacking: Promise<unknown> | undefined;

/** Creates a worklet runtime, which has its own thread and heap. */
export function createWorkletThread(): SimulationWorker {
  const runtime = createWorkletRuntime({ name: 'simulation' });
  firstUnpacking ??= runOnRuntimeAsync(runtime, unpackEngine);
  return {
    async runJob<Name extends JobName>(job: Job<Name>, { signal, onProgress }: JobOptions<Name>) {
      const isCancelled = createSynchronizable(false);
      const cancelJob = (): void => isCancelled.setBlocking(true);
      signal.addEventListener('abort', cancelJob);
      try {
        await firstUnpacking;
        return await runOnRuntimeAsync(
          runtime,
          executeJobOnRuntime<Name>,
          job,
          isCancelled,
          onProgress,
        );
      } finally {
        signal.removeEventListener('abort', cancelJob);
      }
    },
  };
}
