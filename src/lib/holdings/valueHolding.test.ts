import { buildHolding } from '@test/support/holdingFixtures';
import { buildAccount } from '@test/support/ledgerFixtures';

import { valueHolding } from './valueHolding';

const QUOTES = new Map([
  ['VTI', { price: '300', asOf: 2_000 }],
  ['BTC', { price: '40', asOf: 2_000 }],
  ['BTC-USD', { price: '90000', asOf: 2_000 }],
]);
const CD = {
  kind: 'cd',
  quantity: '10000',
  ratePercent: '5',
  accrualStartDate: '2027-01-01',
  maturityDate: '2028-01-01',
};

function calculateValue(fields, { today = '2027-03-18', currency = 'USD' } = {}) {
  return valueHolding(buildHolding(fields), buildAccount({ currency }), QUOTES, today);
}

test('multiplies quantity and price without floating-point error', () => {
  const fields = { symbol: 'ABC', quantity: '1', typedPrice: '1.005', typedPriceAt: 1 };

  expect(calculateValue(fields).valueCents).toBe(101);
});

test('uses a quote that is newer than the typed price', () => {
  expect(calculateValue({ typedPrice: '250', typedPriceAt: 1_000 }).valueCents).toBe(300_000);
});

test('uses a typed price that is newer than the quote', () => {
  expect(calculateValue({ typedPrice: '250', typedPriceAt: 3_000 }).valueCents).toBe(250_000);
});

test('does not price a coin as the fund with the same ticker', () => {
  expect(calculateValue({ kind: 'crypto', symbol: 'BTC', quantity: '0.1' }).valueCents).toBe(
    900_000,
  );
});

test('does not apply a dollar quote in an account with another currency', () => {
  expect(calculateValue({ symbol: 'VTI' }, { currency: 'CAD' }).latestPrice).toBeNull();
});

test('counts a holding without a price at its cost, with no gain', () => {
  expect(calculateValue({ symbol: 'ABC', costBasisCents: 5_000 })).toMatchObject({
    valueCents: 5_000,
    gainCents: null,
  });
});

test('gives a sold option a gain when its price falls', () => {
  const fields = {
    kind: 'option',
    symbol: 'VTI270618C00320000',
    quantity: '-2',
    costBasisCents: -80_000,
  };

  expect(calculateValue({ ...fields, typedPrice: '1.5', typedPriceAt: 1 }).gainCents).toBe(50_000);
});

test('accrues simple interest on a CD by the day', () => {
  // 10,000 * (1 + 0.05 * 76 / 365) = 10,104.1096
  expect(calculateValue(CD).valueCents).toBe(1_010_411);
});

test('stops accruing at maturity', () => {
  expect(calculateValue(CD, { today: '2030-01-01' }).valueCents).toBe(1_050_000);
});

test('values a bond at its face value before interest starts', () => {
  expect(calculateValue({ ...CD, kind: 'bond' }, { today: '2026-12-01' }).valueCents).toBe(
    1_000_000,
  );
});
