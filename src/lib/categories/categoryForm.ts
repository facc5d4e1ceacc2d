import type { z } from 'zod';

import { foldText } from '../transactions/foldText';
import { categorySchema, type Category } from './category';

/** Adds the rule that the name differs from those of the other `categories`. */
export function createCategoryFormSchema(categories: readonly Category[]): z.ZodType<Category> {
  return categorySchema.refine(
    ({ id, name }) =>
      !categories.some((other) => other.id !== id && foldText(other.name) === foldText(name)),
    { path: ['name'], message: 'You already have a category with this name.' },
  );
}
