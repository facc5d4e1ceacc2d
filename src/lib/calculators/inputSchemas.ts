// Field rules shared by the calculators. The messages appear under the fields.
import { z } from 'zod';

import { createRangeSchema, amountCentsSchema, positiveCentsSchema } from '../records/fieldSchemas';
import { MAXIMUM_RATE_PERCENT, MAXIMUM_TERM_MONTHS } from './loan';
import { convertTermToMonths, MONTHS_PER_YEAR, type Term } from './term';

/** Reads an empty field as 0. */
function makeOptional(schema: z.ZodNumber): z.ZodType<number, number | null> {
  return schema.nullable().transform((value) => value ?? 0);
}

export function createOptionalPercentSchema(maximum: number): z.ZodType<number, number | null> {
  return makeOptional(createRangeSchema(0, maximum, `Enter 0% to ${maximum}%.`));
}

function createMonthCountSchema(maximum: number): z.ZodNumber {
  return createRangeSchema(1, maximum, `Enter 1 to ${maximum} months.`).int('Enter whole months.');
}

export function createTermSchema(maximumMonths: number): z.ZodType<Term, Term> {
  const maximumYears = maximumMonths / MONTHS_PER_YEAR;
  const yearMessage = `Enter 1 month to ${maximumYears} years.`;
  return z.discriminatedUnion('unit', [
    z.object({ unit: z.literal('months'), value: createMonthCountSchema(maximumMonths) }),
    z
      .object({ unit: z.literal('years'), value: createRangeSchema(0, maximumYears, yearMessage) })
      .refine((term) => convertTermToMonths(term) >= 1, yearMessage),
  ]);
}

export const optionalCentsSchema = makeOptional(
  amountCentsSchema.nonnegative('Enter an amount of 0 or more.'),
);

export const ratePercentSchema = createRangeSchema(
  0,
  MAXIMUM_RATE_PERCENT,
  `Enter a rate from 0% to ${MAXIMUM_RATE_PERCENT}%.`,
);

export const termMonthsSchema = createMonthCountSchema(MAXIMUM_TERM_MONTHS);

/** The fields that every loan calculator has. */
export const loanFieldsSchema = z.object({
  annualRatePercent: ratePercentSchema,
  term: createTermSchema(MAXIMUM_TERM_MONTHS),
  extraMonthlyCents: optionalCentsSchema,
  oneTimePayments: z.array(
    z.object({ amountCents: optionalCentsSchema, monthNumber: termMonthsSchema }),
  ),
});

/** The fields of a loan that buys something, given its price or a monthly budget. */
export const purchaseFieldsSchema = loanFieldsSchema.extend({
  solveFor: z.enum(['payment', 'price']),
  priceCents: positiveCentsSchema,
  budgetCents: positiveCentsSchema,
});

export type LoanFields = z.input<typeof loanFieldsSchema>;
export type PurchaseFields = z.input<typeof purchaseFieldsSchema>;
