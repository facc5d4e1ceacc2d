import { z } from 'zod';

import { amountCentsSchema, calendarDateSchema, idSchema } from '../records/fieldSchemas';

const tagsSchema = z.array(z.string().min(1));

const splitSchema = z.object({
  amountCents: amountCentsSchema,
  categoryId: idSchema.nullable(),
  tags: tagsSchema,
});

export const transactionSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  date: calendarDateSchema,
  /** The bank's posting date, when the statement gives it besides the transaction date. */
  postedDate: calendarDateSchema.nullable(),
  /** In the account's currency; negative for an outflow. */
  amountCents: amountCentsSchema,
  payee: z.string(),
  rawPayee: z.string(),
  categoryId: idSchema.nullable(),
  tags: tagsSchema,
  note: z.string(),
  importBatchId: idSchema.nullable(),
  fitId: z.string().nullable(),
  isTransfer: z.boolean(),
  /** Parts that total `amountCents`. They replace `categoryId` and `tags` in reports. */
  splits: z.array(splitSchema).min(2).nullable(),
});

export type Transaction = z.infer<typeof transactionSchema>;
