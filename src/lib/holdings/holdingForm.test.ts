import { buildHolding } from '@test/support/holdingFixtures';

import { createHoldingFormSchema } from './holdingForm';
import { buildHoldingFormValues, buildHoldingFromForm } from './holdingFormMapping';

const NOW = 9_000;
const FUND_VALUES = {
  ...buildHoldingFormValues(undefined, '2027-03-18'),
  accountId: 'account-1',
  symbol: 'VTI',
  quantity: '10',
};
const OPTION_VALUES = {
  kind: 'option',
  symbol: 'AAPL',
  optionType: 'put',
  strikePrice: '212.5',
  expirationDate: '2027-06-18',
};

const buildRecord = (values) =>
  buildHoldingFromForm({ ...FUND_VALUES, ...values }, { id: 'holding-1', now: NOW });

function listInvalidFields(values) {
  const { error } = createHoldingFormSchema(() => true).safeParse({ ...FUND_VALUES, ...values });
  return error?.issues.map(({ path }) => path[0]) ?? [];
}

test.each([
  ['stock', ' brk-b ', 'BRK.B'],
  ['stock', '$BRK/B', 'BRK.B'],
  ['crypto', 'btc-usd', 'BTC'],
  ['etf', 'Target 2045 Trust', 'Target 2045 Trust'],
  ['cash', '', 'Cash'],
])('stores the %s typed as %j under %j', (kind, symbol, expectedSymbol) => {
  expect(buildRecord({ kind, symbol }).symbol).toBe(expectedSymbol);
});

test('stores an option in OCC form', () => {
  expect(buildRecord(OPTION_VALUES).symbol).toBe('AAPL270618P00212500');
});

test('fills the form with the parts of an option symbol', () => {
  const holding = buildHolding({ kind: 'option', symbol: 'AAPL270618P00212500' });

  expect(buildHoldingFormValues({ holding }, '2027-03-18')).toMatchObject(OPTION_VALUES);
});

test('stores the amount received for a short position as a negative cost basis', () => {
  expect(buildRecord({ quantity: '-10', costBasisCents: 500 }).costBasisCents).toBe(-500);
});

test('dates a newly typed price with the current time', () => {
  expect(buildRecord({ price: '300' }).typedPriceAt).toBe(NOW);
});

test('drops the shown quote when the symbol is changed', () => {
  const edited = { holding: buildHolding(), latestPrice: { price: '300', asOf: 1_000 } };
  const values = { ...buildHoldingFormValues(edited, '2027-03-18'), symbol: 'BND' };

  expect(buildHoldingFromForm(values, { id: 'holding-1', edited, now: NOW }).typedPrice).toBeNull();
});

test('ignores invalid text in a field of another kind', () => {
  expect(listInvalidFields({ ratePercent: 'abc', strikePrice: '-1' })).toEqual([]);
});

test.each([
  [{ quantity: '1,2,3', price: '5' }, 'quantity'],
  [{ quantity: '0' }, 'quantity'],
  [{ quantity: '999999999999', price: '5' }, 'quantity'],
  [{ price: '0' }, 'price'],
  [{ isTakenFromCash: true }, 'price'],
  [{ kind: 'cd', ratePercent: '31', maturityDate: '2028-01-01' }, 'ratePercent'],
  [{ kind: 'cd', ratePercent: '4', maturityDate: '2027-03-18' }, 'maturityDate'],
])('reports %j under %s', (values, expectedField) => {
  expect(listInvalidFields(values)).toEqual([expectedField]);
});
