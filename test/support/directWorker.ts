import type { SimulationWorker } from '@/services/simulation/simulationWorker';
import { runJobDirectly } from '@dev/fakes/runJobDirectly';

export const directWorker: SimulationWorker = {
  runJob: (job, { onProgress }) => runJobDirectly(job, onProgress),
};
