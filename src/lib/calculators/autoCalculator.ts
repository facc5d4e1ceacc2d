import { z } from 'zod';

import { MAXIMUM_AMOUNT_CENTS } from '../money/cents';
import { formatCents } from '../money/formatMoney';
import { solvePriceCents } from './affordability';
import { createEvaluator, type Calculator } from './calculator';
import {
  createOptionalPercentSchema,
  optionalCentsSchema,
  purchaseFieldsSchema,
} from './inputSchemas';
import { calculatePaymentFactor } from './loan';
import { buildLoanResult, type LoanResult } from './loanResult';
import { calculatePercentOfCents, multiplyCents } from './ratio';
import { createSolved, createUnsolved, type Solution } from './solution';
import { convertTermToMonths } from './term';

const MAXIMUM_SALES_TAX_PERCENT = 30;

const fieldsSchema = purchaseFieldsSchema.extend({
  downPaymentCents: optionalCentsSchema,
  tradeInCents: optionalCentsSchema,
  tradeInDebtCents: optionalCentsSchema,
  rebateCents: optionalCentsSchema,
  salesTaxPercent: createOptionalPercentSchema(MAXIMUM_SALES_TAX_PERCENT),
  hasTradeInTaxCredit: z.boolean(),
  feeCents: optionalCentsSchema,
  areFeesFinanced: z.boolean(),
});

const inputsSchema = z.discriminatedUnion('solveFor', [
  fieldsSchema.omit({ budgetCents: true }).extend({ solveFor: z.literal('payment') }),
  fieldsSchema.omit({ priceCents: true }).extend({ solveFor: z.literal('price') }),
]);

export type AutoFields = z.input<typeof fieldsSchema>;
type AutoInputs = z.output<typeof inputsSchema>;

export interface AutoResult
  extends LoanResult, Pick<AutoInputs, 'solveFor' | 'feeCents' | 'rebateCents'> {
  priceCents: number;
  salesTaxCents: number;
  dueAtSigningCents: number;
  /** Price, tax, fees and interest, less the rebate. It omits the debt of the previous car. */
  totalCostCents: number;
}

/** A rebate does not lower the taxed price, as in most states. */
function calculateSalesTaxCents(inputs: AutoInputs, priceCents: number): number {
  const creditCents = inputs.hasTradeInTaxCredit ? inputs.tradeInCents : 0;
  return calculatePercentOfCents(Math.max(0, priceCents - creditCents), inputs.salesTaxPercent);
}

function calculateFinancedCents(inputs: AutoInputs, priceCents: number): number {
  const chargeCents =
    priceCents +
    calculateSalesTaxCents(inputs, priceCents) +
    (inputs.areFeesFinanced ? inputs.feeCents : 0) +
    inputs.tradeInDebtCents;
  const creditCents = inputs.downPaymentCents + inputs.tradeInCents + inputs.rebateCents;
  return Math.max(0, chargeCents - creditCents);
}

function solveAutoLoan(inputs: AutoInputs): Solution<AutoResult> {
  const { solveFor, annualRatePercent, feeCents, rebateCents } = inputs;
  const termMonths = convertTermToMonths(inputs.term);
  const paymentFactor = calculatePaymentFactor(annualRatePercent, termMonths);
  const calculateMonthlyCents = (priceCents: number): number =>
    multiplyCents(calculateFinancedCents(inputs, priceCents), paymentFactor);

  const price = solvePriceCents(inputs, calculateMonthlyCents);
  if (!price.isSolved) return price;
  const priceCents = price.value;
  const amountCents = calculateFinancedCents(inputs, priceCents);
  const paymentCents = calculateMonthlyCents(priceCents);
  if (priceCents === 0) {
    return createUnsolved(
      `Financed fees and what you owe on the trade-in already take ${formatCents(paymentCents)} a month. Try a budget above that.`,
    );
  }
  if (amountCents === 0) {
    return createUnsolved(
      'Your down payment, trade-in and rebate cover this car, so there’s nothing to borrow. Try a higher price or less down.',
    );
  }
  if (amountCents > MAXIMUM_AMOUNT_CENTS) {
    return createUnsolved('This loan comes to $1 trillion or more. Try smaller amounts.');
  }

  const loan = { amountCents, annualRatePercent, termMonths, paymentCents };
  const loanResult = buildLoanResult(loan, inputs);
  const salesTaxCents = calculateSalesTaxCents(inputs, priceCents);
  const { totalInterestCents } = loanResult.schedule;
  return createSolved({
    ...loanResult,
    solveFor,
    priceCents,
    salesTaxCents,
    feeCents,
    rebateCents,
    dueAtSigningCents: inputs.downPaymentCents + (inputs.areFeesFinanced ? 0 : feeCents),
    totalCostCents: priceCents + salesTaxCents + feeCents + totalInterestCents - rebateCents,
  });
}

export const AUTO_CALCULATOR: Calculator<AutoFields, AutoResult> = {
  name: 'auto',
  defaultFields: {
    solveFor: 'payment',
    priceCents: 3_500_000,
    budgetCents: 55_000,
    downPaymentCents: 500_000,
    annualRatePercent: 7,
    term: { unit: 'months', value: 60 },
    tradeInCents: null,
    tradeInDebtCents: null,
    rebateCents: null,
    salesTaxPercent: 6,
    hasTradeInTaxCredit: true,
    feeCents: 80_000,
    areFeesFinanced: false,
    extraMonthlyCents: null,
    oneTimePayments: [],
  },
  evaluateFields: createEvaluator(inputsSchema, solveAutoLoan),
};
