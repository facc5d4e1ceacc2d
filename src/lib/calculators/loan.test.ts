import fc from 'fast-check';

import { loanArbitrary, PROPERTY_OPTIONS } from '@test/support/calculatorFixtures';

import { calculatePaymentCents, solveLoanAmount, solveLoanRate, solveLoanTerm } from './loan';

const LOAN = {
  amountCents: 20_000_000,
  annualRatePercent: 6,
  termMonths: 360,
  paymentCents: 119_910,
};
const INTEREST_FREE_LOAN = {
  amountCents: 1_200_000,
  annualRatePercent: 0,
  termMonths: 48,
  paymentCents: 25_000,
};

test('rounds a payment of exactly half a cent up', () => {
  // 100.00 × (1 + 0.06% / 12) = 100.005.
  expect(
    calculatePaymentCents({ amountCents: 10_000, annualRatePercent: 0.06, termMonths: 1 }),
  ).toBe(10_001);
});

test('solves 360 months, not 361, for a payment that was rounded down', () => {
  expect(solveLoanTerm({ ...LOAN, termMonths: undefined }).value.termMonths).toBe(360);
});

test.each([
  ['amountCents', solveLoanAmount],
  ['termMonths', solveLoanTerm],
  ['annualRatePercent', solveLoanRate],
])('solves %s of an interest-free loan', (fieldName, solveLoan) => {
  expect(solveLoan({ ...INTEREST_FREE_LOAN, [fieldName]: undefined }).value).toEqual(
    INTEREST_FREE_LOAN,
  );
});

test('solves a rate of 0 when the interest-free payment was rounded down', () => {
  expect(
    solveLoanRate({ amountCents: 100_000, termMonths: 3, paymentCents: 33_333 }).value
      .annualRatePercent,
  ).toBe(0);
});

test.each([
  [90_000, 'This payment doesn’t cover the $1,000.00 monthly interest.'],
  [100_000, 'This payment only covers the $1,000.00 monthly interest.'],
  [105_000, 'This payment would take more than 40 years.'],
])('explains why %i cents a month has no term', (paymentCents, cause) => {
  expect(solveLoanTerm({ ...LOAN, paymentCents }).reason).toBe(
    `${cause} Pay at least $1,100.43 to finish within 480 months.`,
  );
});

test('names the lowest payment when the rate would be negative', () => {
  expect(solveLoanRate({ ...LOAN, paymentCents: 50_000 }).reason).toContain('at least $555.56');
});

test('names the highest payment when the rate would exceed 30%', () => {
  expect(solveLoanRate({ ...LOAN, paymentCents: 600_000 }).reason).toContain('$5,000.69 or less');
});

test('refuses a solved amount of 1 trillion or more', () => {
  expect(solveLoanAmount({ ...LOAN, paymentCents: 1e13 }).reason).toContain('$1 trillion');
});

test.each([
  ['amount', solveLoanAmount],
  ['rate', solveLoanRate],
])('a solved %s gives the payment back', (_, solveLoan) => {
  fc.assert(
    fc.property(loanArbitrary, (loan) => {
      expect(calculatePaymentCents(solveLoan(loan).value)).toBe(loan.paymentCents);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a solved term is the fewest months whose payment does not exceed the given one', () => {
  fc.assert(
    fc.property(loanArbitrary, fc.nat(5_000), (loan, surplusCents) => {
      const paymentCents = loan.paymentCents + surplusCents;
      const { termMonths } = solveLoanTerm({ ...loan, paymentCents }).value;
      fc.pre(termMonths > 1);

      expect(calculatePaymentCents({ ...loan, termMonths })).toBeLessThanOrEqual(paymentCents);
      expect(calculatePaymentCents({ ...loan, termMonths: termMonths - 1 })).toBeGreaterThan(
        paymentCents,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('suggests more than the interest when the 480-month payment rounds down to it', () => {
  const terms = { amountCents: 90_000, annualRatePercent: 29.99, paymentCents: 2_000 };

  expect(solveLoanTerm(terms).reason).toContain('$22.49 monthly interest. Pay at least $22.50');
});
