import { z } from 'zod';

import { calendarDateSchema, idSchema } from '../records/fieldSchemas';

const optionalCentsSchema = z.number().int().nullable();

/** One committed statement of one account. A previewed or cancelled statement is not stored. */
export const importBatchSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  fileName: z.string(),
  /** `ofx` includes QFX and QBO, which have the same content. */
  format: z.enum(['ofx', 'csv', 'pdf']),
  /** The result of `getOriginKey`, by which the next statement finds its account. */
  originKey: z.string().nullable(),
  /** The dates that the statement covers; `null` when it has no period and no rows. */
  period: z.object({ startDate: calendarDateSchema, endDate: calendarDateSchema }).nullable(),
  /** As stated, or else the end balance less the rows. */
  startBalanceCents: optionalCentsSchema,
  endBalanceCents: optionalCentsSchema,
  /** The start plus the rows of the balance check; `null` when no check was possible. */
  computedEndCents: optionalCentsSchema,
  status: z.enum(['validated', 'mismatchAccepted']),
  /** Epoch milliseconds. */
  createdAt: z.number().int(),
});

export type ImportBatch = z.infer<typeof importBatchSchema>;

export interface PastImport extends ImportBatch {
  /** The batch's transactions that still exist. */
  transactionCount: number;
  /** Those that another batch skipped as duplicates, which an undo keeps. */
  sharedCount: number;
}
