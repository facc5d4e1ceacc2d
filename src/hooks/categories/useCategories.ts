import { listCategories } from '@/data/categories/categoryQueries';
import type { Category } from '@/lib/categories/category';

import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';

/** Lists the categories by group, then by name. */
export function useCategories(): QueryResult<Category[]> {
  return useDatabaseQuery(['categories'], listCategories);
}
