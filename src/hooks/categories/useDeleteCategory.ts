import { deleteCategory } from '@/data/categories/deleteCategory';

import { useGuardedWrite, type WriteResult } from '../database/useGuardedWrite';

export function useDeleteCategory(): (
  categoryId: string,
  replacementId: string | null,
) => Promise<WriteResult> {
  return useGuardedWrite(deleteCategory);
}
