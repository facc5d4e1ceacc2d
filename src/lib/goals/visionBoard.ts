import { greatest, sort } from 'd3-array';

import type { Goal } from './goal';
import type { GoalProgress } from './goalProgress';
import { formatCount } from '../money/formatNumber';
import { splitIntoBatches } from '../sync/splitIntoBatches';

interface VisionBoard {
  /** The open goals: the largest target alone, then the others in pairs, in their given order. */
  rows: GoalProgress[][];
  /** Latest first. */
  reached: GoalProgress[];
}

export function arrangeVisionBoard(items: readonly GoalProgress[]): VisionBoard {
  const openItems = items.filter(({ status }) => status !== 'reached');
  const reachedItems = items.filter(({ status }) => status === 'reached');
  const featuredItem = greatest(openItems, ({ goal }) => goal.targetCents);
  const otherItems = openItems.filter((item) => item !== featuredItem);
  return {
    rows: featuredItem
      ? [[featuredItem], ...splitIntoBatches(otherItems, { maximumCount: 2 })]
      : [],
    reached: sort(reachedItems, ({ goal }) => goal.achievedAt).reverse(),
  };
}

/** Returns `1 of 4 goals reached`, or `undefined` without goals. */
export function formatReachedCount(goals: readonly Goal[]): string | undefined {
  if (goals.length === 0) return undefined;
  const reachedCount = goals.filter(({ achievedAt }) => achievedAt !== null).length;
  const totalText = formatCount(goals.length, 'goal');
  return reachedCount > 0 ? `${reachedCount} of ${totalText} reached` : `${totalText} in progress`;
}
