import { sum } from 'd3-array';

import { formatCents } from '../money/formatMoney';
import { CENTS_PER_DOLLAR, solvePriceCents } from './affordability';
import { calculateAprPercent } from './annualPercentageRate';
import { createEvaluator, type Calculator } from './calculator';
import { calculateDebtToIncome, type DebtToIncome } from './debtToIncome';
import { calculatePaymentFactor, getMonthlyRate } from './loan';
import { buildLoanResult, type LoanResult } from './loanResult';
import {
  DEFAULT_MORTGAGE_FIELDS,
  mortgageInputsSchema,
  type MortgageFields,
  type MortgageInputs,
} from './mortgageInputs';
import { calculatePmiPeriod, isPmiRequired, type PmiPeriod } from './mortgageInsurance';
import { calculateShareCents } from './priceShare';
import { calculatePercentOfCents, multiplyCents, type Ratio } from './ratio';
import { createSolved, createUnsolved, type Solution } from './solution';
import { convertTermToMonths, MONTHS_PER_YEAR } from './term';

interface HomePurchase {
  priceCents: number;
  downPaymentCents: number;
  amountCents: number;
  monthlyCents: Record<'loan' | 'propertyTax' | 'insurance' | 'hoa' | 'pmi', number>;
  monthlyTotalCents: number;
}

export interface MortgageResult extends Omit<LoanResult, 'priceCents'>, HomePurchase {
  solveFor: MortgageInputs['solveFor'];
  pmiPeriod: PmiPeriod | null;
  /** The affordable price stops where one more dollar would add PMI. */
  isLimitedByPmi: boolean;
  pointsCents: number;
  closingCostCents: number;
  cashToCloseCents: number;
  aprPercent: number | null;
  debtToIncome: DebtToIncome | null;
}

function calculatePurchase(
  inputs: MortgageInputs,
  paymentFactor: Ratio,
  priceCents: number,
): HomePurchase {
  const downPaymentCents = calculateShareCents(inputs.downPayment, priceCents);
  const amountCents = Math.max(0, priceCents - downPaymentCents);
  const pmiPercent = isPmiRequired(priceCents, downPaymentCents) ? inputs.annualPmiPercent : 0;
  const annualTaxCents = calculateShareCents(inputs.annualPropertyTax, priceCents);
  const monthlyCents = {
    loan: multiplyCents(amountCents, paymentFactor),
    propertyTax: Math.round(annualTaxCents / MONTHS_PER_YEAR),
    insurance: Math.round(inputs.annualInsuranceCents / MONTHS_PER_YEAR),
    hoa: inputs.monthlyHoaCents,
    pmi: multiplyCents(amountCents, getMonthlyRate(pmiPercent)),
  };
  const monthlyTotalCents = sum(Object.values(monthlyCents));
  return { priceCents, downPaymentCents, amountCents, monthlyCents, monthlyTotalCents };
}

function solveMortgage(inputs: MortgageInputs): Solution<MortgageResult> {
  const { solveFor, annualRatePercent, closingCostCents } = inputs;
  const termMonths = convertTermToMonths(inputs.term);
  const paymentFactor = calculatePaymentFactor(annualRatePercent, termMonths);
  const calculateAtPrice = (priceCents: number): HomePurchase =>
    calculatePurchase(inputs, paymentFactor, priceCents);

  const price = solvePriceCents(inputs, (cents) => calculateAtPrice(cents).monthlyTotalCents);
  if (!price.isSolved) return price;
  const purchase = calculateAtPrice(price.value);
  const { priceCents, downPaymentCents, amountCents, monthlyCents } = purchase;
  if (solveFor === 'price' && monthlyCents.loan === 0) {
    const fixedCents = calculateAtPrice(downPaymentCents).monthlyTotalCents;
    return createUnsolved(
      `Property tax, insurance and HOA fees alone take ${formatCents(fixedCents)} a month. Try a budget above that.`,
    );
  }

  const loan = { amountCents, annualRatePercent, termMonths, paymentCents: monthlyCents.loan };
  const loanResult = buildLoanResult(loan, inputs);
  const pmiPeriod = monthlyCents.pmi > 0 ? calculatePmiPeriod(loanResult, priceCents) : null;
  const pointsCents = calculatePercentOfCents(amountCents, inputs.pointsPercent);
  const nextPurchase = calculateAtPrice(priceCents + CENTS_PER_DOLLAR);
  return createSolved({
    ...loanResult,
    ...purchase,
    solveFor,
    pmiPeriod,
    isLimitedByPmi: solveFor === 'price' && !pmiPeriod && nextPurchase.monthlyCents.pmi > 0,
    pointsCents,
    closingCostCents,
    cashToCloseCents: downPaymentCents + pointsCents + closingCostCents,
    aprPercent: calculateAprPercent(loanResult, {
      prepaidCents: pointsCents + closingCostCents,
      monthlyPmiCents: monthlyCents.pmi,
      pmiPaymentCount: pmiPeriod?.scheduledPaymentCount ?? 0,
    }),
    debtToIncome: calculateDebtToIncome(purchase.monthlyTotalCents, inputs),
  });
}

export const MORTGAGE_CALCULATOR: Calculator<MortgageFields, MortgageResult> = {
  name: 'mortgage',
  defaultFields: DEFAULT_MORTGAGE_FIELDS,
  evaluateFields: createEvaluator(mortgageInputsSchema, solveMortgage),
};
