import { amortizeLoan, type ExtraPayments, type Schedule } from './amortization';
import type { Loan } from './loan';

/** What every loan calculator reports. */
export interface LoanResult {
  loan: Loan;
  /** The schedule with the extra payments. */
  schedule: Schedule;
  /** The lender's schedule, without extra payments. */
  baseSchedule: Schedule;
  hasExtraPayments: boolean;
  extraMonthlyCents: number;
  /** The required payment, with any taxes, insurance and fees. */
  monthlyTotalCents: number;
  /** The price of what the loan buys, where the calculator has one. */
  priceCents: number | null;
}

/** The figures by which two results are compared. */
export interface LoanSummary extends Pick<Loan, 'amountCents' | 'annualRatePercent'> {
  priceCents: number | null;
  /** Includes the extra monthly payment. */
  monthlyCents: number;
  paymentCount: number;
  totalInterestCents: number;
}

export function buildLoanResult(loan: Loan, extraPayments: ExtraPayments): LoanResult {
  const baseSchedule = amortizeLoan(loan);
  const hasExtraPayments =
    extraPayments.extraMonthlyCents > 0 ||
    extraPayments.oneTimePayments.some(
      ({ amountCents, monthNumber }) => amountCents > 0 && monthNumber < baseSchedule.months.length,
    );
  return {
    loan,
    schedule: hasExtraPayments ? amortizeLoan(loan, extraPayments) : baseSchedule,
    baseSchedule,
    hasExtraPayments,
    extraMonthlyCents: extraPayments.extraMonthlyCents,
    monthlyTotalCents: loan.paymentCents,
    priceCents: null,
  };
}

export function calculateExtraPaymentSavings({ schedule, baseSchedule }: LoanResult): {
  interestCents: number;
  monthCount: number;
} {
  return {
    interestCents: baseSchedule.totalInterestCents - schedule.totalInterestCents,
    monthCount: baseSchedule.months.length - schedule.months.length,
  };
}

/** Tells whether rounding leaves a last payment above twice the usual one (12 CFR 1026.18(s)). */
export function hasBalloonPayment({ loan, schedule, hasExtraPayments }: LoanResult): boolean {
  return !hasExtraPayments && schedule.finalPaymentCents > 2 * loan.paymentCents;
}

export function summarizeLoan(result: LoanResult): LoanSummary {
  return {
    priceCents: result.priceCents,
    amountCents: result.loan.amountCents,
    annualRatePercent: result.loan.annualRatePercent,
    monthlyCents: result.monthlyTotalCents + result.extraMonthlyCents,
    paymentCount: result.schedule.months.length,
    totalInterestCents: result.schedule.totalInterestCents,
  };
}
