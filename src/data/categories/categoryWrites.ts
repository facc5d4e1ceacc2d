import { DEFAULT_CATEGORIES } from '@/lib/categories/defaultCategories';

import type { SqlWriter } from '../database/database';
import { insertGeneratedRecords } from '../records/writeRecords';
import { categoryTable } from './categoryTable';

/** Adds the default categories that the user has neither edited nor deleted. */
export function insertDefaultCategories(writer: SqlWriter): Promise<void> {
  return insertGeneratedRecords(writer, categoryTable, DEFAULT_CATEGORIES);
}
