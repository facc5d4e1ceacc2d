import fc from 'fast-check';
import { inspect } from 'node:util';

import {
  createFieldEvaluator,
  PROPERTY_OPTIONS,
  ratePercentArbitrary,
} from '@test/support/calculatorFixtures';

import { SAVINGS_CALCULATOR } from './savingsCalculator';

const evaluateSavings = createFieldEvaluator(SAVINGS_CALCULATOR, {
  startCents: 1_000_000,
  paymentCents: 50_000,
  endCents: 10_013_364,
  annualRatePercent: 6,
  term: { unit: 'years', value: 10 },
});
const DRAWDOWN = { direction: 'withdrawal', endCents: 0 };

test.each([
  ['month', 'end', 10_013_364],
  ['month', 'begin', 10_054_334],
  ['quarter', 'end', 4_527_413],
  ['year', 'end', 2_449_887],
])('compounds each %s with deposits at its %s', (period, paymentTiming, expectedCents) => {
  expect(evaluateSavings({ period, paymentTiming, endCents: null }).result.endCents).toBe(
    expectedCents,
  );
});

test.each([
  ['start', 'startCents', 1_000_000],
  ['payment', 'paymentCents', 50_000],
  ['rate', 'annualRatePercent', 6],
  ['time', 'periodCount', 120],
])('solves for the %s', (solveFor, fieldName, expectedValue) => {
  expect(evaluateSavings({ solveFor, [fieldName]: null }).result[fieldName]).toBeCloseTo(
    expectedValue,
    4,
  );
});

test('separates contributions from growth', () => {
  expect(evaluateSavings().result.finalPoint).toMatchObject({
    contributedCents: 7_000_000,
    growthCents: 3_013_364,
  });
});

test('reports a withdrawal as a positive amount', () => {
  expect(evaluateSavings({ ...DRAWDOWN, solveFor: 'payment' }).result.paymentCents).toBe(11_102);
});

test('rounds the time up to the period that reaches the goal', () => {
  expect(
    evaluateSavings({ solveFor: 'time', endCents: 10_020_000 }).result.finalPoint.monthCount,
  ).toBe(121);
});

test('adds no period for a deposit that was rounded down to the cent', () => {
  // The exact deposit for 120 months is 122.041.
  const { result } = evaluateSavings({
    solveFor: 'time',
    startCents: 0,
    paymentCents: 12_204,
    endCents: 2_000_000,
  });

  expect(result.finalPoint.monthCount).toBe(120);
});

test('makes the last withdrawal only what is left', () => {
  expect(evaluateSavings({ ...DRAWDOWN, solveFor: 'time' }).result.finalPoint).toMatchObject({
    monthCount: 22,
    withdrawnCents: 1_056_251,
    balanceCents: 0,
  });
});

test('rejects a time that is not a whole number of periods', () => {
  const { issues } = evaluateSavings({ period: 'year', term: { unit: 'years', value: 2.5 } });

  expect(issues).toMatchObject([{ message: 'Enter whole years.' }]);
});

test.each([
  ['runs out after 21 full withdrawals', DRAWDOWN],
  ['$122.05 a month is enough', { solveFor: 'start', endCents: 2_000_000 }],
  ['you need no deposits', { solveFor: 'payment', endCents: 1_500_000 }],
  ['only grows to $18,193.97', { solveFor: 'payment', direction: 'withdrawal' }],
  ['already have more than the goal', { solveFor: 'time', endCents: 500_000 }],
  ['never grows', { solveFor: 'time', paymentCents: 0, annualRatePercent: 0 }],
  [
    '$50.00 a month, so the money never runs out',
    { ...DRAWDOWN, solveFor: 'time', paymentCents: 5_000 },
  ],
  ['more than 100 years', { solveFor: 'time', paymentCents: 1, annualRatePercent: 0 }],
  ['100% yearly return isn’t enough', { solveFor: 'rate', term: { unit: 'years', value: 1 } }],
  ['more than this at any return', { solveFor: 'rate', endCents: 100 }],
])('explains a missing answer with “%s”', (expectedText, changes) => {
  expect(evaluateSavings(changes).unsolvedReason).toContain(expectedText);
});

test('never gives NaN, Infinity or an exponent in a result or an explanation', () => {
  const centsArbitrary = fc.oneof(fc.constantFrom(0, 1, 99_999_999_999_999), fc.nat(100_000_000));
  const fieldsArbitrary = fc.record({
    solveFor: fc.constantFrom('futureValue', 'start', 'payment', 'time', 'rate'),
    direction: fc.constantFrom('deposit', 'withdrawal'),
    startCents: centsArbitrary,
    paymentCents: centsArbitrary,
    endCents: centsArbitrary,
    annualRatePercent: ratePercentArbitrary,
    term: fc.constantFrom(1, 12, 240, 1_200).map((value) => ({ unit: 'months', value })),
    period: fc.constantFrom('month', 'quarter', 'year'),
    paymentTiming: fc.constantFrom('end', 'begin'),
  });
  fc.assert(
    fc.property(fieldsArbitrary, (fields) => {
      expect(inspect(evaluateSavings(fields))).not.toMatch(/NaN|Infinity|\de\+/);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 3_000 },
  );
});
