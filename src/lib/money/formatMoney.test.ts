import { formatCents, formatCompactDollars, formatDollars } from './formatMoney';

test('formats a negative amount with a true minus sign', () => {
  expect(formatCents(-123_456)).toBe('−$1,234.56');
});

test('formats the largest supported amount exactly', () => {
  expect(formatCents(99_999_999_999_999)).toBe('$999,999,999,999.99');
});

test('prefixes a positive amount with a plus sign on request', () => {
  expect(formatCents(470_000, { showPlusSign: true })).toBe('+$4,700.00');
});

test('uses the symbol of the currency', () => {
  expect(formatCents(500, { currency: 'EUR' })).toBe('€5.00');
});

test('omits the sign of an amount that rounds to zero', () => {
  expect(formatDollars(-0.4)).toBe('$0');
});

test.each([
  [950, '$950'],
  [40_000, '$40k'],
  [182_400, '$182k'],
  [999_900, '$1M'],
  [-1_500_000, '−$1.5M'],
])('abbreviates %d as %s', (amount, expected) => {
  expect(formatCompactDollars(amount)).toBe(expected);
});
