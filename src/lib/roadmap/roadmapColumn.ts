import { z } from 'zod';

import { createOptionalPercentSchema, optionalCentsSchema } from '../calculators/inputSchemas';
import { convertFromCents, convertToCents } from '../money/cents';
import { amountCentsSchema } from '../records/fieldSchemas';
import type { MonthlyAverages } from '../spending/monthlyAverages';
import { filingStatusSchema } from '../tax/filingStatus';

/** The tax rules are those of the United States, whatever the home currency is. */
export const ROADMAP_CURRENCY = 'USD';

export const COLUMN_IDS = ['current', 'nearTerm', 'stretch'] as const;

export const roadmapColumnSchema = z.object({
  id: z.enum(COLUMN_IDS),
  /** Yearly wages before tax. */
  grossIncomeCents: amountCentsSchema.nonnegative('Enter an amount of 0 or more.'),
  /** Counts only on a joint return. */
  spouseIncomeCents: optionalCentsSchema,
  filingStatus: filingStatusSchema,
  stateTaxPercent: createOptionalPercentSchema(20),
  monthlyBudgetCents: z.object({
    fixed: optionalCentsSchema,
    essentials: optionalCentsSchema,
    extras: optionalCentsSchema,
  }),
  /** Effective, after inflation. */
  annualReturnPercent: createOptionalPercentSchema(15),
});

export const columnFormSchema = roadmapColumnSchema.omit({ id: true });

export type RoadmapColumn = z.infer<typeof roadmapColumnSchema>;
export type ColumnId = RoadmapColumn['id'];
export type ColumnFormValues = z.infer<typeof columnFormSchema>;

export const COLUMN_LABELS: Record<ColumnId, string> = {
  current: 'Current',
  nearTerm: 'Near-term',
  stretch: 'Stretch',
};

function roundBudgetCents(amountCents: number): number {
  return convertToCents(Math.max(0, Math.round(convertFromCents(amountCents))));
}

/** Rounds to whole dollars. Uncategorized spending counts as Extras, so that none looks saved. */
export function convertAveragesToBudget(
  averages: MonthlyAverages,
): RoadmapColumn['monthlyBudgetCents'] {
  const { fixed, essentials, extras, uncategorized } = averages.spendingCentsByGroup;
  return {
    fixed: roundBudgetCents(fixed),
    essentials: roundBudgetCents(essentials),
    extras: roundBudgetCents(extras + uncategorized),
  };
}
