import { createWorkerPool } from './workerPool';

function runJobs(pool, jobCount, signal = new AbortController().signal) {
  return Promise.allSettled(
    Array.from({ length: jobCount }, () => pool.runJob({ name: 'successRate' }, { signal })),
  );
}

test('creates at most 5 threads', async () => {
  const createThread = jest.fn(() => ({ runJob: async () => 1 }));
  await runJobs(createWorkerPool(createThread), 12);

  expect(createThread).toHaveBeenCalledTimes(5);
});

test('runs the queued jobs after a job fails', async () => {
  const runJob = jest.fn().mockRejectedValue(new Error('job failed'));
  await runJobs(
    createWorkerPool(() => ({ runJob })),
    12,
  );

  expect(runJob).toHaveBeenCalledTimes(12);
});

test('skips a job that was cancelled while it waited', async () => {
  const runJob = jest.fn();
  const controller = new AbortController();
  const jobs = runJobs(
    createWorkerPool(() => ({ runJob })),
    12,
    controller.signal,
  );
  controller.abort();
  await jobs;

  expect(runJob).not.toHaveBeenCalled();
});
