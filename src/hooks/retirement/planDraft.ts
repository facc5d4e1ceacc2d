import { z } from 'zod';

import {
  MAXIMUM_AGE,
  MINIMUM_AGE,
  planSchema,
  spouseSchema,
  type PlanInputs,
  type RetirementPlan,
} from '@/lib/retirement/plan';
import { addAgeIssues, CURRENT_AGE_MESSAGE } from '@/lib/retirement/planAges';
import { MEDICARE_AGE, PART_B_ANNUAL_PREMIUM } from '@/lib/tax/medicare';

import type { Draft } from '../forms/useSchemaForm';
import { convertToFullBenefit, convertToTypedBenefit } from './benefitDraft';

export type PlanDraft = Draft<RetirementPlan>;

/** Returns a plan whose personal figures are blank, and whose Medicare cost is Part B. */
export function createPlanDraft(identity: Pick<RetirementPlan, 'id' | 'name' | 'seed'>): PlanDraft {
  return {
    ...(planSchema.partial().parse({}) as RetirementPlan),
    ...identity,
    birthYear: null,
    retireAge: null,
    filingStatus: 'single',
    balances: { taxable: null, traditional: null, roth: null },
    taxableCostBasisPct: null,
    annualSavings: null,
    annualWages: null,
    stockPct: 60,
    monthlySpend: null,
    ssMonthlyAtFRA: null,
    preMedicareHealthAnnual: null,
    medicareAnnual: PART_B_ANNUAL_PREMIUM,
  };
}

/** Returns the values that the editor shows for a stored or a new plan. */
export function convertToFormValues(plan: PlanDraft, startYear: number): PlanDraft {
  return {
    ...convertToTypedBenefit(plan, startYear),
    spouse: plan.spouse && convertToTypedBenefit(plan.spouse, startYear),
    taxableCostBasisPct: needsCostBasis(plan) ? plan.taxableCostBasisPct : null,
  };
}

export function needsCostBasis({ balances }: PlanDraft): boolean {
  return Number(balances.taxable) > 0;
}

/** Tells whether someone in the household is under 65 in the first simulated retirement year. */
export function needsPreMedicareCost(
  { birthYear, retireAge, spouse, filingStatus }: Draft<PlanInputs>,
  startYear: number,
): boolean {
  if (typeof birthYear !== 'number' || typeof retireAge !== 'number') return false;
  const firstRetirementYear = Math.max(startYear, birthYear + retireAge);
  const spouseBirthYear = filingStatus === 'marriedJoint' ? Number(spouse?.birthYear) || 0 : 0;
  return firstRetirementYear - Math.max(birthYear, spouseBirthYear) < MEDICARE_AGE;
}

/** Optional blank fields get a value. A blank that would overstate success stays an error. */
export function convertFromFormValues(draft: PlanDraft, startYear: number): PlanDraft {
  const fillAccounts = ({
    taxable,
    traditional,
    roth,
  }: PlanDraft['balances']): PlanDraft['balances'] => ({
    taxable: taxable ?? 0,
    traditional: traditional ?? 0,
    roth: roth ?? 0,
  });
  const { spouse, survivor } =
    draft.filingStatus === 'marriedJoint' ? draft : { spouse: null, survivor: null };
  const hiddenHealthCost = planSchema.shape.preMedicareHealthAnnual
    .catch(0)
    .parse(draft.preMedicareHealthAnnual);
  return {
    ...draft,
    balances: fillAccounts(draft.balances),
    taxableCostBasisPct: needsCostBasis(draft) ? draft.taxableCostBasisPct : 100,
    annualSavings: draft.annualSavings ?? 0,
    savingsAllocationPct: fillAccounts(draft.savingsAllocationPct),
    annualWages: draft.annualWages ?? 0,
    ssMonthlyAtFRA: convertToFullBenefit(draft, startYear).ssMonthlyAtFRA ?? 0,
    spouse: spouse && {
      ...spouse,
      ssMonthlyAtFRA: convertToFullBenefit(spouse, startYear).ssMonthlyAtFRA ?? 0,
    },
    survivor,
    preMedicareHealthAnnual: needsPreMedicareCost(draft, startYear)
      ? draft.preMedicareHealthAnnual
      : hiddenHealthCost,
    medicareAnnual: draft.medicareAnnual ?? 0,
    ltcAnnual: draft.ltcAnnual ?? 0,
    stateTaxPct: draft.stateTaxPct ?? 0,
    annualFeePct: draft.annualFeePct ?? 0,
  };
}

export function createPlanFormSchema(startYear: number): z.ZodType<RetirementPlan> {
  // The editor shows a birth year as an age, so its error names the range of ages.
  const birthYear = z
    .int(CURRENT_AGE_MESSAGE)
    .min(startYear - MAXIMUM_AGE)
    .max(startYear - MINIMUM_AGE);
  const schema = planSchema
    .extend({ birthYear, spouse: spouseSchema.extend({ birthYear }).nullable() })
    .superRefine((plan, context) => addAgeIssues(plan, startYear, context));
  return z.preprocess((draft: PlanDraft) => convertFromFormValues(draft, startYear), schema);
}
