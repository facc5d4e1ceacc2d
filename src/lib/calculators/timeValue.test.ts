import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/support/calculatorFixtures';

import { solveFutureValue, solvePayment, solvePeriodCount, solveRatePerPeriod } from './timeValue';

const termsArbitrary = fc.record({
  presentValue: fc.integer({ min: -300_000, max: -1 }),
  payment: fc.integer({ min: -3_000, max: 0 }),
  periodCount: fc.integer({ min: 2, max: 480 }),
  ratePerPeriod: fc.integer({ min: -100, max: 1_500 }).map((basisPoints) => basisPoints / 10_000),
  paymentTiming: fc.constantFrom('end', 'begin'),
});

test('recovers the rate of savings from their future value', () => {
  fc.assert(
    fc.property(termsArbitrary, (terms) => {
      const futureValue = solveFutureValue(terms);

      expect(solveRatePerPeriod({ ...terms, futureValue })).toBeCloseTo(terms.ratePerPeriod, 9);
    }),
    PROPERTY_OPTIONS,
  );
});

test('recovers the rate of an annuity from its payment', () => {
  fc.assert(
    fc.property(termsArbitrary, (terms) => {
      const annuity = { ...terms, futureValue: 0 };
      const payment = solvePayment(annuity);

      expect(solveRatePerPeriod({ ...annuity, payment })).toBeCloseTo(terms.ratePerPeriod, 9);
    }),
    PROPERTY_OPTIONS,
  );
});

test('finds no rate when all cash flows have the same sign', () => {
  expect(
    solveRatePerPeriod({
      presentValue: 100,
      payment: 0,
      futureValue: 0,
      periodCount: 400,
      paymentTiming: 'end',
    }),
  ).toBeNull();
});

test('finds no period count when the payment only covers the interest', () => {
  expect(
    solvePeriodCount({
      presentValue: 1_000,
      payment: -10,
      futureValue: 0,
      ratePerPeriod: 0.01,
      paymentTiming: 'end',
    }),
  ).toBeNull();
});

test('finds a rate of 0 when the cash flows cancel only up to floating-point error', () => {
  const terms = {
    presentValue: -198407,
    payment: -852.19,
    futureValue: 316009.22,
    periodCount: 138,
    paymentTiming: 'end',
  };

  expect(solveRatePerPeriod(terms)).toBeCloseTo(0, 10);
});
