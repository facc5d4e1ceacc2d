import { groups } from 'd3-array';
import { useState, type ReactElement } from 'react';

import { useCategories } from '@/hooks/categories/useCategories';
import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import { CATEGORY_GROUP_LABELS, type Category } from '@/lib/categories/category';

import { EmptyState } from '../ui/EmptyState';
import { ListCell } from '../ui/ListCell';
import { ListSection } from '../ui/ListSection';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { CategoryFormSheet } from './CategoryFormSheet';
import { DeleteCategorySheet } from './DeleteCategorySheet';
import { getCategoryIcon } from './getCategoryIcon';

export function CategoriesScreen(): ReactElement {
  const query = useCategories();
  const [sheet, setSheet] = useState<
    { type: 'add' } | { type: 'edit' | 'delete'; category: Category } | null
  >(null);
  const openSheet = useGuardedAction(setSheet);
  const closeSheet = (): void => setSheet(null);
  const addAction = {
    label: 'Add a category',
    icon: 'add',
    onPress: () => openSheet({ type: 'add' }),
  } as const;

  return (
    <Screen header={<ScreenHeader title="Categories" action={addAction} />}>
      <QueryView query={query}>
        {(categories) =>
          groups(categories, (category) => category.group).map(([group, members]) => (
            <ListSection key={group} title={CATEGORY_GROUP_LABELS[group]}>
              {members.map((category) => (
                <ListCell
                  key={category.id}
                  title={category.name}
                  icon={getCategoryIcon(category)}
                  accessoryIcon="chevron-forward"
                  onPress={() => openSheet({ type: 'edit', category })}
                />
              ))}
            </ListSection>
          ))
        }
      </QueryView>
      {query.data?.length === 0 && (
        <EmptyState
          icon="pricetag-outline"
          title="No categories"
          message="Budgets and reports need categories to sort your spending."
          action={addAction}
        />
      )}
      {sheet?.type === 'add' && <CategoryFormSheet category={{}} onClose={closeSheet} />}
      {sheet?.type === 'edit' && (
        <CategoryFormSheet
          category={sheet.category}
          onDelete={() => setSheet({ ...sheet, type: 'delete' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'delete' && (
        <DeleteCategorySheet category={sheet.category} onClose={closeSheet} />
      )}
    </Screen>
  );
}
