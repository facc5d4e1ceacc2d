'worklet';

import PARAMETERS from './federalParameters2027.json';

interface MonthlyRate {
  numerator: number;
  denominator: number;
}

interface ReductionRates {
  initialReductionMonthCount: number;
  initialReductionPerMonth: MonthlyRate;
  additionalReductionPerMonth: MonthlyRate;
}

function applyMonthlyRate({ numerator, denominator }: MonthlyRate, monthCount: number): number {
  return (monthCount * numerator) / denominator;
}

/** Returns the months from `claimAge` to full retirement age; negative for a later claim. */
function countEarlyMonths(birthYear: number, claimAge: number): number {
  const rows = PARAMETERS.fullRetirementAge.byBirthYear.filter(
    ({ firstBirthYear }) => firstBirthYear <= birthYear,
  );
  const { years, months } = rows[rows.length - 1];
  return 12 * (years - claimAge) + months;
}

function calculateReducedFactor(rates: ReductionRates, earlyMonthCount: number): number {
  const initialMonthCount = Math.min(earlyMonthCount, rates.initialReductionMonthCount);
  return (
    1 -
    applyMonthlyRate(rates.initialReductionPerMonth, initialMonthCount) -
    applyMonthlyRate(rates.additionalReductionPerMonth, earlyMonthCount - initialMonthCount)
  );
}

/** Returns the benefit at `claimAge` as a multiple of the benefit at full retirement age. */
export function calculateBenefitFactor(birthYear: number, claimAge: number): number {
  const { claimingFactors } = PARAMETERS;
  const earlyMonthCount = countEarlyMonths(birthYear, claimAge);
  return earlyMonthCount >= 0
    ? calculateReducedFactor(claimingFactors, earlyMonthCount)
    : 1 + applyMonthlyRate(claimingFactors.delayedCreditPerMonth, -earlyMonthCount);
}

/** Returns the monthly amount added to the lower earner's own benefit from `startAge`. */
export function calculateSpousalBenefit(
  birthYear: number,
  startAge: number,
  ownMonthlyAtFra: number,
  workerMonthlyAtFra: number,
): number {
  const { spousalBenefit } = PARAMETERS;
  const fullAmount = Math.max(
    0,
    spousalBenefit.maximumFactor * workerMonthlyAtFra - ownMonthlyAtFra,
  );
  const earlyMonthCount = Math.max(0, countEarlyMonths(birthYear, startAge));
  return fullAmount * calculateReducedFactor(spousalBenefit, earlyMonthCount);
}
