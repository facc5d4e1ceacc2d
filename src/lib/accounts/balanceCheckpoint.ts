import { z } from 'zod';

import { amountCentsSchema, calendarDateSchema, idSchema } from '../records/fieldSchemas';

export const balanceCheckpointSchema = z.object({
  /** `<accountId>:<date>`, so an account has one checkpoint a day across devices. */
  id: idSchema,
  accountId: idSchema,
  date: calendarDateSchema,
  /** Balance at the start of `date`; negative for a debt. */
  balanceCents: amountCentsSchema,
});

export type BalanceCheckpoint = z.infer<typeof balanceCheckpointSchema>;
