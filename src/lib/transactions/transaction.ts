import { sum } from 'd3-array';
import { z } from 'zod';

import { amountCentsSchema, calendarDateSchema, idSchema } from '../records/fieldSchemas';
import { tagsSchema } from './tags';

export const NO_PAYEE_LABEL = 'No payee';

const splitSchema = z.object({
  amountCents: amountCentsSchema,
  categoryId: idSchema.nullable(),
  tags: tagsSchema,
});

export const transactionSchema = z
  .object({
    id: idSchema,
    accountId: idSchema,
    date: calendarDateSchema,
    /** The bank's posting date, when the statement gives it besides the transaction date. */
    postedDate: calendarDateSchema.nullable(),
    /** In the account's currency; negative for an outflow. */
    amountCents: amountCentsSchema,
    payee: z.string(),
    /** The statement's description, or the typed payee of a transaction added by hand. */
    rawPayee: z.string(),
    categoryId: idSchema.nullable(),
    tags: tagsSchema,
    note: z.string(),
    /** `null` for a transaction added by hand. */
    importBatchId: idSchema.nullable(),
    fitId: z.string().nullable(),
    /** Makes the transaction a transfer whatever its category is. */
    isTransfer: z.boolean(),
    /** The id of the opposite transaction of a transfer, which may have been deleted. */
    transferPeerId: idSchema.nullable(),
    /** Set when the user has said that the transaction is not a duplicate. */
    isDuplicateDismissed: z.boolean(),
    /** Parts that total `amountCents`. They replace `categoryId` and `tags` in reports. */
    splits: z.array(splitSchema).min(2).nullable(),
  })
  .refine(
    ({ amountCents, splits }) => !splits || sum(splits, (part) => part.amountCents) === amountCents,
    { path: ['splits'], message: 'splits must total amountCents' },
  );

export type Transaction = z.infer<typeof transactionSchema>;
export type SplitPart = z.infer<typeof splitSchema>;

type RequiredFields = Pick<Transaction, 'id' | 'accountId' | 'date' | 'amountCents' | 'payee'>;

/** Completes `fields` with the values of an uncategorized transaction added by hand. */
export function createTransaction(fields: RequiredFields & Partial<Transaction>): Transaction {
  return {
    postedDate: null,
    rawPayee: fields.payee,
    categoryId: null,
    tags: [],
    note: '',
    importBatchId: null,
    fitId: null,
    isTransfer: false,
    transferPeerId: null,
    isDuplicateDismissed: false,
    splits: null,
    ...fields,
  };
}

/** Returns the parts of a split transaction, or else the transaction as its only part. */
export function listParts(transaction: Transaction): SplitPart[] {
  const { amountCents, categoryId, tags, splits } = transaction;
  return splits ?? [{ amountCents, categoryId, tags }];
}
