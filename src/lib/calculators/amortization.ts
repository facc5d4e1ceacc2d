import { groups, max, rollup, sum } from 'd3-array';

import { getMonthlyRate, type Loan } from './loan';
import { multiplyCents } from './ratio';
import { getYearNumber } from './term';

export interface ExtraPayments {
  extraMonthlyCents: number;
  oneTimePayments: { amountCents: number; monthNumber: number }[];
}

/** What a month or a year repays, and the balance after it. */
interface ScheduleAmounts {
  /** Includes extra payments. */
  principalCents: number;
  interestCents: number;
  balanceCents: number;
}

export interface ScheduleMonth extends ScheduleAmounts {
  /** 1 for the first payment. */
  monthNumber: number;
  paymentCents: number;
}

export interface ScheduleYear extends ScheduleAmounts {
  yearNumber: number;
  months: ScheduleMonth[];
}

export interface Schedule {
  months: ScheduleMonth[];
  totalInterestCents: number;
  finalPaymentCents: number;
}

const NO_EXTRA_PAYMENTS: ExtraPayments = { extraMonthlyCents: 0, oneTimePayments: [] };

/**
 * Builds the schedule of a loan with a positive amount. Each month's interest rounds half up to
 * the cent. The final payment clears the balance, in month `termMonths` at the latest.
 */
export function amortizeLoan(loan: Loan, extraPayments = NO_EXTRA_PAYMENTS): Schedule {
  const monthlyRate = getMonthlyRate(loan.annualRatePercent);
  const recurringCents = loan.paymentCents + extraPayments.extraMonthlyCents;
  const oneTimeCentsByMonth = rollup(
    extraPayments.oneTimePayments,
    (payments) => sum(payments, ({ amountCents }) => amountCents),
    ({ monthNumber }) => monthNumber,
  );

  const months: ScheduleMonth[] = [];
  let balanceCents = loan.amountCents;
  for (let monthNumber = 1; balanceCents > 0; monthNumber++) {
    const interestCents = multiplyCents(balanceCents, monthlyRate);
    const payoffCents = balanceCents + interestCents;
    const plannedCents = recurringCents + (oneTimeCentsByMonth.get(monthNumber) ?? 0);
    const paymentCents =
      monthNumber < loan.termMonths ? Math.min(plannedCents, payoffCents) : payoffCents;
    const principalCents = paymentCents - interestCents;
    balanceCents -= principalCents;
    months.push({ monthNumber, paymentCents, principalCents, interestCents, balanceCents });
  }
  return {
    months,
    totalInterestCents: sum(months, ({ interestCents }) => interestCents),
    finalPaymentCents: months[months.length - 1].paymentCents,
  };
}

/** Totals each 12 payments, counted from the first. */
export function groupScheduleByYear(schedule: Schedule): ScheduleYear[] {
  return groups(schedule.months, ({ monthNumber }) => getYearNumber(monthNumber)).map(
    ([yearNumber, months]) => ({
      yearNumber,
      months,
      principalCents: sum(months, ({ principalCents }) => principalCents),
      interestCents: sum(months, ({ interestCents }) => interestCents),
      balanceCents: months[months.length - 1].balanceCents,
    }),
  );
}

/** Returns the year from which every year repays more principal than interest. */
export function findCrossoverYear(years: ScheduleYear[]): number {
  const interestYears = years.filter((year) => year.interestCents >= year.principalCents);
  return (max(interestYears, ({ yearNumber }) => yearNumber) ?? 0) + 1;
}

/** Returns the number of payments after which the balance is at most `thresholdCents` (≥ 0). */
export function countPaymentsToBalance(schedule: Schedule, thresholdCents: number): number {
  return schedule.months.findIndex(({ balanceCents }) => balanceCents <= thresholdCents) + 1;
}
