import { SPENDING_GROUPS, type SpendingGroup } from '../categories/category';
import { formatCents, formatRoundedCents } from '../money/formatMoney';
import {
  filterByCategory,
  sumByCategory,
  sumCents,
  sumGroupCents,
  type CategoryTotal,
  type ReportCategory,
} from '../spending/cashFlow';

const NEAR_LIMIT_FRACTION = 0.9;

export interface Progress {
  budgetCents: number;
  spentCents: number;
}

export interface LineProgress extends Progress {
  category: ReportCategory;
}

/** `spentCents` includes `unbudgeted`. */
export interface GroupProgress extends Progress {
  group: SpendingGroup;
  lines: LineProgress[];
  unbudgeted: CategoryTotal[];
}

/** `spentCents` is all of the month's spending. */
export interface BudgetProgress extends Progress {
  /** The groups that have a line or spending. */
  groups: GroupProgress[];
  /** Spending without a budget line, uncategorized spending included, largest first. */
  unbudgeted: CategoryTotal[];
}

export type ProgressStatus = 'within' | 'near' | 'over';

export function calculateBudgetProgress(
  limits: readonly CategoryTotal[],
  spending: readonly CategoryTotal[],
): BudgetProgress {
  const lines = limits.map(({ category, amountCents }) => ({
    category,
    budgetCents: amountCents,
    spentCents: sumCents(filterByCategory(spending, category.id)),
  }));
  const budgetedIds = new Set(limits.map(({ category }) => category.id));
  const unbudgeted = sumByCategory(spending).filter(
    ({ category, amountCents }) => amountCents !== 0 && !budgetedIds.has(category.id),
  );
  const groups = SPENDING_GROUPS.map((group) => ({
    group,
    budgetCents: sumGroupCents(limits, group),
    spentCents: sumGroupCents(spending, group),
    lines: lines.filter(({ category }) => category.group === group),
    unbudgeted: unbudgeted.filter(({ category }) => category.group === group),
  }));
  return {
    budgetCents: sumCents(limits),
    spentCents: sumCents(spending),
    groups: groups.filter((group) => group.lines.length + group.unbudgeted.length > 0),
    unbudgeted,
  };
}

/** Returns the share of the budget that is spent. Any spending fills a budget of 0. */
export function calculateUsedFraction({ budgetCents, spentCents }: Progress): number {
  if (spentCents <= 0) return 0;
  return budgetCents > 0 ? spentCents / budgetCents : 1;
}

/** Fixed costs are expected to use their whole budget, so they are never `near`. */
export function getProgressStatus(progress: Progress, group?: SpendingGroup): ProgressStatus {
  if (progress.spentCents > progress.budgetCents) return 'over';
  const isNear = group !== 'fixed' && calculateUsedFraction(progress) >= NEAR_LIMIT_FRACTION;
  return isNear ? 'near' : 'within';
}

/** Formats the difference as `$120 left` or `$35 over`, with cents when it is under one unit. */
export function formatRemainder({ budgetCents, spentCents }: Progress, currency: string): string {
  const differenceCents = Math.abs(budgetCents - spentCents);
  const formatAmount =
    differenceCents > 0 && differenceCents < 100 ? formatCents : formatRoundedCents;
  return `${formatAmount(differenceCents, { currency })} ${spentCents > budgetCents ? 'over' : 'left'}`;
}
