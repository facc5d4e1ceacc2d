import { range } from 'd3-array';
import fc from 'fast-check';

import { runJobDirectly } from '@dev/fakes/runJobDirectly';
import {
  buildSimulationPlan,
  planArbitrary,
  readFixturePlan,
  runTestJob,
} from '@test/support/retirementFixtures';

import { getFixChanges } from './analysis/fixes';
import { runAnalysis } from './runAnalysis';

const PATH_COUNT = 500;

function analyzePlan(plan, options = {}) {
  return runAnalysis(plan, runJobDirectly, { pathCount: PATH_COUNT, ...options });
}

function runFullPass(plan, changes) {
  return runTestJob('successRate', { ...plan, ...changes }, PATH_COUNT);
}

/** Lists the values between a fix and the plan that must not reach the target. */
function listSmallerFixValues(plan, { field, value }) {
  if (field === 'retireAge')
    return range(Math.max(plan.retireAge, plan.startYear - plan.birthYear) + 1, value);
  return [value + { monthlySpend: 1, annualSavings: -100, taxableBalance: -1_000 }[field]];
}

describe('random plans', () => {
  let cases;
  let fixCases;

  beforeAll(async () => {
    const plans = fc.sample(planArbitrary, { seed: 3, numRuns: 25 });
    cases = await Promise.all(plans.map(async (plan) => ({ plan, ...(await analyzePlan(plan)) })));
    fixCases = cases.flatMap(({ plan, fixes }) =>
      fixes.filter(({ value }) => value !== null).map((fix) => ({ plan, fix })),
    );
  });

  test('reach 85% at their Sustainable Spending', () => {
    const successRates = cases
      .filter(({ sustainableMonthlySpend }) => sustainableMonthlySpend !== null)
      .map(({ plan, sustainableMonthlySpend }) =>
        runFullPass(plan, { monthlySpend: sustainableMonthlySpend }),
      );

    expect(Math.min(...successRates)).toBe(0.85);
  });

  test('miss 85% at one dollar above their Sustainable Spending', () => {
    const successRates = cases.map(({ plan, sustainableMonthlySpend }) =>
      runFullPass(plan, { monthlySpend: (sustainableMonthlySpend ?? -1) + 1 }),
    );

    expect(Math.max(...successRates)).toBe(0.848);
  });

  test('have fixes that promise 80% or more', () => {
    expect(Math.min(...fixCases.map(({ fix }) => fix.successRate))).toBe(0.8);
  });

  test('have exactly the promised success rate after a fix', () => {
    const successRates = fixCases.map(({ plan, fix }) =>
      runFullPass(plan, getFixChanges(plan, fix.field, fix.value)),
    );

    expect(successRates).toEqual(fixCases.map(({ fix }) => fix.successRate));
  });

  test('miss 80% after any smaller change than a fix', () => {
    const successRates = fixCases.flatMap(({ plan, fix }) =>
      listSmallerFixValues(plan, fix).map((value) =>
        runFullPass(plan, getFixChanges(plan, fix.field, value)),
      ),
    );

    expect(Math.max(...successRates)).toBe(0.798);
  });
});

test('gives the same result for the same seed', async () => {
  const property = fc.asyncProperty(planArbitrary, async (plan) => {
    expect(await analyzePlan(plan, { pathCount: 50 })).toEqual(
      await analyzePlan(plan, { pathCount: 50 }),
    );
  });
  await fc.assert(property, { seed: 4, numRuns: 5 });
});

test.each([
  [
    'zero balances',
    () => ({ balances: { taxable: 0, traditional: 0, roth: 0 }, annualSavings: 0 }),
  ],
  ['an already retired person', () => ({ retireAge: 30 })],
  [
    'endAge equal to the current age',
    ({ birthYear }) => ({ retireAge: 2027 - birthYear, endAge: 2027 - birthYear }),
  ],
])('gives only finite numbers for %s', async (_description, getChanges) => {
  const property = fc.asyncProperty(planArbitrary, async (plan) => {
    const analysis = await analyzePlan({ ...plan, ...getChanges(plan) }, { pathCount: 20 });
    expect(fc.stringify(analysis)).not.toMatch(/NaN|Infinity|undefined/i);
  });
  await fc.assert(property, { seed: 5, numRuns: 10 });
});

test('publishes the success rate before any solver result', async () => {
  const onStage = jest.fn();
  await analyzePlan(readFixturePlan('mid-career-couple'), { onStage });

  expect(Object.keys(onStage.mock.calls[0][0])).toEqual([
    'successRate',
    'floor',
    'downMarket',
    'shortfall',
    'balancePercentiles',
    'pathIndexByPercentile',
  ]);
});

test('offers no fixes at 80% or above', async () => {
  expect((await analyzePlan(buildSimulationPlan({ monthlySpend: 2_000 }))).fixes).toEqual([]);
});

test('has no Sustainable Spending when other costs alone fail the plan', async () => {
  const analysis = await analyzePlan(buildSimulationPlan({ medicareAnnual: 200_000 }));

  expect(analysis.sustainableMonthlySpend).toBeNull();
});
