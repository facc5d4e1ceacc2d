import { act, screen } from '@testing-library/react-native';

import { planTable } from '@/data/retirement/planTable';
import { updatePlan } from '@/data/retirement/planWrites';
import { readSuccessPercent, renderWithPlans, smallSampleWorker } from '@test/support/planScreens';
import { flushUpdates, pressControl } from '@test/support/renderApp';
import { readRecords } from '@test/support/testDatabase';

const runJobForever = () => new Promise(() => undefined);

function renderResults(runJob = smallSampleWorker.runJob) {
  return renderWithPlans('/plans/plan-1', [{}], { runJob });
}

test('shows the success rate while the solvers are running', async () => {
  await renderResults(jest.fn(runJobForever).mockImplementationOnce(smallSampleWorker.runJob));

  expect(screen.getByText(/of every 100 scenarios/)).toBeOnTheScreen();
});

test('aborts the job on Cancel', async () => {
  const runJob = jest.fn(runJobForever);
  await renderResults(runJob);
  await pressControl('Cancel');

  expect(runJob.mock.calls.map(([, { signal }]) => signal.aborted)).toEqual([true]);
});

test('supersedes a run when the plan changes', async () => {
  const runJob = jest.fn(runJobForever);
  const { database } = await renderResults(runJob);
  await act(() =>
    database.runTransaction((writer) => updatePlan(writer, 'plan-1', { stockPct: 70 })),
  );
  await flushUpdates();

  expect(runJob.mock.calls.map(([, { signal }]) => signal.aborted)).toEqual([true, false]);
});

test('runs again on Retry after a worker error', async () => {
  await renderResults(
    jest.fn(smallSampleWorker.runJob).mockRejectedValueOnce(new Error('out of memory')),
  );
  await pressControl('Retry');

  expect(screen.getByText(/of every 100 scenarios/)).toBeOnTheScreen();
});

test('runs an unchanged plan from the editor after Cancel', async () => {
  await renderResults(jest.fn(smallSampleWorker.runJob).mockImplementationOnce(runJobForever));
  await pressControl('Cancel');
  await pressControl('Edit plan');
  await pressControl('Run plan');

  expect(screen.getByText(/of every 100 scenarios/)).toBeOnTheScreen();
});

test('restores the plan on Undo', async () => {
  const { database } = await renderResults();
  await pressControl(/^Apply: Spend/);
  await pressControl('Undo');

  expect((await readRecords(database, planTable))[0].monthlySpend).toBe(4_000);
});

test('gives the success rate of the handle after "Use this amount"', async () => {
  await renderResults();
  await pressControl('Increase spending');
  await pressControl('Increase spending');
  await act(() => jest.advanceTimersByTimeAsync(300));
  await flushUpdates();
  const promisedText = screen.getByLabelText('Monthly spending').props['aria-valuetext'];
  await pressControl('Use this amount');

  expect(promisedText).toContain(`, ${readSuccessPercent()}% success`);
});

test('opens the editor at Social Security for a plan without a benefit', async () => {
  await renderResults();
  await pressControl('Add your benefit');

  expect(screen.getByLabelText('Your benefit at full retirement age')).toBeOnTheScreen();
});
