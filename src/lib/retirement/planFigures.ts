// Figures that screens derive from a plan's inputs, without a run.
import { calculateBenefitFactor } from '../tax/socialSecurity';
import { buildSchedule } from './engine/schedule';
import type { AccountAmounts, PlanInputs, SimulationPlan } from './plan';

export function getCurrentAge({ startYear, birthYear }: SimulationPlan): number {
  return startYear - birthYear;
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

export function calculateMonthlyBenefit({
  birthYear,
  ssClaimAge,
  ssMonthlyAtFRA,
}: NonNullable<PlanInputs['spouse']>): number {
  return ssMonthlyAtFRA * calculateBenefitFactor(birthYear, ssClaimAge);
}

/** Tells whether a working year can owe tax, whose bracket then depends on `annualWages`. */
export function hasTaxWhileWorking(plan: SimulationPlan): boolean {
  return buildSchedule(plan).some(
    ({ isRetired, needsSettlement }) => !isRetired && needsSettlement,
  );
}
