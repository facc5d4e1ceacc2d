import { detectDecimalSeparator, parseSignedCents } from './statementAmount';

test.each([
  ['($5.00)', -500],
  ['$ (5.00)', -500],
  ['5.00-', -500],
  ['- $5.00', -500],
  ['$-5', -500],
  ['5.00 CR', 500],
  ['5.00DR', -500],
  ['+5.0000', 500],
  ['.99', 99],
  ['-0.00', 0],
  ['1,234.56 USD', 123_456],
  ["1'234.56", 123_456],
  ['1,23,456.00', 12_345_600],
  ['-1.000', -100],
  ['-1.005', -101],
  ['-1.8748E+02', -18_748],
])('parses %s with a decimal point as %i cents', (text, expectedCents) => {
  expect(parseSignedCents(text, '.')).toBe(expectedCents);
});

test.each([
  ['−5,00', -500],
  ['1 200,5', 120_050],
  ['-1.000', -100_000],
  ['1.234,56 €', 123_456],
])('parses %s with a decimal comma as %i cents', (text, expectedCents) => {
  expect(parseSignedCents(text, ',')).toBe(expectedCents);
});

test.each(['', '.', '-', '12,50', '1.2.3', 'ATM 100', '03/14/2026', '1.2E+3', '--5', '5%'])(
  'rejects %j as an amount with a decimal point',
  (text) => {
    expect(parseSignedCents(text, '.')).toBeNull();
  },
);

test('takes the decimal separator from the whole column', () => {
  expect(detectDecimalSeparator(['-1.000', '12,50'])).toEqual({
    decimalSeparator: ',',
    isAmbiguous: false,
  });
});

test('reports a column that both separators parse differently', () => {
  expect(detectDecimalSeparator(['-1.000', '25']).isAmbiguous).toBe(true);
});
