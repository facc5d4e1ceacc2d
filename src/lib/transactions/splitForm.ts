import { sum } from 'd3-array';
import { z } from 'zod';

import { formatCents } from '../money/formatMoney';
import { idSchema, positiveCentsSchema } from '../records/fieldSchemas';
import { formatTagsText, mergeTags, parseTags, tagsTextSchema } from './tags';
import { listParts, type Transaction } from './transaction';

const partLabelsSchema = z.object({ categoryId: idSchema.nullable(), tagsText: tagsTextSchema });

/** Amounts are unsigned. The first part takes what the others leave, so the parts always add up. */
const splitFormSchema = z.object({
  firstPart: partLabelsSchema,
  otherParts: z.array(partLabelsSchema.extend({ amountCents: positiveCentsSchema })),
});

export type SplitFormValues = z.infer<typeof splitFormSchema>;

/** An amount that is empty or unparsable counts as 0. */
export function calculateFirstPartCents(
  transaction: Transaction,
  otherParts: readonly { amountCents: unknown }[],
): number {
  const otherCents = sum(otherParts, ({ amountCents }) =>
    typeof amountCents === 'number' ? amountCents : 0,
  );
  return Math.abs(transaction.amountCents) - otherCents;
}

export function createSplitFormSchema(
  transaction: Transaction,
  currency: string,
): z.ZodType<SplitFormValues> {
  return splitFormSchema.superRefine(({ otherParts }, context) => {
    if (calculateFirstPartCents(transaction, otherParts) > 0) return;
    const total = formatCents(Math.abs(transaction.amountCents), { currency });
    context.addIssue({
      code: 'custom',
      path: ['otherParts', otherParts.length - 1, 'amountCents'],
      message: `Leave some of the ${total} for part 1.`,
    });
  });
}

export function getSplitFormValues(transaction: Transaction): SplitFormValues {
  const [firstPart, ...otherParts] = listParts(transaction).map(
    ({ amountCents, categoryId, tags }) => ({
      amountCents: Math.abs(amountCents),
      categoryId,
      tagsText: formatTagsText(tags),
    }),
  );
  return { firstPart, otherParts };
}

export function applySplit(
  transaction: Transaction,
  { firstPart, otherParts }: SplitFormValues,
): Transaction {
  const parts = [
    { ...firstPart, amountCents: calculateFirstPartCents(transaction, otherParts) },
    ...otherParts,
  ];
  const splits = parts.map(({ amountCents, categoryId, tagsText }) => ({
    amountCents: Math.sign(transaction.amountCents) * amountCents,
    categoryId,
    tags: parseTags(tagsText),
  }));
  return { ...transaction, splits, categoryId: null, tags: [], isTransfer: false };
}

/** Keeps the category of the first part and the tags of every part. */
export function removeSplit(transaction: Transaction): Transaction {
  const parts = listParts(transaction);
  const tags = mergeTags(...parts.map((part) => part.tags));
  return { ...transaction, splits: null, categoryId: parts[0].categoryId, tags };
}
