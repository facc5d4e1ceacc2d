import { buildHolding } from '@test/support/holdingFixtures';
import { buildAccount } from '@test/support/ledgerFixtures';

import {
  calculateAllocation,
  calculateTotalGain,
  groupPositions,
  truncateGroups,
} from './portfolio';

function buildPosition(fields, homeValueCents, homeGainCents = null) {
  return { holding: buildHolding(fields), account: buildAccount(), homeValueCents, homeGainCents };
}

test('leaves a position without a cost basis out of the total gain', () => {
  const positions = [buildPosition({}, 1_200, 200), buildPosition({}, 9_000)];

  expect(calculateTotalGain(positions)).toEqual({ costCents: 1_000, gainCents: 200 });
});

test('combines the smallest of 6 kinds as Other', () => {
  const valueByKind = { stock: 40, etf: 30, bond: 15, cd: 10, crypto: 3, cash: 2 };
  const positions = Object.entries(valueByKind).map(([kind, cents]) =>
    buildPosition({ kind }, cents),
  );

  expect(calculateAllocation(positions).slice(4)).toEqual([{ label: 'Other', fraction: 0.05 }]);
});

test('groups a coin apart from the fund with the same ticker', () => {
  const positions = ['etf', 'crypto'].map((kind) => buildPosition({ kind, symbol: 'BTC' }, 100));

  expect(groupPositions(positions, 'symbol')).toHaveLength(2);
});

test('gives no total to a group with a position that has no exchange rate', () => {
  const [group] = groupPositions([buildPosition({}, 100), buildPosition({}, null)], 'symbol');

  expect(group.totalCents).toBeNull();
});

test('keeps the whole total of a group that a page cuts short', () => {
  const positions = [
    buildPosition({}, 100),
    buildPosition({}, 200),
    buildPosition({ symbol: 'BND' }, 250),
  ];

  expect(truncateGroups(groupPositions(positions, 'symbol'), 1)).toMatchObject([
    { label: 'VTI', totalCents: 300, positions: [{ homeValueCents: 200 }] },
  ]);
});
