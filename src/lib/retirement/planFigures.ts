// Figures that screens derive from a plan's inputs, without a run.
import { buildHousehold } from './engine/household';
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
