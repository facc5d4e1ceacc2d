// Figures that screens derive from a plan's inputs, without a run.
import { MEDICARE_AGE } from '@/lib/tax/medicare';

import { buildHousehold } from './engine/household';
import { buildSchedule, countPlanYears, countWorkingYears } from './engine/schedule';
import type { AccountAmounts, PlanInputs, SimulationPlan } from './plan';

export function getCurrentAge({ startYear, birthYear }: SimulationPlan): number {
  return startYear - birthYear;
}

/** Tells whether retirement began before the first simulated year. */
export function hasRetired(plan: SimulationPlan): boolean {
  return plan.retireAge < getCurrentAge(plan);
}

export function hasSocialSecurity({ ssMonthlyAtFRA, spouse }: PlanInputs): boolean {
  return ssMonthlyAtFRA > 0 || Boolean(spouse?.ssMonthlyAtFRA);
}

/** Tells whether a simulated conversion comes while someone in the household is under 65. */
export function hasConversionBeforeMedicare(plan: SimulationPlan): boolean {
  const youngestBirthYear = Math.max(plan.birthYear, plan.spouse?.birthYear ?? 0);
  return plan.rothConversions.some(
    ({ year }) => year >= plan.startYear && year - youngestBirthYear < MEDICARE_AGE,
  );
}

/** Returns the number of simulated retirement years. */
export function countRetirementYears(plan: SimulationPlan): number {
  return countPlanYears(plan) - countWorkingYears(plan);
}

export function sumBalances({ taxable, traditional, roth }: AccountAmounts): number {
  return taxable + traditional + roth;
}

/** Returns the mean nominal return of the plan's mix, as a fraction. */
export function calculateMeanReturn({ stockPct, assumptions }: PlanInputs): number {
  return (
    (stockPct * assumptions.stockMeanPct + (100 - stockPct) * assumptions.bondMeanPct) / 10_000
  );
}

/** Returns the household's Social Security once everyone has claimed. */
export function calculateMonthlyBenefit(plan: PlanInputs): number {
  return buildHousehold({ ...plan, survivor: null }, Infinity).socialSecurity / 12;
}

/** Tells whether a working year can owe tax, whose bracket then depends on `annualWages`. */
export function hasTaxWhileWorking(plan: SimulationPlan): boolean {
  return buildSchedule(plan).some(
    ({ isRetired, needsSettlement }) => !isRetired && needsSettlement,
  );
}
