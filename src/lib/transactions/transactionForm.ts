import { z } from 'zod';

import { calendarDateSchema, positiveCentsSchema } from '../records/fieldSchemas';
import { formatTagsText, parseTags, tagsTextSchema } from './tags';
import type { Transaction } from './transaction';
import { isAddedByHand } from './transactionEdits';

const MAXIMUM_PAYEE_LENGTH = 200;
const MAXIMUM_NOTE_LENGTH = 500;

function createTextSchema(maximumLength: number): z.ZodString {
  return z.string().trim().max(maximumLength, `Use ${maximumLength} characters or fewer.`);
}

/** The fields of both the form that adds a transaction and the form that edits one. */
export const commonFieldsSchema = z.object({
  amountCents: positiveCentsSchema,
  accountId: z.string('Choose an account.'),
  date: calendarDateSchema,
  payee: createTextSchema(MAXIMUM_PAYEE_LENGTH),
});

export const editFormSchema = commonFieldsSchema.pick({ payee: true }).extend({
  note: createTextSchema(MAXIMUM_NOTE_LENGTH),
  tagsText: tagsTextSchema,
  /** Saves the payee and tags in the merchant's rule. */
  updatesRule: z.boolean(),
  /** `null` for an imported transaction, which stays as its statement has it. */
  posting: commonFieldsSchema
    .pick({ amountCents: true, accountId: true, date: true })
    .extend({ type: z.enum(['expense', 'deposit']) })
    .nullable(),
});

export type EditFormValues = z.infer<typeof editFormSchema>;

export function getEditFormValues(transaction: Transaction): EditFormValues {
  const { payee, note, tags, amountCents, accountId, date } = transaction;
  return {
    payee,
    note,
    tagsText: formatTagsText(tags),
    updatesRule: false,
    posting: isAddedByHand(transaction)
      ? {
          type: amountCents > 0 ? 'deposit' : 'expense',
          amountCents: Math.abs(amountCents),
          accountId,
          date,
        }
      : null,
  };
}

export function applyEditForm(
  transaction: Transaction,
  { payee, note, tagsText, posting }: EditFormValues,
): Transaction {
  const editedTransaction = { ...transaction, payee, note, tags: parseTags(tagsText) };
  if (!posting) return editedTransaction;
  const { type, amountCents, accountId, date } = posting;
  return {
    ...editedTransaction,
    rawPayee: payee,
    amountCents: type === 'expense' ? -amountCents : amountCents,
    accountId,
    date,
  };
}

export const tagChangeFormSchema = z.object({
  operation: z.enum(['add', 'remove']),
  tagsText: tagsTextSchema.refine((text) => parseTags(text).length > 0, 'Enter or choose a tag.'),
});
