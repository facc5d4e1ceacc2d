// Private mortgage insurance (PMI) on a conventional loan, under 12 U.S.C. 4902.
import { countPaymentsToBalance } from './amortization';
import type { LoanResult } from './loanResult';
import { calculatePercentOfCents } from './ratio';

const EXEMPT_DOWN_PAYMENT_PERCENT = 20;
const CANCELLATION_BALANCE_PERCENT = 80;
const TERMINATION_BALANCE_PERCENT = 78;

export interface PmiPeriod {
  /** The number of payments that include PMI. */
  paymentCount: number;
  endReason: 'balance' | 'midpoint' | 'payoff';
  /** `paymentCount` without extra payments. */
  scheduledPaymentCount: number;
  /** The number of payments after which the borrower may request cancellation. */
  cancellationPaymentCount: number;
}

export function isPmiRequired(priceCents: number, downPaymentCents: number): boolean {
  return downPaymentCents < calculatePercentOfCents(priceCents, EXEMPT_DOWN_PAYMENT_PERCENT);
}

/**
 * PMI ends when the lender's schedule reaches 78% of the price, or after the midpoint of the term.
 * Extra payments move neither date. They bring forward the right to cancel at 80%, and the payoff.
 */
export function calculatePmiPeriod(result: LoanResult, priceCents: number): PmiPeriod {
  const { loan, schedule, baseSchedule } = result;
  const terminationCents = calculatePercentOfCents(priceCents, TERMINATION_BALANCE_PERCENT);
  const cancellationCents = calculatePercentOfCents(priceCents, CANCELLATION_BALANCE_PERCENT);
  const terminationCount = countPaymentsToBalance(baseSchedule, terminationCents);
  const midpointCount = Math.ceil(loan.termMonths / 2);
  const scheduledPaymentCount = Math.min(terminationCount, midpointCount);
  const scheduledReason = terminationCount <= midpointCount ? 'balance' : 'midpoint';
  return {
    paymentCount: Math.min(scheduledPaymentCount, schedule.months.length),
    endReason: schedule.months.length < scheduledPaymentCount ? 'payoff' : scheduledReason,
    scheduledPaymentCount,
    cancellationPaymentCount: countPaymentsToBalance(schedule, cancellationCents),
  };
}
