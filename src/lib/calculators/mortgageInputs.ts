import { z } from 'zod';

import {
  createOptionalPercentSchema,
  optionalCentsSchema,
  purchaseFieldsSchema,
} from './inputSchemas';
import { calculateShareCents, priceShareSchema } from './priceShare';

const MAXIMUM_PMI_PERCENT = 5;
const MAXIMUM_POINTS_PERCENT = 10;

const fieldsSchema = purchaseFieldsSchema.extend({
  downPayment: priceShareSchema,
  annualPropertyTax: priceShareSchema,
  annualInsuranceCents: optionalCentsSchema,
  monthlyHoaCents: optionalCentsSchema,
  annualPmiPercent: createOptionalPercentSchema(MAXIMUM_PMI_PERCENT),
  pointsPercent: createOptionalPercentSchema(MAXIMUM_POINTS_PERCENT),
  closingCostCents: optionalCentsSchema,
  annualIncomeCents: optionalCentsSchema,
  otherDebtCents: optionalCentsSchema,
});

export const mortgageInputsSchema = z.discriminatedUnion('solveFor', [
  fieldsSchema.omit({ priceCents: true }).extend({ solveFor: z.literal('price') }),
  fieldsSchema
    .omit({ budgetCents: true })
    .extend({ solveFor: z.literal('payment') })
    .refine(
      ({ downPayment, priceCents }) => calculateShareCents(downPayment, priceCents) < priceCents,
      {
        path: ['downPayment'],
        error: 'Enter less than the home price.',
        when: ({ issues }) => issues.length === 0,
      },
    ),
]);

export type MortgageFields = z.input<typeof fieldsSchema>;
export type MortgageInputs = z.output<typeof mortgageInputsSchema>;

export const DEFAULT_MORTGAGE_FIELDS: MortgageFields = {
  solveFor: 'payment',
  priceCents: 40_000_000,
  budgetCents: 250_000,
  downPayment: { unit: 'dollars', value: 80_000 },
  annualRatePercent: 6.5,
  term: { unit: 'years', value: 30 },
  annualPropertyTax: { unit: 'dollars', value: 4_200 },
  annualInsuranceCents: 180_000,
  monthlyHoaCents: null,
  annualPmiPercent: 0.6,
  pointsPercent: null,
  closingCostCents: null,
  annualIncomeCents: null,
  otherDebtCents: null,
  extraMonthlyCents: null,
  oneTimePayments: [],
};
