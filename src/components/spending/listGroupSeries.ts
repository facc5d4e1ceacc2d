import { CATEGORY_GROUP_COLORS } from '@/constants/categoryColors';
import type { ColorToken } from '@/constants/colors';
import { CATEGORY_GROUP_LABELS, SPENDING_GROUPS } from '@/lib/categories/category';
import { UNCATEGORIZED, type MonthlyTotal } from '@/lib/spending/cashFlow';

export interface SpendingSeries {
  label: string;
  color: ColorToken;
  totals: MonthlyTotal[];
}

/** Divides `spending` into one chart series per group that has any. */
export function listGroupSeries(spending: MonthlyTotal[]): SpendingSeries[] {
  return [...SPENDING_GROUPS, UNCATEGORIZED.group]
    .map((group) => ({
      label: group === UNCATEGORIZED.group ? UNCATEGORIZED.name : CATEGORY_GROUP_LABELS[group],
      color: CATEGORY_GROUP_COLORS[group],
      totals: spending.filter(({ category }) => category.group === group),
    }))
    .filter(({ totals }) => totals.length > 0);
}
