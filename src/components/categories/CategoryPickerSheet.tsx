import { useState, type ReactElement } from 'react';

import { useCategories } from '@/hooks/categories/useCategories';
import { CATEGORY_GROUPS, type Category, type CategoryGroup } from '@/lib/categories/category';
import { includesFoldedText } from '@/lib/transactions/foldText';

import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { GridRow } from '../ui/GridRow';
import { QueryView } from '../ui/QueryView';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { CategoryChips } from './CategoryChips';
import { CategoryFormSheet } from './CategoryFormSheet';

export interface CategoryChoiceProps {
  /** The groups to offer, in order. The default is all. */
  groups?: readonly CategoryGroup[];
  excludedIds?: readonly string[];
  /** Hides the "No category" button. */
  isRequired?: boolean;
}

interface CategoryPickerSheetProps extends CategoryChoiceProps {
  selectedId?: string | null;
  /** Called after `onClose`. */
  onSelect: (category: Category | null) => void;
  onClose: () => void;
}

export function CategoryPickerSheet(props: CategoryPickerSheetProps): ReactElement {
  const {
    groups = CATEGORY_GROUPS,
    excludedIds = [],
    isRequired,
    selectedId,
    onSelect,
    onClose,
  } = props;
  const query = useCategories();
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);

  function selectCategory(category: Category | null): void {
    onClose();
    onSelect(category);
  }

  function renderMatches(categories: Category[]): ReactElement {
    const matches = categories.filter(
      ({ id, name, group }) =>
        groups.includes(group) && !excludedIds.includes(id) && includesFoldedText(name, searchText),
    );
    if (matches.length === 0) return <AppText>No matches. You can add it below.</AppText>;
    return (
      <CategoryChips
        role="radio"
        categories={matches}
        groups={groups}
        selectedIds={[selectedId]}
        onPress={selectCategory}
      />
    );
  }

  return (
    <>
      <Sheet title="Choose a category" onClose={onClose}>
        <SearchField
          label="Search categories"
          placeholder="Search"
          value={searchText}
          onChange={setSearchText}
        />
        <QueryView query={query}>{renderMatches}</QueryView>
        <Divider />
        <GridRow>
          <ActionButton
            variant="secondary"
            size="small"
            icon="add"
            label="New category"
            onPress={() => setIsAdding(true)}
          />
          {!isRequired && (
            <ActionButton
              variant="secondary"
              size="small"
              label="No category"
              onPress={() => selectCategory(null)}
            />
          )}
        </GridRow>
      </Sheet>
      {isAdding && (
        <CategoryFormSheet
          category={{ name: searchText }}
          onSaved={(category) => groups.includes(category.group) && selectCategory(category)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
