import { sum } from 'd3-array';
import fc from 'fast-check';

import { loanArbitrary, PROPERTY_OPTIONS } from '@test/support/calculatorFixtures';

import { amortizeLoan, findCrossoverYear, groupScheduleByYear } from './amortization';

const LOAN = {
  amountCents: 20_000_000,
  annualRatePercent: 6,
  termMonths: 360,
  paymentCents: 119_910,
};

test('stays exact to the cent for the largest loan', () => {
  // The expected values come from Python's exact fractions.
  const schedule = amortizeLoan({
    amountCents: 99_999_999_999_999,
    annualRatePercent: 29.999,
    termMonths: 480,
    paymentCents: 2_499_934_475_797,
  });

  expect(schedule).toMatchObject({
    totalInterestCents: 1_099_968_549_712_629,
    finalPaymentCents: 2_499_935_805_865,
  });
});

test('shortens the schedule with an extra monthly payment', () => {
  const schedule = amortizeLoan(LOAN, { extraMonthlyCents: 10_000, oneTimePayments: [] });

  expect(schedule.months).toHaveLength(295);
});

test('adds one-time payments of the same month together', () => {
  const oneTimePayments = [
    { amountCents: 400_000, monthNumber: 12 },
    { amountCents: 600_000, monthNumber: 12 },
  ];

  const schedule = amortizeLoan(LOAN, { extraMonthlyCents: 0, oneTimePayments });

  expect(schedule.months[11].paymentCents).toBe(1_119_910);
});

test('limits an extra payment to what is owed', () => {
  const schedule = amortizeLoan(LOAN, { extraMonthlyCents: 50_000_000, oneTimePayments: [] });

  expect(schedule.months).toMatchObject([{ paymentCents: 20_100_000, balanceCents: 0 }]);
});

test('groups a partial last year on its own', () => {
  const schedule = amortizeLoan({
    amountCents: 1_400,
    annualRatePercent: 0,
    termMonths: 14,
    paymentCents: 100,
  });

  expect(groupScheduleByYear(schedule)).toMatchObject([
    { yearNumber: 1, principalCents: 1_200, balanceCents: 200 },
    { yearNumber: 2, principalCents: 200, balanceCents: 0 },
  ]);
});

test('finds the year in which principal overtakes interest', () => {
  expect(findCrossoverYear(groupScheduleByYear(amortizeLoan(LOAN)))).toBe(19);
});

test('principal adds up to the amount, with or without extra payments', () => {
  const extraPaymentsArbitrary = fc.record({
    extraMonthlyCents: fc.constantFrom(0, 1, 25_000),
    oneTimePayments: fc.array(
      fc.record({ amountCents: fc.nat(5_000_000), monthNumber: fc.integer({ min: 1, max: 480 }) }),
      { maxLength: 2 },
    ),
  });
  fc.assert(
    fc.property(loanArbitrary, extraPaymentsArbitrary, (loan, extraPayments) => {
      const { months } = amortizeLoan(loan, extraPayments);

      expect(sum(months, ({ principalCents }) => principalCents)).toBe(loan.amountCents);
    }),
    PROPERTY_OPTIONS,
  );
});
