import { groups, rollups, sort, sum } from 'd3-array';

import { convertToHomeCents, type HomeRates } from '../currencies/exchangeRate';
import { formatHoldingName } from './formatHolding';
import type { HoldingKind } from './holding';
import type { HoldingValue } from './valueHolding';

const MAXIMUM_SLICE_COUNT = 5;

const ALLOCATION_LABELS: Record<HoldingKind, string> = {
  stock: 'Stocks',
  etf: 'ETFs and funds',
  option: 'Options',
  bond: 'Bonds',
  cd: 'CDs',
  crypto: 'Crypto',
  cash: 'Cash',
};

/** A holding with its amounts in the home currency, which are `null` without an exchange rate. */
export interface Position extends HoldingValue {
  homeValueCents: number | null;
  homeGainCents: number | null;
}

export type PositionGrouping = 'none' | 'symbol' | 'account';

interface PositionGroup {
  key: string;
  label: string;
  positions: Position[];
  /** `null` when a position has no exchange rate. */
  totalCents: number | null;
}

interface AllocationSlice {
  label: string;
  fraction: number;
}

export function convertToPosition(value: HoldingValue, homeRates: HomeRates): Position {
  const { valueCents, gainCents, account } = value;
  return {
    ...value,
    homeValueCents: convertToHomeCents(valueCents, account.currency, homeRates),
    homeGainCents:
      gainCents === null ? null : convertToHomeCents(gainCents, account.currency, homeRates),
  };
}

export function sumPositions(positions: readonly Position[]): number {
  return sum(positions, ({ homeValueCents }) => homeValueCents);
}

/** Totals the positions that have both a cost basis and a value; `null` when none has. */
export function calculateTotalGain(
  positions: readonly Position[],
): { costCents: number; gainCents: number } | null {
  const knownPositions = positions.filter(({ homeGainCents }) => homeGainCents !== null);
  if (knownPositions.length === 0) return null;
  const gainCents = sum(knownPositions, ({ homeGainCents }) => homeGainCents);
  return { costCents: sumPositions(knownPositions) - gainCents, gainCents };
}

/** Divides the positive totals by kind, largest first, into at most 5 slices. */
export function calculateAllocation(positions: readonly Position[]): AllocationSlice[] {
  const totals = rollups(positions, sumPositions, ({ holding }) => holding.kind).filter(
    ([, valueCents]) => valueCents > 0,
  );
  const totalCents = sum(totals, ([, valueCents]) => valueCents);
  const slices = sort(totals, ([, valueCents]) => -valueCents).map(([kind, valueCents]) => ({
    label: ALLOCATION_LABELS[kind],
    fraction: valueCents / totalCents,
  }));
  if (slices.length <= MAXIMUM_SLICE_COUNT) return slices;
  const otherFraction = sum(slices.slice(MAXIMUM_SLICE_COUNT - 1), ({ fraction }) => fraction);
  return [...slices.slice(0, MAXIMUM_SLICE_COUNT - 1), { label: 'Other', fraction: otherFraction }];
}

function identifyGroup(
  { holding, account }: Position,
  grouping: PositionGrouping,
): Pick<PositionGroup, 'key' | 'label'> {
  if (grouping === 'none') return { key: 'all', label: 'Holdings' };
  if (grouping === 'account') return { key: account.id, label: account.name };
  // A coin and a fund can share a ticker.
  const key = holding.kind === 'crypto' ? `crypto:${holding.symbol}` : holding.symbol;
  return { key, label: formatHoldingName(holding) };
}

/** Groups `positions`, with the largest group and the largest position in each first. */
export function groupPositions(
  positions: readonly Position[],
  grouping: PositionGrouping,
): PositionGroup[] {
  const sortedPositions = sort(positions, ({ homeValueCents }) => -(homeValueCents ?? 0));
  const positionGroups = groups(
    sortedPositions,
    (position) => identifyGroup(position, grouping).key,
  ).map(([, members]) => ({
    ...identifyGroup(members[0], grouping),
    positions: members,
    totalCents: members.some(({ homeValueCents }) => homeValueCents === null)
      ? null
      : sumPositions(members),
  }));
  return sort(positionGroups, (positionGroup) => -sumPositions(positionGroup.positions));
}

/** Keeps the first `positionCount` positions. A group that is cut short keeps its whole total. */
export function truncateGroups(
  positionGroups: readonly PositionGroup[],
  positionCount: number,
): PositionGroup[] {
  const truncatedGroups: PositionGroup[] = [];
  let remainingCount = positionCount;
  for (const positionGroup of positionGroups) {
    if (remainingCount <= 0) break;
    truncatedGroups.push({
      ...positionGroup,
      positions: positionGroup.positions.slice(0, remainingCount),
    });
    remainingCount -= positionGroup.positions.length;
  }
  return truncatedGroups;
}
