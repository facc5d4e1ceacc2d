// In the editor, `ssMonthlyAtFRA` holds the amount that the person types: the benefit that they
// receive once they have claimed, and the benefit at full retirement age before that.
import type { PlanInputs } from '@/lib/retirement/plan';
import { calculateBenefitFactor } from '@/lib/tax/socialSecurity';

import type { Draft } from '../forms/useSchemaForm';

type EarnerDraft = Draft<NonNullable<PlanInputs['spouse']>>;

export function hasClaimedBenefit(
  { birthYear, ssClaimAge }: EarnerDraft,
  startYear: number,
): boolean {
  return Number(birthYear) > 0 && startYear - Number(birthYear) >= Number(ssClaimAge);
}

function getTypedFactor(earner: EarnerDraft, startYear: number): number {
  if (!hasClaimedBenefit(earner, startYear)) return 1;
  return calculateBenefitFactor(Number(earner.birthYear), Number(earner.ssClaimAge));
}

export function convertToTypedBenefit<Earner extends EarnerDraft>(
  earner: Earner,
  startYear: number,
): Earner {
  if (typeof earner.ssMonthlyAtFRA !== 'number') return earner;
  const typedAmount = earner.ssMonthlyAtFRA * getTypedFactor(earner, startYear);
  return { ...earner, ssMonthlyAtFRA: Number(typedAmount.toFixed(2)) };
}

export function convertToFullBenefit<Earner extends EarnerDraft>(
  earner: Earner,
  startYear: number,
): Earner {
  if (typeof earner.ssMonthlyAtFRA !== 'number') return earner;
  return { ...earner, ssMonthlyAtFRA: earner.ssMonthlyAtFRA / getTypedFactor(earner, startYear) };
}
