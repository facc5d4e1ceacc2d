import { categoryTable } from '@/data/categories/categoryTable';
import { saveEditedRecord } from '@/data/records/saveEditedRecord';
import type { Category } from '@/lib/categories/category';

import { useGuardedWrite, type WriteResult } from '../database/useGuardedWrite';

export function useSaveCategory(): (
  category: Category,
  initialFields: Partial<Category>,
) => Promise<WriteResult> {
  return useGuardedWrite((writer, category: Category, initialFields: Partial<Category>) =>
    saveEditedRecord(writer, categoryTable, category, initialFields),
  );
}
