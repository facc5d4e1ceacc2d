import { buildHolding } from '@test/support/holdingFixtures';

import { createStatement } from '../statements/parsedStatement';
import { convertPositions } from './convertPositions';

const POSITION = {
  symbol: 'ZQLN',
  name: 'QUILLON ENERGY CORP',
  kind: 'stock',
  quantity: '10',
  unitPrice: '80',
  marketValueCents: 80_000,
  priceDate: null,
};

function convertTestPositions(positionFields, { holdings = [], cashBalanceCents = null } = {}) {
  const positions = positionFields.map((fields) => ({ ...POSITION, ...fields }));
  const options = { accountId: 'brokerage', createId: () => 'new', now: 1 };
  return convertPositions(createStatement({ positions, cashBalanceCents }), holdings, options);
}

test('merges the lots of one symbol at the price that keeps their value', () => {
  const { savedHoldings } = convertTestPositions([
    {},
    { unitPrice: '90', marketValueCents: 90_000 },
  ]);

  expect(savedHoldings).toMatchObject([{ symbol: 'ZQLN', quantity: '20', typedPrice: '85' }]);
});

test('omits a closed position', () => {
  expect(convertTestPositions([{ quantity: '0' }]).savedHoldings).toEqual([]);
});

test('adds uninvested cash as a holding', () => {
  const { savedHoldings } = convertTestPositions([{}], { cashBalanceCents: 12_345 });

  expect(savedHoldings[1]).toMatchObject({ kind: 'cash', quantity: '123.45' });
});

test('does not add cash that is listed as a money market position', () => {
  const fund = { quantity: '800', unitPrice: '1' };

  expect(convertTestPositions([fund], { cashBalanceCents: 80_000 }).savedHoldings).toHaveLength(1);
});

test('writes a padded option symbol in OCC form', () => {
  const { savedHoldings } = convertTestPositions([
    { kind: 'option', symbol: 'ZQLN  270618C00090000' },
  ]);

  expect(savedHoldings[0].symbol).toBe('ZQLN270618C00090000');
});

test.each([
  ['keeps the cost basis of an unchanged holding', '10', 40_000],
  ['removes sold shares at their average cost', '20', 20_000],
  ['adds new shares at the statement’s price', '8', 56_000],
])('%s', (_title, quantity, expected) => {
  const holdings = [buildHolding({ id: 'held', symbol: 'ZQLN', quantity, costBasisCents: 40_000 })];

  expect(convertTestPositions([{}], { holdings }).savedHoldings).toMatchObject([
    { id: 'held', quantity: '10', costBasisCents: expected },
  ]);
});

test('removes a holding that the statement does not list', () => {
  const holdings = [buildHolding({ symbol: 'SOLD' })];

  expect(convertTestPositions([{}], { holdings }).removedHoldings).toEqual(holdings);
});
