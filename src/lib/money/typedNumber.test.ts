import fc from 'fast-check';

import { formatTypedDecimal, parseTypedDecimal, removeStaleGrouping } from './typedNumber';

test.each([
  ['1200', '1200'],
  ['1,200.50', '1200.5'],
  ['$1,200', '1200'],
  [' 6.5% ', '6.5'],
  ['.5', '0.5'],
  ['6.', '6'],
  ['−$12', '-12'],
  ['$-12', '-12'],
  ['1 200', '1200'],
  ['-0', '0'],
])('parses %j as %s on a decimal-point device', (text, expected) => {
  expect(parseTypedDecimal(text, '.')).toBe(expected);
});

test.each([
  ['6,5', '6.5'],
  ['1.200,50', '1200.5'],
  ['1.200', '1200'],
  ['1\u202f200,5 €', '1200.5'],
  ['6.5', '6.5'],
  ['$1,200.50', '1200.5'],
])('parses %j as %s on a decimal-comma device', (text, expected) => {
  expect(parseTypedDecimal(text, ',')).toBe(expected);
});

test.each(['', '.', '$', 'abc', '1,20', '0,500', '1.2.3', '1e5', '--1', '12k', '9'.repeat(41)])(
  'rejects %j',
  (text) => {
    expect(parseTypedDecimal(text, '.')).toBeNull();
  },
);

test('parses every formatted amount back to its value', () => {
  const property = fc.property(
    fc.integer({ min: -1e14, max: 1e14 }),
    fc.constantFrom('.', ','),
    fc.boolean(),
    (amountCents, separator, isGrouped) => {
      const text = formatTypedDecimal(amountCents / 100, separator, { isGrouped });
      expect(Number(parseTypedDecimal(text, separator))).toBe(amountCents / 100);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('removes group separators after a digit of a formatted amount is deleted', () => {
  expect(removeStaleGrouping('450,000', '450,00', '.')).toBe('45000');
});

test('keeps the separators of text that replaces a formatted amount', () => {
  expect(removeStaleGrouping('1,200', '6,50', '.')).toBe('6,50');
});
