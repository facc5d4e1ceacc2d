import { z } from 'zod';

import type { Account } from '../accounts/account';
import { idSchema, nameSchema } from '../records/fieldSchemas';

export const SPENDING_GROUPS = ['fixed', 'essentials', 'extras'] as const;

/** In display order. */
export const CATEGORY_GROUPS = [...SPENDING_GROUPS, 'income', 'transfer'] as const;

export type SpendingGroup = (typeof SPENDING_GROUPS)[number];
export type CategoryGroup = (typeof CATEGORY_GROUPS)[number];

export const CATEGORY_GROUP_LABELS: Record<CategoryGroup, string> = {
  fixed: 'Fixed',
  essentials: 'Essentials',
  extras: 'Extras',
  income: 'Income',
  transfer: 'Transfers',
};

export const UNCATEGORIZED_LABEL = 'Uncategorized';

/** Account types whose transactions are transfers unless the user chooses another category. */
export const TRANSFER_ACCOUNT_TYPES: readonly Account['type'][] = [
  'loan',
  'property',
  'investment',
];

export const categorySchema = z.object({
  id: idSchema,
  name: nameSchema,
  group: z.enum(CATEGORY_GROUPS),
  /** An Ionicons glyph name. */
  icon: z.string(),
});

export type Category = z.infer<typeof categorySchema>;

export function isSpendingGroup(group: CategoryGroup): group is SpendingGroup {
  return group !== 'income' && group !== 'transfer';
}

/** Lists every group, with the likeliest for a transaction in that direction first. */
export function listGroupsByLikelihood(isInflow: boolean): CategoryGroup[] {
  return isInflow
    ? ['income', 'transfer', 'essentials', 'extras', 'fixed']
    : ['essentials', 'extras', 'fixed', 'transfer', 'income'];
}
