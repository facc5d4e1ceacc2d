import { z } from 'zod';

import {
  amountCentsSchema,
  calendarDateSchema,
  idSchema,
  positiveCentsSchema,
} from '../records/fieldSchemas';

export const WITHDRAWAL_SOURCES = ['taxable', 'traditional', 'roth'] as const;

export const withdrawalSchema = z.object({
  id: idSchema,
  planId: idSchema,
  date: calendarDateSchema,
  amountCents: positiveCentsSchema,
  source: z.enum(WITHDRAWAL_SOURCES),
});

/** A year's planned withdrawals, stored when its first withdrawal is logged. */
export const plannedYearSchema = z.object({
  id: idSchema,
  planId: idSchema,
  year: z.int(),
  centsBySource: z.record(withdrawalSchema.shape.source, amountCentsSchema),
  /** The part of the traditional amount that is a required minimum distribution. */
  rmdCents: amountCentsSchema,
});

export type Withdrawal = z.infer<typeof withdrawalSchema>;
export type PlannedYear = z.infer<typeof plannedYearSchema>;
export type CentsBySource = PlannedYear['centsBySource'];
