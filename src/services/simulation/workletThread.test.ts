import { buildSimulationPlan, runTestJob } from '@test/support/retirementFixtures';

import { createWorkletThread } from './workletThread';

// The stand-in runtime evaluates the serialized worklet in an empty context, one microtask later.
jest.mock('react-native-worklets', () => jest.requireActual('@test/support/serializingWorklets'));

const job = { name: 'successRate', plan: buildSimulationPlan(), pathCount: 1_000 };

function startJob(onProgress = () => undefined) {
  const controller = new AbortController();
  return {
    controller,
    result: createWorkletThread().runJob(job, { signal: controller.signal, onProgress }),
  };
}

test('gives the result of a direct call', async () => {
  expect(await startJob().result).toBe(runTestJob(job.name, job.plan, job.pathCount));
});

test('reports progress every 500 paths', async () => {
  const onProgress = jest.fn();
  await startJob(onProgress).result;

  expect(onProgress.mock.calls).toEqual([[{ pathRunCount: 500 }], [{ pathRunCount: 1_000 }]]);
});

test('rejects when the signal aborts', async () => {
  const { controller, result } = startJob();
  controller.abort();

  await expect(result).rejects.toThrow('job successRate was cancelled');
});
