import type { SimulationWorker } from './simulationWorker';

/** One thread for each solver of an analysis. */
const MAXIMUM_THREAD_COUNT = 5;

/** Runs jobs in arrival order, one per thread. Threads are created on first need and reused. */
export function createWorkerPool(createThread: () => SimulationWorker): SimulationWorker {
  const idleThreads: SimulationWorker[] = [];
  const waitingJobs: ((thread: SimulationWorker) => void)[] = [];
  let threadCount = 0;

  async function acquireThread(): Promise<SimulationWorker> {
    if (idleThreads.length === 0 && threadCount < MAXIMUM_THREAD_COUNT) {
      idleThreads.push(createThread());
      threadCount++;
    }
    return idleThreads.pop() ?? new Promise((resolve) => waitingJobs.push(resolve));
  }

  function releaseThread(thread: SimulationWorker): void {
    const resumeJob = waitingJobs.shift();
    if (resumeJob) resumeJob(thread);
    else idleThreads.push(thread);
  }

  return {
    async runJob(job, options) {
      const thread = await acquireThread();
      try {
        if (options.signal.aborted) throw new Error(`job ${job.name} was cancelled`);
        return await thread.runJob(job, options);
      } finally {
        releaseThread(thread);
      }
    },
  };
}
