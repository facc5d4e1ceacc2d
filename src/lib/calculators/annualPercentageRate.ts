import { findRoot } from './findRoot';
import { discountPayments } from './loan';
import type { LoanResult } from './loanResult';

const MAXIMUM_APR_PERCENT = 1_000;

interface FinanceCharges {
  /** Points and fees paid at closing. */
  prepaidCents: number;
  monthlyPmiCents: number;
  pmiPaymentCount: number;
}

/**
 * Calculates the APR by the actuarial method: the rate at which the scheduled payments and PMI
 * are worth the loan amount less the prepaid charges.
 *
 * @returns `null` when the prepaid charges take about all of the loan.
 */
export function calculateAprPercent(
  { loan, baseSchedule }: LoanResult,
  { prepaidCents, monthlyPmiCents, pmiPaymentCount }: FinanceCharges,
): number | null {
  const loanPayments = { paymentCents: loan.paymentCents, termMonths: baseSchedule.months.length };
  const pmiPayments = { paymentCents: monthlyPmiCents, termMonths: pmiPaymentCount };
  const balloonCents = baseSchedule.finalPaymentCents - loan.paymentCents;
  return findRoot(
    (annualRatePercent) =>
      discountPayments({ ...loanPayments, annualRatePercent }, balloonCents) +
      discountPayments({ ...pmiPayments, annualRatePercent }) -
      (loan.amountCents - prepaidCents),
    0,
    MAXIMUM_APR_PERCENT,
  );
}
