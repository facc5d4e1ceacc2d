import { useState, type ReactElement } from 'react';

import { useDeleteCategory } from '@/hooks/categories/useDeleteCategory';
import { useTransactionCount } from '@/hooks/transactions/useTransactionCount';
import { UNCATEGORIZED_LABEL, type Category } from '@/lib/categories/category';
import { formatCount } from '@/lib/money/formatNumber';
import { showSnackbar } from '@/stores/snackbarStore';

import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { QueryView } from '../ui/QueryView';
import { Sheet } from '../ui/Sheet';
import { CategoryField } from './CategoryField';

export function DeleteCategorySheet({
  category,
  onClose,
}: {
  category: Category;
  onClose: () => void;
}): ReactElement {
  const countQuery = useTransactionCount({ categoryIds: [category.id] });
  const deleteCategory = useDeleteCategory();
  const [replacementId, setReplacementId] = useState<string | null>(null);

  async function handleDelete(): Promise<void> {
    if (!(await deleteCategory(category.id, replacementId)).isSaved) return;
    showSnackbar({ text: 'Category deleted' });
    onClose();
  }

  return (
    <Sheet title={`Delete ${category.name}?`} onClose={onClose}>
      <QueryView query={countQuery} skeletonHeight={88}>
        {(count) => (
          <>
            <AppText>{`It has ${formatCount(count, 'transaction')}.`}</AppText>
            <CategoryField
              label="Move everything to"
              placeholder={UNCATEGORIZED_LABEL}
              hint={
                replacementId === null
                  ? 'Without a category to move to, its budget amount is removed.'
                  : 'Its budget amount, Yearly Bills and merchant rules move too.'
              }
              excludedIds={[category.id]}
              value={replacementId}
              onChange={setReplacementId}
            />
            <ActionButton
              variant="destructive"
              label="Delete"
              onPress={() => void handleDelete()}
            />
          </>
        )}
      </QueryView>
      <ActionButton variant="secondary" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
