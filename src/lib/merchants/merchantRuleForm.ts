import { z } from 'zod';

import { parseTags, tagsTextSchema } from '../transactions/tags';
import { commonFieldsSchema } from '../transactions/transactionForm';
import { createMerchantRule, merchantRuleSchema, type MerchantRule } from './merchantRule';
import { parsePayee } from './parsePayee';

const payeeSchema = commonFieldsSchema.shape.payee;

const ruleFormSchema = merchantRuleSchema
  .pick({ categoryId: true })
  .extend({ patternText: payeeSchema, payee: payeeSchema, tagsText: tagsTextSchema });

type RuleFormValues = z.infer<typeof ruleFormSchema>;

function normalizePattern(patternText: string): string {
  return parsePayee(patternText).words.join(' ');
}

export function createRuleFormSchema(
  otherRules: readonly MerchantRule[],
): z.ZodType<RuleFormValues> {
  return ruleFormSchema
    .refine(({ patternText }) => normalizePattern(patternText) !== '', {
      path: ['patternText'],
      message: 'Enter a word from the merchant’s name.',
    })
    .refine(
      ({ patternText }) =>
        !otherRules.map((rule) => rule.pattern).includes(normalizePattern(patternText)),
      {
        path: ['patternText'],
        message: 'You already have a rule for these words.',
      },
    );
}

export function buildRuleFromForm({
  patternText,
  categoryId,
  payee,
  tagsText,
}: RuleFormValues): MerchantRule {
  return createMerchantRule(normalizePattern(patternText), {
    categoryId,
    payee: payee || null,
    tags: parseTags(tagsText),
  });
}
