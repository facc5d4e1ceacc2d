import fc from 'fast-check';

import {
  createFieldEvaluator,
  PROPERTY_OPTIONS,
  ratePercentArbitrary,
} from '@test/support/calculatorFixtures';

import { MORTGAGE_CALCULATOR } from './mortgageCalculator';

const evaluateMortgage = createFieldEvaluator(MORTGAGE_CALCULATOR, {
  priceCents: 40_000_000,
  downPayment: { unit: 'dollars', value: 80_000 },
  annualRatePercent: 6.5,
  term: { unit: 'years', value: 30 },
  annualPropertyTax: { unit: 'dollars', value: 4_200 },
  annualInsuranceCents: 180_000,
  annualPmiPercent: 0.6,
});
const TEN_PERCENT_DOWN = { downPayment: { unit: 'percent', value: 10 } };
const POINTS_AND_COSTS = { pointsPercent: 1, closingCostCents: 400_000 };

test('breaks the monthly payment into its five parts', () => {
  const { result } = evaluateMortgage({ ...TEN_PERCENT_DOWN, monthlyHoaCents: 6_000 });

  expect(result.monthlyCents).toEqual({
    loan: 227_544,
    propertyTax: 35_000,
    insurance: 15_000,
    hoa: 6_000,
    pmi: 18_000,
  });
});

test('adds points and closing costs to the cash to close', () => {
  expect(evaluateMortgage(POINTS_AND_COSTS).result.cashToCloseCents).toBe(8_720_000);
});

test('rejects a down payment that equals the price', () => {
  const { issues } = evaluateMortgage({ downPayment: { unit: 'dollars', value: 400_000 } });

  expect(issues).toMatchObject([{ path: ['downPayment'] }]);
});

test('reports an invalid price without also blaming the down payment', () => {
  expect(evaluateMortgage({ priceCents: 0 }).issues).toMatchObject([{ path: ['priceCents'] }]);
});

test('divides housing and total debt by gross monthly income', () => {
  const { result } = evaluateMortgage({ annualIncomeCents: 12_000_000, otherDebtCents: 150_000 });

  expect(result.debtToIncome).toEqual({ housingPercent: 25.2, totalDebtPercent: 40.2 });
});

describe('APR', () => {
  test.each([
    ['equals the rate without charges', {}, 6.5],
    ['is 0 for an interest-free loan', { annualRatePercent: 0 }, 0],
    ['includes points and closing costs', POINTS_AND_COSTS, 6.72018],
    ['includes PMI until it ends', TEN_PERCENT_DOWN, 6.90125],
  ])('%s', (_, changes, expectedPercent) => {
    expect(evaluateMortgage(changes).result.aprPercent).toBeCloseTo(expectedPercent, 4);
  });

  test('is null when closing costs exceed the loan', () => {
    expect(evaluateMortgage({ closingCostCents: 40_000_000 }).result.aprPercent).toBeNull();
  });
});

describe('PMI', () => {
  test('is not charged when 20% down rounds to a lower cent', () => {
    const { result } = evaluateMortgage({
      priceCents: 33_333_337,
      downPayment: { unit: 'percent', value: 20 },
    });

    expect(result.pmiPeriod).toBeNull();
  });

  test('ends when the scheduled balance reaches 78% of the price', () => {
    expect(evaluateMortgage(TEN_PERCENT_DOWN).result.pmiPeriod).toMatchObject({
      paymentCount: 109,
      endReason: 'balance',
    });
  });

  test('ends at the midpoint of the term when that comes first', () => {
    const { result } = evaluateMortgage({
      downPayment: { unit: 'percent', value: 3 },
      annualRatePercent: 12,
    });

    expect(result.pmiPeriod).toMatchObject({ paymentCount: 180, endReason: 'midpoint' });
  });

  test('can be canceled sooner with extra payments, but does not end sooner by itself', () => {
    const { result } = evaluateMortgage({ ...TEN_PERCENT_DOWN, extraMonthlyCents: 50_000 });

    expect(result.pmiPeriod).toMatchObject({ paymentCount: 109, cancellationPaymentCount: 44 });
  });

  test('ends with an early payoff', () => {
    const { result } = evaluateMortgage({
      ...TEN_PERCENT_DOWN,
      oneTimePayments: [{ amountCents: 40_000_000, monthNumber: 24 }],
    });

    expect(result.pmiPeriod).toMatchObject({ paymentCount: 24, endReason: 'payoff' });
  });
});

describe('affordability', () => {
  test('stops at 20% down when the budget falls inside the PMI step', () => {
    // 400,000 costs 2,522.62 a month, and 400,001 adds 160.00 of PMI.
    const { result } = evaluateMortgage({ solveFor: 'price', budgetCents: 265_000 });

    expect(result).toMatchObject({ priceCents: 40_000_000, isLimitedByPmi: true });
  });

  test('ignores the hidden price field', () => {
    expect(evaluateMortgage({ solveFor: 'price', priceCents: 'abc' }).issues).toEqual([]);
  });

  test('names the fixed costs that a budget does not cover', () => {
    const { unsolvedReason } = evaluateMortgage({ solveFor: 'price', budgetCents: 40_000 });

    expect(unsolvedReason).toContain('$500.00 a month');
  });

  test('the price fits the budget and one dollar more does not', () => {
    const createShareArbitrary = (maximumDollars, maximumPercent) =>
      fc.oneof(
        fc.nat(maximumDollars).map((value) => ({ unit: 'dollars', value })),
        fc.nat(maximumPercent * 10).map((tenths) => ({ unit: 'percent', value: tenths / 10 })),
      );
    const fieldsArbitrary = fc.record({
      budgetCents: fc.integer({ min: 100_000, max: 900_000 }),
      annualRatePercent: ratePercentArbitrary,
      term: fc.integer({ min: 1, max: 480 }).map((value) => ({ unit: 'months', value })),
      downPayment: createShareArbitrary(150_000, 40),
      annualPropertyTax: createShareArbitrary(6_000, 3),
      annualPmiPercent: fc.constantFrom(0, 0.6, 5),
    });
    fc.assert(
      fc.property(fieldsArbitrary, (fields) => {
        const affordable = evaluateMortgage({ ...fields, solveFor: 'price' }).result;
        const next = evaluateMortgage({
          ...fields,
          priceCents: affordable.priceCents + 100,
        }).result;

        expect(affordable.monthlyTotalCents).toBeLessThanOrEqual(fields.budgetCents);
        expect(next.monthlyTotalCents).toBeGreaterThan(fields.budgetCents);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
