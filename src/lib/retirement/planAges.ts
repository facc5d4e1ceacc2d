// Age rules that depend on the current year. They are apart from planSchema, because a stored
// record must stay valid as the years pass.
import type { z } from 'zod';

import { MAXIMUM_AGE, MINIMUM_AGE, type PlanInputs } from './plan';

type PlanAges = Pick<PlanInputs, 'birthYear' | 'retireAge' | 'endAge' | 'spouse'>;

interface AgeIssue {
  path: string[];
  message: string;
}

export const CURRENT_AGE_MESSAGE = `Enter an age from ${MINIMUM_AGE} to ${MAXIMUM_AGE}.`;

function isAdultAge(age: number): boolean {
  return age >= MINIMUM_AGE && age <= MAXIMUM_AGE;
}

export function listAgeIssues(
  { birthYear, retireAge, endAge, spouse }: PlanAges,
  startYear: number,
): AgeIssue[] {
  const issues: AgeIssue[] = [];
  const currentAge = startYear - birthYear;
  if (!isAdultAge(currentAge)) {
    issues.push({ path: ['birthYear'], message: CURRENT_AGE_MESSAGE });
  } else if (endAge < currentAge) {
    issues.push({
      path: ['endAge'],
      message: `Enter an age from ${currentAge} to ${MAXIMUM_AGE}.`,
    });
  }
  if (isAdultAge(endAge) && retireAge > endAge) {
    issues.push({ path: ['retireAge'], message: `Enter an age from ${MINIMUM_AGE} to ${endAge}.` });
  }
  if (spouse && !isAdultAge(startYear - spouse.birthYear)) {
    issues.push({ path: ['spouse', 'birthYear'], message: CURRENT_AGE_MESSAGE });
  }
  return issues;
}

export function addAgeIssues(plan: PlanAges, startYear: number, context: z.RefinementCtx): void {
  for (const issue of listAgeIssues(plan, startYear))
    context.addIssue({ code: 'custom', ...issue });
}
