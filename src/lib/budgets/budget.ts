import { sum } from 'd3-array';
import { z } from 'zod';

import { isSpendingGroup, type Category } from '../categories/category';
import { idSchema, positiveCentsSchema } from '../records/fieldSchemas';
import type { CategoryTotal } from '../spending/cashFlow';

export const budgetLineSchema = z.object({
  categoryId: z.string().min(1, 'Choose a category.'),
  /** In the home currency. */
  monthlyCents: positiveCentsSchema,
});

export const budgetSchema = z.object({
  id: idSchema,
  year: z.number().int(),
  lines: z.array(budgetLineSchema),
});

export type BudgetLine = z.infer<typeof budgetLineSchema>;
export type Budget = z.infer<typeof budgetSchema>;

/** A year's budget has the same id on every device. */
export function buildBudget(year: number, lines: BudgetLine[]): Budget {
  return { id: `budget-${year}`, year, lines };
}

export function convertToBudgetLine({ category, amountCents }: CategoryTotal): BudgetLine {
  return { categoryId: category.id, monthlyCents: amountCents };
}

/** Removes the line of `sourceId`, and adds its amount to that of `targetId` unless it is `null`. */
export function moveBudgetLine(
  lines: readonly BudgetLine[],
  sourceId: string,
  targetId: string | null,
): BudgetLine[] {
  const mergedLines = lines.filter(({ categoryId }) => [sourceId, targetId].includes(categoryId));
  const otherLines = lines.filter((line) => !mergedLines.includes(line));
  if (targetId === null || mergedLines.length === 0) return otherLines;
  const monthlyCents = sum(mergedLines, (line) => line.monthlyCents);
  return [...otherLines, { categoryId: targetId, monthlyCents }];
}

/**
 * Returns each line's category and monthly limit, in the order of `categories`. A line is left out
 * when its category was deleted or is no longer spending.
 */
export function resolveLimits(
  lines: readonly BudgetLine[],
  categories: readonly Category[],
): CategoryTotal[] {
  return categories.flatMap((category) => {
    const line = lines.find(({ categoryId }) => categoryId === category.id);
    return line && isSpendingGroup(category.group)
      ? [{ category, amountCents: line.monthlyCents }]
      : [];
  });
}
