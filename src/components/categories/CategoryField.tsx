import { useState, type ReactElement } from 'react';

import { useCategories } from '@/hooks/categories/useCategories';
import type { FieldBinding } from '@/hooks/forms/useSchemaForm';

import { DisclosureField } from '../ui/DisclosureField';
import { CategoryPickerSheet, type CategoryChoiceProps } from './CategoryPickerSheet';

interface CategoryFieldProps extends FieldBinding<string | null>, CategoryChoiceProps {
  label?: string;
  hint?: string;
  placeholder?: string;
}

/** A field whose value is a category's id. */
export function CategoryField(props: CategoryFieldProps): ReactElement {
  const { label = 'Category', hint, placeholder, error, value, onChange, ...choiceProps } = props;
  const { data: categories } = useCategories();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <DisclosureField
        label={label}
        hint={hint}
        error={error}
        placeholder={placeholder}
        valueText={categories?.find(({ id }) => id === value)?.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CategoryPickerSheet
          {...choiceProps}
          selectedId={value}
          onSelect={(category) => onChange(category?.id ?? null)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
