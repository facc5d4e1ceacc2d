import { range } from 'd3-array';

import { CLAIM_AGES, type PlanInputs, type SimulationPlan } from './plan';
import { getCurrentAge, hasRetired, hasSocialSecurity } from './planFigures';

const RETIRE_AGE_COUNT = 9;
const EARLIER_AGE_COUNT = 3;

/** An age in a plan that can still change, with the values to compare. */
export interface AgeChoice {
  title: string;
  caption: string;
  /** Consecutive ages. */
  ages: number[];
  /** The one of `ages` that gives the plan's own result. */
  plannedAge: number;
  describeAge: (age: number) => string;
  getChanges: (age: number) => Partial<PlanInputs>;
}

function buildRetireAgeChoice(plan: SimulationPlan): AgeChoice {
  const firstAge = Math.max(getCurrentAge(plan), plan.retireAge - EARLIER_AGE_COUNT);
  return {
    title: hasRetired(plan) ? 'If you worked again' : 'Success by retirement age',
    caption: 'While you work, your pay covers your living costs and your savings keep growing.',
    ages: range(firstAge, Math.min(plan.endAge + 1, firstAge + RETIRE_AGE_COUNT)),
    plannedAge: Math.max(firstAge, plan.retireAge),
    describeAge(age) {
      if (!hasRetired(plan)) return `Retire at ${age}`;
      return age === firstAge ? 'Stay retired' : `Work again until ${age}`;
    },
    getChanges: (retireAge) => ({ retireAge }),
  };
}

/** Returns no ages for someone who claimed before `startYear`. */
function listClaimAges(
  { birthYear, ssClaimAge }: Pick<PlanInputs, 'birthYear' | 'ssClaimAge'>,
  startYear: number,
): number[] {
  const currentAge = startYear - birthYear;
  return ssClaimAge < currentAge ? [] : CLAIM_AGES.filter((age) => age >= currentAge);
}

/** Lists the retirement and claiming ages that have an alternative. */
export function listAgeChoices(plan: SimulationPlan): AgeChoice[] {
  const { spouse, startYear } = plan;
  const choices = [buildRetireAgeChoice(plan)];
  if (hasSocialSecurity(plan)) {
    choices.push({
      title: 'Success by Social Security age',
      caption: `Waiting usually pays more each month, for fewer years. This plan runs to age ${plan.endAge}.`,
      ages: listClaimAges(plan, startYear),
      plannedAge: plan.ssClaimAge,
      describeAge: (age) => `Claim at ${age}`,
      getChanges: (ssClaimAge) => ({ ssClaimAge }),
    });
  }
  if (hasSocialSecurity(plan) && spouse) {
    choices.push({
      title: 'Success by spouse’s claiming age',
      caption:
        'Their own benefit grows until 70. A spousal benefit stops growing at full retirement age.',
      ages: listClaimAges(spouse, startYear),
      plannedAge: spouse.ssClaimAge,
      describeAge: (age) => `Spouse claims at ${age}`,
      getChanges: (ssClaimAge) => ({ spouse: { ...spouse, ssClaimAge } }),
    });
  }
  return choices.filter(({ ages }) => ages.length > 1);
}
