// Field rules shared by the record schemas. The messages appear under form fields.
import { z } from 'zod';

import { MAXIMUM_AMOUNT_CENTS } from '../money/cents';

const AMOUNT_LIMIT_MESSAGE = 'Enter an amount under 1 trillion.';

export const MAXIMUM_NAME_LENGTH = 80;

export const idSchema = z.string().min(1);

export const nameSchema = z
  .string('Enter a name.')
  .trim()
  .min(1, 'Enter a name.')
  .max(MAXIMUM_NAME_LENGTH, `Use ${MAXIMUM_NAME_LENGTH} characters or fewer.`);

export const calendarDateSchema = z.iso.date('Choose a date.');

export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'Choose a currency.');

export const amountCentsSchema = z
  .number('Enter an amount, like 1,200.50.')
  .min(-MAXIMUM_AMOUNT_CENTS, AMOUNT_LIMIT_MESSAGE)
  .max(MAXIMUM_AMOUNT_CENTS, AMOUNT_LIMIT_MESSAGE)
  .int();

export const positiveCentsSchema = amountCentsSchema.positive('Enter an amount above 0.');

/** A number whose every error is `message`, which should name the range. */
export function createRangeSchema(minimum: number, maximum: number, message: string): z.ZodNumber {
  return z.number(message).min(minimum, message).max(maximum, message);
}
