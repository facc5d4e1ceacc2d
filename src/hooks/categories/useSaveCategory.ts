import { categoryTable } from '@/data/categories/categoryTable';
import { saveRecords } from '@/data/records/writeRecords';
import type { Category } from '@/lib/categories/category';

import { useGuardedWrite, type WriteResult } from '../database/useGuardedWrite';

export function useSaveCategory(): (category: Category) => Promise<WriteResult> {
  return useGuardedWrite((writer, category: Category) =>
    saveRecords(writer, categoryTable, [category]),
  );
}
