import { createContext, runInContext } from 'node:vm';

import { runJobDirectly } from '@dev/fakes/runJobDirectly';
import { rebuildWorklet } from '@test/support/rebuildWorklet';
import { readFixturePlan, runTestJob } from '@test/support/retirementFixtures';

import { runAnalysis } from '../runAnalysis';
import { executeJob } from './jobs';

const plan = readFixturePlan('mid-career-couple');

describe('rebuilt from its serialized form in an empty context', () => {
  const context = createContext();
  const executeWorkletJob = rebuildWorklet(executeJob, (code) => runInContext(code, context));
  const runWorkletJob = async (job) => executeWorkletJob(job, () => undefined);

  test('gives the analysis of a direct call', async () => {
    const options = { pathCount: 200 };

    expect(await runAnalysis(plan, runWorkletJob, options)).toEqual(
      await runAnalysis(plan, runJobDirectly, options),
    );
  });

  test.each([
    { name: 'spendingCurve', input: [5_000, 6_000, 7_000] },
    { name: 'downMarketSuccessRate' },
    { name: 'downMarketSpending' },
    { name: 'historicalReplay' },
    { name: 'yearlyTable', input: 0 },
  ])('gives the $name of a direct call', async (fields) => {
    const job = { ...fields, plan, pathCount: 100 };

    expect(await runWorkletJob(job)).toEqual(await runJobDirectly(job));
  });
});

test('stops when reportProgress throws', () => {
  const cancelJob = () => {
    throw new Error('cancelled');
  };

  expect(() => executeJob({ name: 'basePass', plan, pathCount: 10_000 }, cancelJob)).toThrow(
    'cancelled',
  );
});

test('gives each point of the spending curve the success rate of a full pass', () => {
  const amounts = [4_000, 5_000, 6_000, 7_000, 8_000];
  const expected = amounts.map((monthlySpend) => ({
    monthlySpend,
    successRate: runTestJob('successRate', { ...plan, monthlySpend }, 500),
  }));

  expect(runTestJob('spendingCurve', plan, 500, amounts)).toEqual(expected);
});

test('gives the worst decile the success rate that it has in the base pass', () => {
  const [expected] = runTestJob('basePass', plan, 1_000).results.downMarket.decileSuccessRates;

  expect(runTestJob('downMarketSuccessRate', plan, 1_000)).toBe(expected);
});

test('solves the spending at which 85% of the worst decile succeeds', () => {
  const monthlySpend = runTestJob('downMarketSpending', plan, 1_000);

  expect(runTestJob('downMarketSuccessRate', { ...plan, monthlySpend }, 1_000)).toBe(0.85);
});

test('replays the four percent rule with 65 successes in 69 start years', () => {
  expect(runTestJob('historicalReplay', readFixturePlan('four-percent-rule'), 10)).toMatchObject({
    successRate: expect.closeTo(65 / 69, 9),
    failedStartYears: [1965, 1966, 1968, 1969],
  });
});
