import {
  readCsvFixture,
  readFixture,
  readFixturePlan,
  runTestJob,
} from '@test/support/retirementFixtures';

describe.each(Object.entries(JSON.parse(readFixture('expected.json'))))(
  '%s',
  (planName, expected) => {
    const plan = readFixturePlan(planName);
    let results;

    beforeAll(() => {
      results = runTestJob('basePass', plan, 10_000).results;
    });

    test('has the reference success rate', () => {
      expect(Math.abs(results.successRate - expected.successRate)).toBeLessThan(0.017);
    });

    test('has the reference success rate in the worst decile', () => {
      const [successRate] = results.downMarket.decileSuccessRates;

      expect(Math.abs(successRate - expected.worstDecileSuccessRate)).toBeLessThan(0.055);
    });

    test('has the reference cut frequency', () => {
      expect(Math.abs((results.floor?.cutFrequency ?? 0) - expected.cutFrequency)).toBeLessThan(
        0.01,
      );
    });

    test('has the reference Sustainable Spending', () => {
      const amount = runTestJob('sustainableSpending', plan, 10_000);

      expect(Math.abs(amount / expected.sustainableMonthlySpend - 1)).toBeLessThan(0.03);
    });

    test('matches the reference yearly table within $1 when the deviations are 0', () => {
      const assumptions = { ...plan.assumptions, stockSdPct: 0, bondSdPct: 0, inflationSdPct: 0 };
      const expectedRows = readCsvFixture(`${planName}.yearly.csv`).map((row) =>
        Object.fromEntries(
          Object.entries(row).map(([column, value]) => [column, expect.closeTo(value, 0)]),
        ),
      );

      expect(runTestJob('yearlyTable', { ...plan, assumptions }, 10, 0)).toMatchObject(
        expectedRows,
      );
    });
  },
);
