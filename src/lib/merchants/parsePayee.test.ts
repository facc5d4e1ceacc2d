import fc from 'fast-check';

import { parsePayee } from './parsePayee';
import { createPatternMatcher } from './patternMatcher';

test.each([
  ['LARKMOOR GROCERY #214', 'Larkmoor Grocery'],
  ['QUILLON FUEL 0088 SAMPLETON', 'Quillon Fuel'],
  ['SQ *PENNYFERN BAKERY', 'Pennyfern Bakery'],
  ['POS DEBIT 04/12 TST* MARROWGATE GRILL', 'Marrowgate Grill'],
  ['PURCHASE AUTHORIZED ON 04/27 OSSERY HARDWARE SAMPLETON OH CARD 0042', 'Ossery Hardware'],
  ['PURCHASE AUTHORIZED ON 04/27 OSSERY HARDWARE DENVER CO S386117 CARD 0042', 'Ossery Hardware'],
  ['CHECKCARD 0412 TINWHISTLE COFFEE SAN DIEGO CA 24692166102', 'Tinwhistle Coffee'],
  ['HALVERN LABS     PAYROLL    PPD ID: 9111111101', 'Halvern Labs Payroll'],
  ['HALVERN LABS DES:PAYROLL ID:77 INDN:A SAMPLE', 'Halvern Labs Payroll'],
  ['ACH DEPOSIT HALVERN LABS PAYROLL', 'Halvern Labs Payroll'],
  ['AMZN Mktp US*2K4AB1CD0', 'Amazon Mktp US'],
  ['NORVANE ELECTRIC CO', 'Norvane Electric Co'],
  ['7-ELEVEN 32811', '7-Eleven'],
  ["TRADER JOE'S #552", "Trader Joe's"],
  ['CVS/PHARMACY #04412', 'CVS/Pharmacy'],
  ['CAFÉ ÉTOILE', 'Café Étoile'],
  ['ONLINE PAYMENT 5512090 TO DUNMERE WATER 04/12', 'Online Payment to Dunmere Water'],
  ['CITY OF AUSTIN TX', 'City of Austin TX'],
  ['CHECK 1042', 'Check 1042'],
  ['CARD PURCHASE 88214', 'Card Purchase 88214'],
  ['iFixit', 'iFixit'],
  ['', ''],
])('displays %j as %j', (rawPayee, expectedName) => {
  expect(parsePayee(rawPayee).displayName).toBe(expectedName);
});

test.each(['Trader Joe’s', "TRADER JOE'S #552 PORTLAND OR", 'TRADER JOES 12'])(
  'normalizes %j to the pattern "trader joes"',
  (rawPayee) => {
    expect(parsePayee(rawPayee).pattern).toBe('trader joes');
  },
);

test.each(['CHECK 1042', 'DEPOSIT', 'ONLINE PAYMENT', '1042', '***'])(
  'finds no merchant in %j',
  (rawPayee) => {
    expect(parsePayee(rawPayee).pattern).toBe('');
  },
);

test('gives a pattern that matches its own payee', () => {
  const token = fc.oneof(
    fc.string({ maxLength: 8 }),
    fc.constantFrom('SQ *', '#12', '0088', 'OH', 'TO', 'ACME', 'É'),
  );
  fc.assert(
    fc.property(fc.array(token), (tokens) => {
      const { pattern, words } = parsePayee(tokens.join(' '));
      return pattern === '' || createPatternMatcher([{ pattern }])(words).length > 0;
    }),
    { seed: 1, numRuns: 2_000 },
  );
});
