import { categorySchema, type Category } from '@/lib/categories/category';

import type { RecordTable } from '../records/recordTable';

export const categoryTable: RecordTable<Category> = { name: 'categories', schema: categorySchema };
