import fc from 'fast-check';

import {
  createFieldEvaluator,
  PROPERTY_OPTIONS,
  ratePercentArbitrary,
} from '@test/support/calculatorFixtures';

import { AUTO_CALCULATOR } from './autoCalculator';

const evaluateAuto = createFieldEvaluator(AUTO_CALCULATOR, {
  priceCents: 3_500_000,
  downPaymentCents: 500_000,
  annualRatePercent: 7,
  term: { unit: 'months', value: 60 },
  salesTaxPercent: 6,
  feeCents: 80_000,
});

test('finances the price and sales tax, less the down payment', () => {
  expect(evaluateAuto().result.loan).toMatchObject({
    amountCents: 3_210_000,
    paymentCents: 63_562,
  });
});

test('totals price, tax, fees and interest', () => {
  expect(evaluateAuto().result.totalCostCents).toBe(4_393_709);
});

test.each([
  ['the price less a credited trade-in', { tradeInCents: 1_000_000 }, 150_000],
  [
    'the full price without the credit',
    { tradeInCents: 1_000_000, hasTradeInTaxCredit: false },
    210_000,
  ],
  ['the price before a rebate', { rebateCents: 200_000 }, 210_000],
  [
    'nothing when the trade-in exceeds the price',
    { tradeInCents: 4_000_000, tradeInDebtCents: 3_000_000 },
    0,
  ],
])('taxes %s', (_, changes, expectedCents) => {
  expect(evaluateAuto(changes).result.salesTaxCents).toBe(expectedCents);
});

test('adds negative trade-in equity to the loan', () => {
  const { result } = evaluateAuto({ tradeInCents: 1_000_000, tradeInDebtCents: 1_300_000 });

  expect(result.loan.amountCents).toBe(3_450_000);
});

test('moves financed fees from signing to the loan', () => {
  expect(evaluateAuto({ areFeesFinanced: true }).result).toMatchObject({
    dueAtSigningCents: 500_000,
    loan: { amountCents: 3_290_000 },
  });
});

test('says so when nothing is left to borrow', () => {
  expect(evaluateAuto({ downPaymentCents: 4_000_000 }).unsolvedReason).toContain(
    'nothing to borrow',
  );
});

test('names the payment on the old debt when it exceeds the budget', () => {
  const { unsolvedReason } = evaluateAuto({
    solveFor: 'price',
    budgetCents: 10_000,
    annualRatePercent: 0,
    tradeInDebtCents: 1_700_000,
  });

  expect(unsolvedReason).toContain('$200.00 a month');
});

test('the affordable price fits the budget and one dollar more does not', () => {
  const fieldsArbitrary = fc.record({
    budgetCents: fc.integer({ min: 30_000, max: 200_000 }),
    annualRatePercent: ratePercentArbitrary,
    tradeInCents: fc.nat(3_000_000),
    tradeInDebtCents: fc.nat(1_000_000),
    rebateCents: fc.nat(500_000),
    hasTradeInTaxCredit: fc.boolean(),
    areFeesFinanced: fc.boolean(),
  });
  fc.assert(
    fc.property(fieldsArbitrary, (fields) => {
      const affordable = evaluateAuto({ ...fields, solveFor: 'price' }).result;
      const next = evaluateAuto({ ...fields, priceCents: affordable.priceCents + 100 }).result;

      expect(affordable.loan.paymentCents).toBeLessThanOrEqual(fields.budgetCents);
      expect(next.loan.paymentCents).toBeGreaterThan(fields.budgetCents);
    }),
    PROPERTY_OPTIONS,
  );
});
