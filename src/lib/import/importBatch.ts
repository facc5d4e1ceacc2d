import { z } from 'zod';

import { amountCentsSchema, calendarDateSchema, idSchema } from '../records/fieldSchemas';

/** One committed statement of one account. A previewed or cancelled statement is not stored. */
export const importBatchSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  fileName: z.string(),
  /** `ofx` includes QFX and QBO, which have the same content. */
  format: z.enum(['ofx', 'csv', 'pdf']),
  /** The dates that the statement covers; `null` when it has no period and no rows. */
  period: z.object({ startDate: calendarDateSchema, endDate: calendarDateSchema }).nullable(),
  startBalanceCents: amountCentsSchema.nullable(),
  endBalanceCents: amountCentsSchema.nullable(),
  /** The start balance plus the rows; `null` without a start balance. */
  computedEndCents: z.number().int().nullable(),
  status: z.enum(['validated', 'mismatchAccepted']),
  /** Epoch milliseconds. */
  createdAt: z.number().int(),
});

export type ImportBatch = z.infer<typeof importBatchSchema>;
