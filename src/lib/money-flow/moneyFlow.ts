import { sort } from 'd3-array';

import type { CalendarMonth } from '../dates/calendarDate';
import {
  filterByCategory,
  sumByCategory,
  sumCents,
  summarizeCashFlow,
  type CashFlow,
  type CashFlowKind,
  type CashFlowSummary,
  type CategoryTotal,
  type ReportCategory,
} from '../spending/cashFlow';
import type { TotalScope } from '../spending/totalFilter';
import { formatTags } from '../transactions/tags';
import { divideAmongTags, type TaggedAmount } from './tagShares';

export interface FlowNode {
  key: string;
  type: 'category' | 'tag' | 'untagged' | 'saved' | 'fromSavings' | 'other';
  label: string;
  amountCents: number;
  /** Set for a node that totals transactions. */
  origin?: { category: ReportCategory; kind: CashFlowKind; scope: TotalScope };
  /** The division of a spending category, which adds up to `amountCents`. */
  tags?: FlowNode[];
}

/** `sources` and `destinations` have positive amounts and equal totals. */
export interface MoneyFlow extends CashFlowSummary {
  month: CalendarMonth;
  sources: FlowNode[];
  destinations: FlowNode[];
  unconvertedCurrencies: string[];
}

/** A category with a negative total changes sides, and its label gets this suffix. */
const REVERSED_SUFFIXES: Record<CashFlowKind, string> = {
  income: 'paid back',
  spending: 'refunds',
};

function buildCategoryNode({ category, amountCents }: CategoryTotal, kind: CashFlowKind): FlowNode {
  return {
    key: `${kind}:${category.id}`,
    type: 'category',
    label: amountCents < 0 ? `${category.name} ${REVERSED_SUFFIXES[kind]}` : category.name,
    amountCents: Math.abs(amountCents),
    origin: { category, kind, scope: { categoryIds: [category.id] } },
  };
}

function buildTagNodes(
  { category, amountCents }: CategoryTotal,
  amounts: TaggedAmount[],
): FlowNode[] {
  return divideAmongTags(amounts, amountCents).map(({ tag, amountCents: shareCents }) => {
    const label = tag === null ? 'Untagged' : formatTags([tag]);
    const tagScope = tag === null ? { isUntagged: true } : { tags: [tag] };
    return {
      key: label,
      type: tag === null ? 'untagged' : 'tag',
      label,
      amountCents: shareCents,
      origin: { category, kind: 'spending', scope: { categoryIds: [category.id], ...tagScope } },
    };
  });
}

function isPositive({ amountCents }: CategoryTotal): boolean {
  return amountCents > 0;
}

function isNegative({ amountCents }: CategoryTotal): boolean {
  return amountCents < 0;
}

function sortByAmount(nodes: FlowNode[]): FlowNode[] {
  return sort(nodes, ({ amountCents }) => -amountCents);
}

/** @param taggedSpending - The spending of `cashFlow`, subdivided by tag list. */
export function buildMoneyFlow(
  month: CalendarMonth,
  cashFlow: CashFlow,
  taggedSpending: readonly (CategoryTotal & TaggedAmount)[],
): MoneyFlow {
  const income = sumByCategory(cashFlow.income);
  const spending = sumByCategory(cashFlow.spending);
  const sources = sortByAmount([
    ...income.filter(isPositive).map((total) => buildCategoryNode(total, 'income')),
    ...spending.filter(isNegative).map((total) => buildCategoryNode(total, 'spending')),
  ]);
  const destinations = sortByAmount([
    ...spending.filter(isPositive).map((total) => ({
      ...buildCategoryNode(total, 'spending'),
      tags: buildTagNodes(total, filterByCategory(taggedSpending, total.category.id)),
    })),
    ...income.filter(isNegative).map((total) => buildCategoryNode(total, 'income')),
  ]);

  const summary = summarizeCashFlow(cashFlow);
  const amountCents = Math.abs(summary.savedCents);
  if (summary.savedCents > 0) {
    destinations.push({ key: 'saved', type: 'saved', label: 'Saved', amountCents });
  } else if (summary.savedCents < 0) {
    sources.push({ key: 'fromSavings', type: 'fromSavings', label: 'From savings', amountCents });
  }
  return {
    ...summary,
    month,
    sources,
    destinations,
    unconvertedCurrencies: cashFlow.unconvertedCurrencies,
  };
}

/** Merges the smallest categories or tags into one node, so that at most `maximumCount` remain. */
export function collapseNodes(nodes: FlowNode[], maximumCount: number): FlowNode[] {
  const totalNodes = nodes.filter(({ origin }) => origin);
  if (totalNodes.length <= maximumCount) return nodes;
  const mergedNodes = totalNodes.slice(maximumCount - 1);
  return [
    ...totalNodes.slice(0, maximumCount - 1),
    {
      key: 'other',
      type: 'other',
      label: `${mergedNodes.length} more`,
      amountCents: sumCents(mergedNodes),
    },
    ...nodes.filter(({ origin }) => !origin),
  ];
}

export function hasTaggedSpending({ tags = [] }: FlowNode): boolean {
  return tags.some(({ type }) => type === 'tag');
}
