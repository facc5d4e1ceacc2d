// The time-value equation with spreadsheet signs: outflows are negative and inflows positive.
// expm1 and log1p keep their precision at rates near 0.
import { findRoot } from './findRoot';

const MINIMUM_RATE_PER_PERIOD = -0.999999;
const MAXIMUM_RATE_PER_PERIOD = 1_000;

export const PAYMENT_TIMINGS = ['end', 'begin'] as const;

export interface TimeValue {
  presentValue: number;
  payment: number;
  futureValue: number;
  periodCount: number;
  /** A fraction above -1. */
  ratePerPeriod: number;
  paymentTiming: (typeof PAYMENT_TIMINGS)[number];
}

type Compounding = Pick<TimeValue, 'ratePerPeriod' | 'periodCount'>;

/** Returns the future value of 1 paid at the end of each period. */
function calculateAccumulationFactor({ ratePerPeriod, periodCount }: Compounding): number {
  if (ratePerPeriod === 0) return periodCount;
  return Math.expm1(periodCount * Math.log1p(ratePerPeriod)) / ratePerPeriod;
}

/** Returns the value of a payment of 1 at the end of its period. */
export function getTimingFactor(terms: Pick<TimeValue, 'ratePerPeriod' | 'paymentTiming'>): number {
  return terms.paymentTiming === 'begin' ? 1 + terms.ratePerPeriod : 1;
}

/** Returns the first period's interest plus payment. Each later change grows by the rate. */
function calculateFirstChange(terms: Omit<TimeValue, 'futureValue' | 'periodCount'>): number {
  return terms.presentValue * terms.ratePerPeriod + terms.payment * getTimingFactor(terms);
}

export function solveFutureValue(terms: Omit<TimeValue, 'futureValue'>): number {
  return -(terms.presentValue + calculateFirstChange(terms) * calculateAccumulationFactor(terms));
}

export function solvePresentValue(terms: Omit<TimeValue, 'presentValue'>): number {
  const { payment, futureValue, ratePerPeriod, periodCount } = terms;
  const discountFactor = Math.exp(-periodCount * Math.log1p(ratePerPeriod));
  const annuityFactor = -calculateAccumulationFactor({ ratePerPeriod, periodCount: -periodCount });
  return -(futureValue * discountFactor + payment * getTimingFactor(terms) * annuityFactor);
}

export function solvePayment(terms: Omit<TimeValue, 'payment'>): number {
  const surplus = solveFutureValue({ ...terms, payment: 0 }) - terms.futureValue;
  return surplus / (getTimingFactor(terms) * calculateAccumulationFactor(terms));
}

/** Returns a fractional count, or `null` when the balance never reaches `futureValue`. */
export function solvePeriodCount(terms: Omit<TimeValue, 'periodCount'>): number | null {
  const { presentValue, futureValue, ratePerPeriod } = terms;
  const accumulationFactor = -(presentValue + futureValue) / calculateFirstChange(terms);
  const periodCount =
    ratePerPeriod === 0
      ? accumulationFactor
      : Math.log1p(accumulationFactor * ratePerPeriod) / Math.log1p(ratePerPeriod);
  return Number.isFinite(periodCount) && periodCount >= 0 ? periodCount : null;
}

/** Returns a non-negative rate if one fits, otherwise a negative one, otherwise `null`. */
export function solveRatePerPeriod(terms: Omit<TimeValue, 'ratePerPeriod'>): number | null {
  const { presentValue, payment, futureValue } = terms;
  const cashFlows = [presentValue, payment, futureValue];
  if (Math.min(...cashFlows) >= 0 || Math.max(...cashFlows) <= 0) return null;

  // Discounting cannot overflow at a positive rate, nor compounding at a negative one.
  const calculateResidual = (ratePerPeriod: number): number =>
    ratePerPeriod < 0
      ? solveFutureValue({ ...terms, ratePerPeriod }) - futureValue
      : solvePresentValue({ ...terms, ratePerPeriod }) - presentValue;
  return (
    findRoot(calculateResidual, 0, MAXIMUM_RATE_PER_PERIOD) ??
    findRoot(calculateResidual, MINIMUM_RATE_PER_PERIOD, 0)
  );
}
