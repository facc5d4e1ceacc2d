import { buildSimulationPlan } from '@test/support/retirementFixtures';

import {
  describeEarlyYears,
  describeFallbackIncome,
  describeFloorEffect,
  describeHistoryGap,
  describeSuccess,
} from './resultText';

test.each([
  [1, 'In all 10,000 scenarios, your savings last to age 95.'],
  [0.9996, 'In 99 of every 100 scenarios, your savings last to age 95.'],
  [0.004, 'In fewer than 1 of every 100 scenarios, your savings last to age 95.'],
])('describes a success rate of %d', (successRate, expected) => {
  expect(describeSuccess(successRate, 95)).toBe(expected);
});

test.each([
  ['your first 5 retired years', { retireAge: 67 }],
  ['your first 3 retired years', { retireAge: 67, endAge: 69 }],
  ['the next 5 years', { retireAge: 60 }],
  ['the current year', { retireAge: 60, endAge: 65 }],
])('names the early years "%s" at age 65 with %j', (expected, ages) => {
  expect(describeEarlyYears(buildSimulationPlan(ages))).toBe(expected);
});

test('names the part of Sustainable Spending that depends on cuts', () => {
  expect(describeFloorEffect(4_000, 5_600, 5_100)).toMatch(/^\$500 a month/);
});

test('does not suggest a floor when no spending is sustainable', () => {
  expect(describeFloorEffect(null, null, null)).toMatch(/^No amount of spending/);
});

test('says that cuts add nothing when both amounts are equal and above the floor', () => {
  expect(describeFloorEffect(4_000, 5_100, 5_100)).toMatch(/^Cutting back doesn’t raise/);
});

test.each([
  [0.94, 'History reads higher'],
  [0.7, 'US stocks averaged'],
  [0.6, 'History reads lower'],
])('explains a historical rate of %d against a simulated 0.7', (historicalRate, expected) => {
  expect(describeHistoryGap(historicalRate, 0.7, 7)).toMatch(new RegExp(`^${expected}`));
});

test('names the age at which income starts when savings run out before it', () => {
  const years = [
    { age: 66, fundedRate: 0.4, monthlyIncome: 0 },
    { age: 67, fundedRate: 0.3, monthlyIncome: 2_100 },
  ];

  expect(describeFallbackIncome({ medianFailureAge: 66, years })).toBe(
    'This plan has no income to fall back on until age 67, when $2,100 a month starts.',
  );
});
