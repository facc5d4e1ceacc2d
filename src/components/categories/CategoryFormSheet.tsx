import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { useCategories } from '@/hooks/categories/useCategories';
import { useSaveCategory } from '@/hooks/categories/useSaveCategory';
import type { WriteResult } from '@/hooks/database/useGuardedWrite';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import {
  CATEGORY_GROUP_LABELS,
  type Category,
  type CategoryGroup,
} from '@/lib/categories/category';
import { createCategoryFormSchema } from '@/lib/categories/categoryForm';

import { AppText } from '../ui/AppText';
import { ChipGroup } from '../ui/ChipGroup';
import { FormSheet } from '../ui/FormSheet';
import { listOptions } from '../ui/listOptions';
import { TextField } from '../ui/TextField';
import { CategoryIconField } from './CategoryIconField';

const GROUP_DESCRIPTIONS: Record<CategoryGroup, string> = {
  fixed: 'Bills that are about the same every month.',
  essentials: 'Things you need, in amounts that vary.',
  extras: 'Things you enjoy and could cut back on.',
  income: 'Money you earn or receive.',
  transfer: 'Money moved between your accounts. It never counts as spending or income.',
};

interface CategoryFormSheetProps {
  /** The category to edit. Without an `id`, the initial fields of a new category. */
  category: Partial<Category>;
  onSaved?: (category: Category) => void;
  onDelete?: () => void;
  onClose: () => void;
}

export function CategoryFormSheet({
  category,
  onSaved,
  onDelete,
  onClose,
}: CategoryFormSheetProps): ReactElement {
  const { data: categories = [] } = useCategories();
  const saveCategory = useSaveCategory();
  const [newId] = useState(randomUUID);
  const form = useSchemaForm(createCategoryFormSchema(categories), {
    id: newId,
    name: '',
    group: 'extras',
    icon: 'pricetag-outline',
    ...category,
  });

  async function saveValues(values: Category): Promise<WriteResult> {
    const result = await saveCategory(values, category);
    if (result.isSaved) onSaved?.(values);
    return result;
  }

  return (
    <FormSheet
      title={category.id ? 'Edit category' : 'New category'}
      form={form}
      savedMessage="Category saved"
      deleteAction={onDelete && { label: 'Delete category', onPress: onDelete }}
      onSave={saveValues}
      onClose={onClose}
    >
      <TextField label="Name" {...form.bindField('name')} />
      <ChipGroup
        label="Group"
        options={listOptions(CATEGORY_GROUP_LABELS)}
        {...form.bindField('group')}
      />
      <AppText>{GROUP_DESCRIPTIONS[form.values.group]}</AppText>
      <CategoryIconField {...form.bindField('icon')} />
    </FormSheet>
  );
}
