import { amortizeLoan } from './amortization';
import { addMortgageCashFlows, sumPaymentsByYear } from './mortgageCashFlows';

const PLAN = { birthYear: 1982, retireAge: 65, endAge: 95, cashFlows: [] };

/** 1,000.00 a month from April 2027 through March 2057. */
const PAYMENTS = sumPaymentsByYear(
  amortizeLoan({
    amountCents: 36_000_000,
    annualRatePercent: 0,
    termMonths: 360,
    paymentCents: 100_000,
  }),
  '2027-03',
);

test('adds fixed expenses from retirement through the partial payoff year', () => {
  const fixedExpense = { kind: 'expense', isInflationAdjusted: false };

  expect(addMortgageCashFlows(PLAN, PAYMENTS).value.cashFlows).toMatchObject([
    { ...fixedExpense, startAge: 65, endAge: 74, annualAmount: 12_000 },
    { ...fixedExpense, startAge: 75, endAge: 75, annualAmount: 3_000 },
  ]);
});

test('starts with the remaining payments of this year for someone already retired', () => {
  const { cashFlows } = addMortgageCashFlows({ ...PLAN, birthYear: 1957 }, PAYMENTS).value;

  expect(cashFlows[0]).toMatchObject({ startAge: 70, endAge: 70, annualAmount: 9_000 });
});

test('adds nothing when the mortgage ends before retirement', () => {
  expect(addMortgageCashFlows({ ...PLAN, birthYear: 2000 }, PAYMENTS).reason).toBe(
    'Paid off before you retire at 65',
  );
});

test('replaces a mortgage that was added before', () => {
  const { cashFlows } = addMortgageCashFlows(PLAN, PAYMENTS).value;

  expect(addMortgageCashFlows({ ...PLAN, cashFlows }, PAYMENTS).value).toMatchObject({
    cashFlows,
    isReplacement: true,
  });
});

test('keeps the other cash flows of the plan', () => {
  const income = {
    name: 'Part-time work',
    kind: 'income',
    annualAmount: 20_000,
    startAge: 65,
    endAge: 68,
    isTaxable: true,
    isInflationAdjusted: true,
  };

  expect(
    addMortgageCashFlows({ ...PLAN, cashFlows: [income] }, PAYMENTS).value.cashFlows,
  ).toContain(income);
});

test('refuses payments above the largest amount of a plan', () => {
  expect(addMortgageCashFlows(PLAN, new Map([[2050, 1e12]])).reason).toContain('too large');
});
