import { CATEGORY_GROUPS, type Category } from '@/lib/categories/category';

import type { SqlReader } from '../database/database';
import { listRecords } from '../records/readRecords';
import { categoryTable } from './categoryTable';

/** Lists the categories by group, then by name. */
export async function listCategories(reader: SqlReader): Promise<Category[]> {
  const categories = await listRecords(reader, categoryTable, 'ORDER BY name COLLATE NOCASE');
  return CATEGORY_GROUPS.flatMap((group) =>
    categories.filter((category) => category.group === group),
  );
}
