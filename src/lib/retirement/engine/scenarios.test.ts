import { deviation, mean, range } from 'd3-array';

import { buildSimulationPlan } from '@test/support/retirementFixtures';

import { createScenarioGenerator } from './scenarios';

function drawSeries(seriesName, overrides = {}, pathCount = 4_000) {
  const generateScenario = createScenarioGenerator(buildSimulationPlan(overrides));
  return range(pathCount).flatMap((pathIndex) => generateScenario(pathIndex)[seriesName]);
}

function calculateCorrelation(left, right) {
  const covariance = mean(left, (value, index) => value * right[index]) - mean(left) * mean(right);
  return covariance / deviation(left) / deviation(right);
}

test.each([
  ['stockReturns', 0.07, 0.17],
  ['bondReturns', 0.03, 0.06],
  ['inflationFactors', 1.025, 0.012],
])(
  'puts the normal share of %s more than 2 deviations below the mean',
  (seriesName, expectedMean, expectedDeviation) => {
    const tailShare = mean(drawSeries(seriesName), (value) =>
      Number(value < expectedMean - 2 * expectedDeviation),
    );

    // 0.0015 is 3.5 standard errors over 120,000 draws.
    expect(Math.abs(tailShare - 0.02275)).toBeLessThan(0.0015);
  },
);

test.each(['bondReturns', 'inflationFactors'])(
  'draws %s independently of stock returns',
  (seriesName) => {
    expect(
      Math.abs(calculateCorrelation(drawSeries('stockReturns'), drawSeries(seriesName))),
    ).toBeLessThan(0.01);
  },
);

test.each([1, 2, 3, 4])('draws stock returns %d years apart independently', (lag) => {
  const returns = drawSeries('stockReturns');

  expect(Math.abs(calculateCorrelation(returns.slice(lag), returns))).toBeLessThan(0.01);
});

test('keeps the draws when the plan is edited', () => {
  const editedReturns = drawSeries(
    'stockReturns',
    { stockPct: 100, retireAge: 70, endAge: 110 },
    1,
  );

  expect(editedReturns.slice(0, 30)).toEqual(drawSeries('stockReturns', {}, 1));
});

test('changes the draws with the seed', () => {
  expect(drawSeries('stockReturns', { seed: 0 }, 1)).not.toEqual(
    drawSeries('stockReturns', { seed: 1 }, 1),
  );
});
