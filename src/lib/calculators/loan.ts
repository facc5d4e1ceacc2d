import { MAXIMUM_AMOUNT_CENTS } from '../money/cents';
import { formatCents } from '../money/formatMoney';
import { formatCount, formatNumber } from '../money/formatNumber';
import { findFirstInteger } from './findFirstInteger';
import { findRoot } from './findRoot';
import { convertPercentToRatio, multiplyCents, type Ratio } from './ratio';
import { createSolved, createUnsolved, type Solution } from './solution';
import { MONTHS_PER_YEAR } from './term';
import { solvePresentValue } from './timeValue';

export const MAXIMUM_TERM_MONTHS = 480;
export const MAXIMUM_RATE_PERCENT = 30;
export const RATE_DECIMAL_COUNT = 3;

export interface Loan {
  amountCents: number;
  /** Nominal, compounded monthly. */
  annualRatePercent: number;
  termMonths: number;
  paymentCents: number;
}

export function formatRate(annualRatePercent: number): string {
  return `${formatNumber(annualRatePercent, RATE_DECIMAL_COUNT)}%`;
}

export function getMonthlyRate(annualRatePercent: number): Ratio {
  return convertPercentToRatio(annualRatePercent, MONTHS_PER_YEAR);
}

/** Returns the payment per unit borrowed, `r / (1 − (1 + r)^−n)`, as an exact fraction. */
export function calculatePaymentFactor(annualRatePercent: number, termMonths: number): Ratio {
  const rate = getMonthlyRate(annualRatePercent);
  const paymentCount = BigInt(termMonths);
  if (rate.numerator === 0n) return { numerator: 1n, denominator: paymentCount };

  const growthNumerator = (rate.denominator + rate.numerator) ** paymentCount;
  const growthDenominator = rate.denominator ** paymentCount;
  return {
    numerator: rate.numerator * growthNumerator,
    denominator: rate.denominator * (growthNumerator - growthDenominator),
  };
}

export function calculatePaymentCents(terms: Omit<Loan, 'paymentCents'>): number {
  const { amountCents, annualRatePercent, termMonths } = terms;
  return multiplyCents(amountCents, calculatePaymentFactor(annualRatePercent, termMonths));
}

/** Returns the unrounded present value of the payments, with `balloonCents` added to the last. */
export function discountPayments(terms: Omit<Loan, 'amountCents'>, balloonCents = 0): number {
  return solvePresentValue({
    payment: -terms.paymentCents,
    futureValue: -balloonCents,
    periodCount: terms.termMonths,
    ratePerPeriod: terms.annualRatePercent / 100 / MONTHS_PER_YEAR,
    paymentTiming: 'end',
  });
}

export function solveLoanPayment(terms: Omit<Loan, 'paymentCents'>): Solution<Loan> {
  return createSolved({ ...terms, paymentCents: calculatePaymentCents(terms) });
}

/** Solves for the present value of the payments, to the cent. */
export function solveLoanAmount(terms: Omit<Loan, 'amountCents'>): Solution<Loan> {
  const factor = calculatePaymentFactor(terms.annualRatePercent, terms.termMonths);
  const inverseFactor = { numerator: factor.denominator, denominator: factor.numerator };
  const nearestCents = multiplyCents(terms.paymentCents, inverseFactor);
  if (nearestCents > MAXIMUM_AMOUNT_CENTS) {
    return createUnsolved('This loan comes to $1 trillion or more. Try a smaller payment.');
  }
  // The factor of a one-month loan is above 1, so rounding the amount up can add a cent.
  const isOverPayment = multiplyCents(nearestCents, factor) > terms.paymentCents;
  return createSolved({ ...terms, amountCents: isOverPayment ? nearestCents - 1 : nearestCents });
}

function explainInsufficientPayment(paymentCents: number, interestCents: number): string {
  if (paymentCents > interestCents) return 'This payment would take more than 40 years.';
  const verb = paymentCents === interestCents ? 'only covers' : 'doesn’t cover';
  return `This payment ${verb} the ${formatCents(interestCents)} monthly interest.`;
}

/** Solves for the fewest months whose cent-rounded payment does not exceed `paymentCents`. */
export function solveLoanTerm(terms: Omit<Loan, 'termMonths'>): Solution<Loan> {
  const termMonths = findFirstInteger(
    (candidate) => calculatePaymentCents({ ...terms, termMonths: candidate }) <= terms.paymentCents,
    1,
    MAXIMUM_TERM_MONTHS,
  );
  if (termMonths !== null) return createSolved({ ...terms, termMonths });

  const interestCents = multiplyCents(terms.amountCents, getMonthlyRate(terms.annualRatePercent));
  // At a high rate, the payment of the longest term can round down to the interest alone.
  const minimumCents = Math.max(
    interestCents + 1,
    calculatePaymentCents({ ...terms, termMonths: MAXIMUM_TERM_MONTHS }),
  );
  return createUnsolved(
    `${explainInsufficientPayment(terms.paymentCents, interestCents)} Pay at least ${formatCents(minimumCents)} to finish within ${MAXIMUM_TERM_MONTHS} months.`,
  );
}

export function solveLoanRate(terms: Omit<Loan, 'annualRatePercent'>): Solution<Loan> {
  const { amountCents, termMonths, paymentCents } = terms;
  const minimumCents = calculatePaymentCents({ ...terms, annualRatePercent: 0 });
  const maximumCents = calculatePaymentCents({ ...terms, annualRatePercent: MAXIMUM_RATE_PERCENT });
  if (paymentCents < minimumCents) {
    return createUnsolved(
      `This payment won’t repay the loan in ${formatCount(termMonths, 'month')}, even at 0%. Pay at least ${formatCents(minimumCents)}.`,
    );
  }
  if (paymentCents > maximumCents) {
    return createUnsolved(
      `This payment means a rate above ${MAXIMUM_RATE_PERCENT}%. Try ${formatCents(maximumCents)} or less.`,
    );
  }
  if (paymentCents === minimumCents) return createSolved({ ...terms, annualRatePercent: 0 });

  const root = findRoot(
    (annualRatePercent) => discountPayments({ ...terms, annualRatePercent }) - amountCents,
    0,
    MAXIMUM_RATE_PERCENT,
  );
  // A payment that was rounded up at the maximum rate has its root just above the bracket.
  return createSolved({ ...terms, annualRatePercent: root ?? MAXIMUM_RATE_PERCENT });
}
