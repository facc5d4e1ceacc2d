// A recovery code is a 256-bit key in Crockford's base 32, which reads O as 0, and I and L as 1.
import { fromBase32crockford, toBase32crockford } from '@exodus/bytes/base32.js';
import { z } from 'zod';

/** 52 characters. The last one carries a single bit, so it is 0 or G. */
const CODE_PATTERN = /^[0-9A-TV-Z]{51}[0OG]$/;

/** Formats `key` as 13 groups of 4 characters. */
export function formatRecoveryCode(key: Uint8Array): string {
  return toBase32crockford(key).replace(/.{4}(?=.)/g, '$&-');
}

/** Ignores case, spaces and punctuation. Returns `null` when `text` is not a whole code. */
export function parseRecoveryCode(text: string): Uint8Array | null {
  const characters = text.toUpperCase().replace(/[^0-9A-Z]/g, '');
  return CODE_PATTERN.test(characters) ? fromBase32crockford(characters) : null;
}

export const recoveryFormSchema = z.object({
  code: z
    .string()
    .refine(
      (text) => parseRecoveryCode(text) !== null,
      'Check the code. It has 13 groups of 4 letters and numbers.',
    ),
});
