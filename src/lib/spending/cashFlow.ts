import { groups, sort, sum } from 'd3-array';

import { UNCATEGORIZED_LABEL, type Category, type SpendingGroup } from '../categories/category';
import type { CalendarMonth } from '../dates/calendarDate';
import { UNCATEGORIZED_ID } from '../transactions/transactionFilter';

export const UNCATEGORIZED = {
  id: UNCATEGORIZED_ID,
  name: UNCATEGORIZED_LABEL,
  group: 'uncategorized',
  icon: 'help-outline',
} as const;

export type ReportCategory = Category | typeof UNCATEGORIZED;

export type ReportGroup = SpendingGroup | typeof UNCATEGORIZED.group;

export interface CategoryTotal {
  category: ReportCategory;
  /** Spent or earned, in the home currency. Spending is negative when refunds exceed outflows. */
  amountCents: number;
}

export interface MonthlyTotal extends CategoryTotal {
  month: CalendarMonth;
  /** The value of the query's `detailColumn`, or the empty string without one. */
  detail: string;
}

/** Income and spending per month and category, without transfers. */
export interface CashFlow {
  income: MonthlyTotal[];
  spending: MonthlyTotal[];
  /** Currencies whose amounts are left out because they have no exchange rate. */
  unconvertedCurrencies: string[];
}

export type CashFlowKind = 'income' | 'spending';

export interface CashFlowSummary {
  incomeCents: number;
  spendingCents: number;
  /** Negative when spending exceeds income. */
  savedCents: number;
}

export function sumCents(totals: Iterable<{ amountCents: number }>): number {
  return sum(totals, ({ amountCents }) => amountCents);
}

/** Returns one total per category, largest first. */
export function sumByCategory(totals: readonly CategoryTotal[]): CategoryTotal[] {
  const categoryTotals = groups(totals, ({ category }) => category.id).map(([, items]) => ({
    category: items[0].category,
    amountCents: sumCents(items),
  }));
  return sort(categoryTotals, ({ amountCents }) => -amountCents);
}

export function sumGroupCents(totals: readonly CategoryTotal[], group: ReportGroup): number {
  return sumCents(totals.filter(({ category }) => category.group === group));
}

export function sumMonthCents(totals: readonly MonthlyTotal[], month: CalendarMonth): number {
  return sumCents(totals.filter((total) => total.month === month));
}

export function filterByCategory<Total extends CategoryTotal>(
  totals: readonly Total[],
  categoryId: string,
): Total[] {
  return totals.filter(({ category }) => category.id === categoryId);
}

export function summarizeCashFlow({
  income,
  spending,
}: Pick<CashFlow, CashFlowKind>): CashFlowSummary {
  const incomeCents = sumCents(income);
  const spendingCents = sumCents(spending);
  return { incomeCents, spendingCents, savedCents: incomeCents - spendingCents };
}

export function isCashFlowEmpty({ income, spending }: CashFlow): boolean {
  return income.length + spending.length === 0;
}
