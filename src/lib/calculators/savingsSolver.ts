// Solves the time-value equation for amounts without signs, and explains a missing answer.
import { formatCents } from '../money/formatMoney';
import { formatCount } from '../money/formatNumber';
import {
  MAXIMUM_SAVINGS_YEARS,
  MONTHS_PER_PERIOD,
  type Savings,
  type SavingsInputs,
} from './savingsInputs';
import { createSolved, createUnsolved, type Solution } from './solution';
import { convertTermToMonths, MONTHS_PER_YEAR } from './term';
import {
  getTimingFactor,
  solveFutureValue,
  solvePayment,
  solvePeriodCount,
  solvePresentValue,
  solveRatePerPeriod,
  type TimeValue,
} from './timeValue';

const MAXIMUM_RETURN_PERCENT = 100;
const PAYMENT_SIGNS = { deposit: -1, withdrawal: 1 };

function countPeriodsPerYear({ period }: Savings): number {
  return MONTHS_PER_YEAR / MONTHS_PER_PERIOD[period];
}

export function convertToTimeValue(savings: Savings): TimeValue {
  return {
    presentValue: -savings.startCents,
    payment: PAYMENT_SIGNS[savings.direction] * savings.paymentCents,
    futureValue: savings.endCents,
    periodCount: savings.periodCount,
    ratePerPeriod: savings.annualRatePercent / 100 / countPeriodsPerYear(savings),
    paymentTiming: savings.paymentTiming,
  };
}

function solveEndAmount(savings: Savings, terms: TimeValue): Solution<Savings> {
  const endCents = solveFutureValue(terms);
  if (Math.round(endCents) >= 0) return createSolved({ ...savings, endCents });

  const depletionTerms = { ...terms, futureValue: 0 };
  const withdrawalCount = Math.floor(solvePeriodCount(depletionTerms) ?? 0);
  const maximumCents = Math.floor(solvePayment(depletionTerms));
  return createUnsolved(
    `The money runs out after ${formatCount(withdrawalCount, 'full withdrawal')}. To make it last, start with more or take out up to ${formatCents(maximumCents)} a ${savings.period}.`,
  );
}

function solveStartAmount(savings: Savings, terms: TimeValue): Solution<Savings> {
  const startCents = -solvePresentValue(terms);
  if (Math.round(startCents) >= 0) return createSolved({ ...savings, startCents });

  const depositCents = Math.ceil(-solvePayment({ ...terms, presentValue: 0 }));
  return createUnsolved(
    `Your deposits alone pass the goal, so you need nothing to start. ${formatCents(depositCents)} a ${savings.period} is enough.`,
  );
}

function solvePaymentAmount(savings: Savings, terms: TimeValue): Solution<Savings> {
  const paymentCents = PAYMENT_SIGNS[savings.direction] * solvePayment(terms);
  if (Math.round(paymentCents) >= 0) return createSolved({ ...savings, paymentCents });

  if (savings.direction === 'deposit') {
    return createUnsolved(
      'Your starting amount alone passes the goal, so you need no deposits. Raise the goal, or choose “I take out.”',
    );
  }
  const grownCents = Math.round(solveFutureValue({ ...terms, payment: 0 }));
  return createUnsolved(
    `Your starting amount only grows to ${formatCents(grownCents)}. Leave less than that at the end to have something to take out.`,
  );
}

function explainUnreachableEnd(savings: Savings, terms: TimeValue): string {
  const { direction, startCents, endCents, period } = savings;
  if (direction === 'deposit') {
    return endCents < startCents
      ? `You already have more than the goal. Try a goal above ${formatCents(startCents)}.`
      : 'This balance never grows. Add a deposit to reach the goal.';
  }
  const growthCents = Math.round((startCents * terms.ratePerPeriod) / getTimingFactor(terms));
  const growthText = `Growth pays for ${formatCents(growthCents)} a ${period}`;
  return endCents < startCents
    ? `${growthText}, so the money never runs out. Take out more than that to draw it down.`
    : `${growthText}, so the balance never rises. Leave less at the end than you start with.`;
}

function solveTime(savings: Savings, terms: TimeValue): Solution<Savings> {
  if (savings.startCents === savings.endCents) {
    return createUnsolved('You start and end with the same amount. Change one of the two.');
  }
  const periodCount = solvePeriodCount(terms);
  if (periodCount === null) return createUnsolved(explainUnreachableEnd(savings, terms));

  const maximumPeriodCount = MAXIMUM_SAVINGS_YEARS * countPeriodsPerYear(savings);
  if (Math.round(periodCount) <= maximumPeriodCount)
    return createSolved({ ...savings, periodCount });
  return createUnsolved(
    `This takes more than ${MAXIMUM_SAVINGS_YEARS} years. Change the ${savings.direction}, or end closer to your starting amount.`,
  );
}

function solveReturn(savings: Savings, terms: TimeValue): Solution<Savings> {
  const ratePerPeriod = solveRatePerPeriod(terms) ?? Infinity;
  const annualRatePercent = 100 * ratePerPeriod * countPeriodsPerYear(savings);
  if (Math.abs(annualRatePercent) <= MAXIMUM_RETURN_PERCENT) {
    return createSolved({ ...savings, annualRatePercent });
  }
  const needsGrowth = solveFutureValue({ ...terms, ratePerPeriod: 0 }) < savings.endCents;
  return createUnsolved(
    needsGrowth
      ? `Even a ${MAXIMUM_RETURN_PERCENT}% yearly return isn’t enough. Start with more, or end with less.`
      : 'You end with more than this at any return. Try a larger amount at the end.',
  );
}

const SOLVERS = {
  futureValue: solveEndAmount,
  start: solveStartAmount,
  payment: solvePaymentAmount,
  time: solveTime,
  rate: solveReturn,
};

export function solveSavings(inputs: SavingsInputs): Solution<Savings> {
  const monthCount = inputs.solveFor === 'time' ? 0 : convertTermToMonths(inputs.term);
  // The value that `inputs` omits is 0 until its solver replaces it.
  const savings: Savings = {
    startCents: 0,
    paymentCents: 0,
    endCents: 0,
    annualRatePercent: 0,
    periodCount: monthCount / MONTHS_PER_PERIOD[inputs.period],
    ...inputs,
  };
  return SOLVERS[inputs.solveFor](savings, convertToTimeValue(savings));
}
