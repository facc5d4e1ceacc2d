import { z } from 'zod';

import { idSchema } from '../records/fieldSchemas';
import { tagsSchema } from '../transactions/tags';

export const merchantRuleSchema = z.object({
  id: idSchema,
  /** Normalized words, as in `ParsedPayee.pattern`. */
  pattern: z.string().min(1),
  /** `null` for a rule that only sets the payee or tags. */
  categoryId: idSchema.nullable(),
  tags: tagsSchema,
  /** Replaces the payee that is derived from the statement. */
  payee: z.string().nullable(),
});

export type MerchantRule = z.infer<typeof merchantRuleSchema>;

const FNV_OFFSET_BASIS = 0xcbf29ce484222325n;
const FNV_PRIME = 0x100000001b3n;

/**
 * Returns the id that the rule for `pattern` has on every device. It is a 64-bit FNV-1a hash,
 * so the tombstone of a deleted rule does not spell out the merchant.
 */
export function getMerchantRuleId(pattern: string): string {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < pattern.length; index++) {
    hash = BigInt.asUintN(64, (hash ^ BigInt(pattern.charCodeAt(index))) * FNV_PRIME);
  }
  return `merchant-rule-${hash.toString(16)}`;
}

export function createMerchantRule(
  pattern: string,
  fields: Partial<MerchantRule> = {},
): MerchantRule {
  return {
    categoryId: null,
    tags: [],
    payee: null,
    ...fields,
    id: getMerchantRuleId(pattern),
    pattern,
  };
}
