import { z } from 'zod';

import { createTermSchema, optionalCentsSchema, ratePercentSchema } from './inputSchemas';
import { convertTermToMonths, MONTHS_PER_YEAR } from './term';
import { PAYMENT_TIMINGS } from './timeValue';

export const MAXIMUM_SAVINGS_YEARS = 100;
export const MONTHS_PER_PERIOD = { month: 1, quarter: 3, year: MONTHS_PER_YEAR };

/** Amounts have no sign: `direction` says whether the payment is added or taken out. */
const fieldsSchema = z.object({
  solveFor: z.enum(['futureValue', 'start', 'payment', 'time', 'rate']),
  direction: z.enum(['deposit', 'withdrawal']),
  startCents: optionalCentsSchema,
  paymentCents: optionalCentsSchema,
  /** The goal of deposits, or what withdrawals should leave. */
  endCents: optionalCentsSchema,
  annualRatePercent: ratePercentSchema,
  term: createTermSchema(MAXIMUM_SAVINGS_YEARS * MONTHS_PER_YEAR),
  period: z.enum(['month', 'quarter', 'year']),
  paymentTiming: z.enum(PAYMENT_TIMINGS),
});

export const savingsInputsSchema = z
  .discriminatedUnion('solveFor', [
    fieldsSchema.omit({ endCents: true }).extend({ solveFor: z.literal('futureValue') }),
    fieldsSchema.omit({ startCents: true }).extend({ solveFor: z.literal('start') }),
    fieldsSchema.omit({ paymentCents: true }).extend({ solveFor: z.literal('payment') }),
    fieldsSchema.omit({ term: true }).extend({ solveFor: z.literal('time') }),
    fieldsSchema.omit({ annualRatePercent: true }).extend({ solveFor: z.literal('rate') }),
  ])
  .superRefine((inputs, context) => {
    if (inputs.solveFor === 'time') return;
    if (convertTermToMonths(inputs.term) % MONTHS_PER_PERIOD[inputs.period] === 0) return;
    context.addIssue({ code: 'custom', path: ['term'], message: `Enter whole ${inputs.period}s.` });
  });

export interface SavingsFields extends z.input<typeof fieldsSchema> {
  /** The `endCents` of the direction that is not selected. */
  otherEndCents: number | null;
}

export type SavingsInputs = z.output<typeof savingsInputsSchema>;

/** All five values of a question. The solved one is not rounded. */
export interface Savings extends Omit<z.output<typeof fieldsSchema>, 'term'> {
  periodCount: number;
}

export const DEFAULT_SAVINGS_FIELDS: SavingsFields = {
  solveFor: 'futureValue',
  direction: 'deposit',
  startCents: 2_000_000,
  paymentCents: 40_000,
  endCents: 30_000_000,
  otherEndCents: null,
  annualRatePercent: 5,
  term: { unit: 'years', value: 25 },
  period: 'month',
  paymentTiming: 'end',
};
