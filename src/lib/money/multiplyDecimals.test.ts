import Big from 'big.js';
import fc from 'fast-check';

import { multiplyDecimals } from './multiplyDecimals';

test.each([
  ['1.005', 101],
  ['-0.005', -1],
  ['-0.004', 0],
])('rounds %s times 100 to %d', (factor, expected) => {
  expect(multiplyDecimals([factor, 100])).toBe(expected);
});

test('agrees with big.js on random factors', () => {
  const decimal = fc
    .tuple(fc.integer({ min: -9_999_999, max: 9_999_999 }), fc.nat(6))
    .map(([digits, scale]) => new Big(`${digits}e-${scale}`).toFixed());

  fc.assert(
    fc.property(decimal, decimal, fc.integer({ min: 1, max: 365 }), (left, right, divisor) => {
      const expected = new Big(left).times(right).div(divisor).round().toNumber() + 0;

      expect(multiplyDecimals([left, right], divisor)).toBe(expected);
    }),
    { seed: 20_270_318, numRuns: 500 },
  );
});
