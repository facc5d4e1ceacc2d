import type { SimulationWorker } from '@/services/simulation/simulationWorker';

/** Runs each job in a Web Worker of its own, which cancellation terminates. */
export const webWorkerThread: SimulationWorker = {
  async runJob(job, { signal, onProgress }) {
    const worker = new Worker(new URL('./simulation.worker', window.location.href));
    try {
      return await new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error(`job ${job.name} was cancelled`)));
        worker.onerror = ({ message }): void => reject(new Error(message));
        worker.onmessage = ({ data }): void =>
          data.progress ? onProgress(data.progress) : resolve(data.result);
        worker.postMessage(job);
      });
    } finally {
      worker.terminate();
    }
  },
};
