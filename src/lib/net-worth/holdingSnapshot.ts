import { z } from 'zod';

import { calendarDateSchema, idSchema } from '../records/fieldSchemas';

/** What an account's holdings were worth in a month: the part of history that no ledger has. */
export const holdingSnapshotSchema = z.object({
  /** `<accountId>:<month>`, so every device writes the same record. */
  id: idSchema,
  accountId: idSchema,
  month: z.string().regex(/^\d{4}-\d{2}$/),
  /** In the account's currency. `null` marks the month in which its last holding was removed. */
  valueCents: z.number().int().nullable(),
  /** The day of the price refresh that wrote `valueCents`; `null` when something else wrote it. */
  refreshDate: calendarDateSchema.nullable(),
});

export type HoldingSnapshot = z.infer<typeof holdingSnapshotSchema>;
