import { MONTHS_PER_PERIOD, type Savings } from './savingsInputs';
import { convertToTimeValue } from './savingsSolver';
import { listSampleMonths } from './term';
import { getTimingFactor, solveFutureValue, solvePayment, type TimeValue } from './timeValue';

/** Running totals after `monthCount` months. */
export interface SavingsPoint {
  monthCount: number;
  /** The starting amount plus the deposits. */
  contributedCents: number;
  withdrawnCents: number;
  growthCents: number;
  balanceCents: number;
}

/** Rounds a period count up, unless it is fractional only because the payment is in whole cents. */
function roundPeriodCount(terms: TimeValue): number {
  const nearestCount = Math.max(1, Math.round(terms.periodCount));
  const nearestPayment = Math.round(solvePayment({ ...terms, periodCount: nearestCount }));
  return nearestPayment === terms.payment ? nearestCount : Math.ceil(terms.periodCount);
}

function calculatePoint(savings: Savings, monthCount: number): SavingsPoint {
  const { direction, startCents, paymentCents, endCents } = savings;
  const terms = convertToTimeValue(savings);
  const periodCount = monthCount / MONTHS_PER_PERIOD[savings.period];
  const projectedCents = solveFutureValue({ ...terms, periodCount });
  // After a fractional period count, the last withdrawal is only what is left above `endCents`.
  const isDrawnDown = direction === 'withdrawal' && endCents < startCents;
  const shortfallCents = isDrawnDown ? Math.max(0, endCents - projectedCents) : 0;
  const paidCents = paymentCents * periodCount - shortfallCents / getTimingFactor(terms);

  const balanceCents = Math.round(projectedCents + shortfallCents);
  const contributedCents = Math.round(startCents + (direction === 'deposit' ? paidCents : 0));
  const withdrawnCents = direction === 'withdrawal' ? Math.round(paidCents) : 0;
  const growthCents = balanceCents + withdrawnCents - contributedCents;
  return { monthCount, contributedCents, withdrawnCents, growthCents, balanceCents };
}

/** Projects `savings` from month 0 through its last whole period. */
export function projectSavings(savings: Savings): SavingsPoint[] {
  const periodMonths = MONTHS_PER_PERIOD[savings.period];
  const totalMonths = roundPeriodCount(convertToTimeValue(savings)) * periodMonths;
  return listSampleMonths(totalMonths, periodMonths).map((monthCount) =>
    calculatePoint(savings, monthCount),
  );
}
