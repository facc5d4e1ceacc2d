import { z } from 'zod';

const DECIMAL_PATTERN = /^-?\d{1,12}(\.\d{1,18})?$/;

/**
 * Returns the schema of a decimal string, such as a quantity, price or rate.
 *
 * @param message - The form error for text that is not a decimal or that `isAllowed` rejects.
 */
export function createDecimalSchema(
  message: string,
  isAllowed: (value: number) => boolean,
): z.ZodString {
  return z.string(message).refine((text) => DECIMAL_PATTERN.test(text) && isAllowed(Number(text)), {
    message,
    // Later refinements pass the text to big.js, which throws on invalid input.
    abort: true,
  });
}
