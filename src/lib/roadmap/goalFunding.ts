import { sum } from 'd3-array';

import type { Goal } from '../goals/goal';

const FUNDED_TIERS = ['nearTerm', 'stretch'] as const;

export interface GoalShortfall {
  goal: Goal;
  /** In the roadmap's currency. */
  remainingCents: number;
}

interface GoalFunding {
  goal: Goal;
  /** The new savings that this goal takes. */
  fundingCents: number;
  /** The new savings that this goal and those before it take. */
  cumulativeCents: number;
}

function hasSharedAccount(goal: Goal, otherGoal: Goal): boolean {
  return goal.linkedAccountIds.some((id) => otherGoal.linkedAccountIds.includes(id));
}

/**
 * Funds one goal at a time: the near-term ones in their given order, then the stretch ones.
 * Money added for one goal also advances each later goal that links the same account.
 */
export function planGoalFunding(shortfalls: readonly GoalShortfall[]): GoalFunding[] {
  const orderedShortfalls = FUNDED_TIERS.flatMap((tier) =>
    shortfalls.filter(({ goal }) => goal.tier === tier),
  );
  const fundings: GoalFunding[] = [];
  let cumulativeCents = 0;
  for (const { goal, remainingCents } of orderedShortfalls) {
    const sharedFundings = fundings.filter((funding) => hasSharedAccount(goal, funding.goal));
    const sharedCents = sum(sharedFundings, (funding) => funding.fundingCents);
    const fundingCents = Math.max(0, remainingCents - sharedCents);
    cumulativeCents += fundingCents;
    fundings.push({ goal, fundingCents, cumulativeCents });
  }
  return fundings;
}
