import { z } from 'zod';

import type { CalendarDate } from '../dates/calendarDate';
import { MAXIMUM_AMOUNT_CENTS } from '../money/cents';
import { createDecimalSchema } from '../records/decimalSchema';
import { amountCentsSchema, calendarDateSchema, nameSchema } from '../records/fieldSchemas';
import { holdingSchema, priceSchema, ratePercentSchema, type HoldingKind } from './holding';
import { calculateMarketValueCents } from './valueHolding';

/** The fields of every kind. Only those of the selected kind are validated and saved. */
export interface HoldingFormValues {
  accountId: string | null;
  kind: HoldingKind;
  /** For an option, the symbol of its underlying stock. */
  symbol: string;
  quantity: string | null;
  price: string | null;
  /** Never negative: for a short position, the amount received. */
  costBasisCents: number | null;
  ratePercent: string | null;
  accrualStartDate: CalendarDate | null;
  maturityDate: CalendarDate | null;
  optionType: 'call' | 'put';
  strikePrice: string | null;
  expirationDate: CalendarDate | null;
  /** Whether the new holding's value is taken out of the account's balance or cash. */
  isTakenFromCash: boolean;
}

const accountIdSchema = z.string('Choose an account.');
const costBasisSchema = amountCentsSchema.min(0, 'Enter 0 or more.').nullable();
const pricedFields = {
  accountId: accountIdSchema,
  quantity: holdingSchema.shape.quantity,
  price: priceSchema.nullable(),
  costBasisCents: costBasisSchema,
};

const securityInputSchema = z.object({
  ...pricedFields,
  kind: z.enum(['stock', 'etf', 'crypto']),
  symbol: z.string().trim().min(1, 'Enter a symbol or a name.').pipe(nameSchema),
});

const optionInputSchema = z.object({
  ...pricedFields,
  kind: z.literal('option'),
  symbol: z
    .string()
    .overwrite((text) => text.replace(/[\s$./-]/g, '').toUpperCase())
    .regex(/^[A-Z0-9]{1,6}$/, 'Enter the stock’s symbol, like AAPL.'),
  optionType: z.enum(['call', 'put']),
  strikePrice: createDecimalSchema(
    'Enter a price from 0.01 to 99,999.',
    (price) => price >= 0.01 && price <= 99_999,
  ),
  expirationDate: calendarDateSchema.startsWith('20', 'Choose a date from 2000 to 2099.'),
});

const fixedIncomeInputSchema = z
  .object({
    accountId: accountIdSchema,
    kind: z.enum(['bond', 'cd']),
    symbol: nameSchema,
    quantity: createDecimalSchema('Enter an amount above 0, like 10,000.', (amount) => amount > 0),
    costBasisCents: costBasisSchema,
    ratePercent: ratePercentSchema,
    accrualStartDate: calendarDateSchema,
    maturityDate: calendarDateSchema,
  })
  .refine(({ accrualStartDate, maturityDate }) => maturityDate > accrualStartDate, {
    path: ['maturityDate'],
    message: 'Choose a date after interest starts.',
  });

const cashInputSchema = z.object({
  accountId: accountIdSchema,
  kind: z.literal('cash'),
  symbol: z
    .string()
    .overwrite((text) => text.trim() || 'Cash')
    .pipe(nameSchema),
  quantity: createDecimalSchema('Enter an amount, like 1,200.50.', (amount) => amount !== 0),
});

export const holdingInputSchema = z.discriminatedUnion('kind', [
  securityInputSchema,
  optionInputSchema,
  fixedIncomeInputSchema,
  cashInputSchema,
]);

/** @param canFetchPrice - Whether a quote source can price the holding that the values describe. */
export function createHoldingFormSchema(
  canFetchPrice: (values: HoldingFormValues) => boolean,
): z.ZodType<HoldingFormValues> {
  return z.custom<HoldingFormValues>().superRefine((values, context) => {
    const addIssue = (path: PropertyKey[], message: string): void =>
      context.addIssue({ code: 'custom', path, message });

    const { data: input, error } = holdingInputSchema.safeParse(values);
    error?.issues.forEach(({ path, message }) => addIssue(path, message));
    if (!input || !('price' in input)) return;

    if (input.price !== null) {
      const valueCents = Math.abs(calculateMarketValueCents(input, input.price));
      if (valueCents > MAXIMUM_AMOUNT_CENTS)
        addIssue(['quantity'], 'Keep the value under 1 trillion.');
    } else if (!canFetchPrice(values)) {
      addIssue(['price'], 'Enter the current price.');
    } else if (values.isTakenFromCash) {
      addIssue(['price'], 'Enter a price to work out the cash that’s left.');
    }
  });
}
