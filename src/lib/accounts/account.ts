import { z } from 'zod';

import {
  amountCentsSchema,
  calendarDateSchema,
  currencySchema,
  idSchema,
  nameSchema,
} from '../records/fieldSchemas';

export const accountSchema = z.object({
  id: idSchema,
  name: nameSchema,
  type: z.enum(['cash', 'checking', 'savings', 'investment', 'property', 'loan', 'creditCard']),
  currency: currencySchema,
  /** Balance at the start of `openingDate`; negative for a debt. */
  openingBalanceCents: amountCentsSchema,
  openingDate: calendarDateSchema,
  /** Set for investment accounts only. */
  taxTreatment: z.enum(['taxable', 'traditional', 'roth']).nullable(),
  isArchived: z.boolean(),
});

export type Account = z.infer<typeof accountSchema>;
