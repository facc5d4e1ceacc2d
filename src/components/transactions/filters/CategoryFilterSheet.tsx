import type { ReactElement } from 'react';

import { useCategories } from '@/hooks/categories/useCategories';
import { CATEGORY_GROUPS, UNCATEGORIZED_LABEL } from '@/lib/categories/category';
import { toggleItem } from '@/lib/transactions/toggleItem';
import { UNCATEGORIZED_ID } from '@/lib/transactions/transactionFilter';

import { CategoryChips } from '../../categories/CategoryChips';
import { ActionButton } from '../../ui/ActionButton';
import { Sheet } from '../../ui/Sheet';
import { ToggleChips } from '../ToggleChips';
import type { FilterSheetProps } from './filterProps';

export function CategoryFilterSheet({ filter, onChange, onClose }: FilterSheetProps): ReactElement {
  const { data: categories = [] } = useCategories();
  const selectedIds = filter.categoryIds ?? [];
  const selectIds = (categoryIds: string[]): void => onChange({ ...filter, categoryIds });
  return (
    <Sheet title="Filter by category" onClose={onClose}>
      <ToggleChips
        options={[{ value: UNCATEGORIZED_ID, label: UNCATEGORIZED_LABEL }]}
        values={selectedIds}
        onChange={selectIds}
      />
      <CategoryChips
        role="checkbox"
        categories={categories}
        groups={CATEGORY_GROUPS}
        selectedIds={selectedIds}
        onPress={({ id }) => selectIds(toggleItem(selectedIds, id))}
      />
      <ActionButton label="Done" onPress={onClose} />
    </Sheet>
  );
}
