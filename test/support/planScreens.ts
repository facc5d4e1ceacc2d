import { screen } from '@testing-library/react-native';

import { saveRecords } from '@/data/records/writeRecords';
import { planTable } from '@/data/retirement/planTable';
import type { RetirementPlan } from '@/lib/retirement/plan';
import type { Services } from '@/services/services';
import type { SimulationWorker } from '@/services/simulation/simulationWorker';
import { runJobDirectly } from '@dev/fakes/runJobDirectly';

import { flushUpdates, renderApp } from './renderApp';
import { buildPlanRecord } from './retirementFixtures';

/** Runs every job on 200 paths, for tests that do not depend on the path count. */
export const smallSampleWorker: SimulationWorker = {
  runJob: (job, { onProgress }) => runJobDirectly({ ...job, pathCount: 200 }, onProgress),
};

/** Starts the app at `url` with one stored plan per item of `plans`. The first has the id `plan-1`. */
export async function renderWithPlans(
  url: string,
  plans: Partial<RetirementPlan>[] = [{}],
  simulationWorker = smallSampleWorker,
): Promise<Services> {
  const records = plans.map((overrides, index) =>
    buildPlanRecord({ id: `plan-${index + 1}`, ...overrides }),
  );
  const services = await renderApp(url, {
    seedDatabase: (writer) => saveRecords(writer, planTable, records),
    services: { simulationWorker },
  });
  await flushUpdates();
  return services;
}

/** Reads the percentage in the verdict of the Results screen. */
export function readSuccessPercent(): number {
  return Number(screen.getByText(/^In \d+ of every 100 scenarios/).props.children.split(' ')[1]);
}
