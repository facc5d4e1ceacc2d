import { useState, type ReactElement } from 'react';

import { useAccounts } from '@/hooks/accounts/useAccounts';
import { useToday } from '@/hooks/app/useToday';
import { useCategories } from '@/hooks/categories/useCategories';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { listActiveFilters } from '@/lib/transactions/activeFilters';

import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { TextButton } from '../../ui/TextButton';
import { AccountFilterSheet } from './AccountFilterSheet';
import { AmountFilterSheet } from './AmountFilterSheet';
import { CategoryFilterSheet } from './CategoryFilterSheet';
import { DateFilterSheet } from './DateFilterSheet';
import type { FilterProps } from './filterProps';
import { TagFilterSheet } from './TagFilterSheet';

const FILTER_EDITORS = [
  { name: 'Date', Sheet: DateFilterSheet },
  { name: 'Account', Sheet: AccountFilterSheet },
  { name: 'Category', Sheet: CategoryFilterSheet },
  { name: 'Tag', Sheet: TagFilterSheet },
  { name: 'Amount', Sheet: AmountFilterSheet },
] as const;

/** The filters that are set, each removed by a press, followed by those that can be added. */
export function FilterChips({ filter, onChange }: FilterProps): ReactElement {
  const { data: accounts = [] } = useAccounts();
  const { data: categories = [] } = useCategories();
  const today = useToday();
  const currency = useHomeCurrency();
  const [openEditor, setOpenEditor] = useState<(typeof FILTER_EDITORS)[number] | null>(null);
  const activeFilters = listActiveFilters(filter, { accounts, categories, today, currency });
  const unusedEditors = FILTER_EDITORS.filter(
    (editor) => !activeFilters.some(({ name }) => name === editor.name),
  );

  return (
    <Row wraps>
      {activeFilters.map(({ name, label, clearedFields }) => (
        <Chip
          key={name}
          isSelected
          label={label}
          accessibilityLabel={`Remove filter: ${label}`}
          trailingIcon="close"
          onPress={() => onChange({ ...filter, ...clearedFields })}
        />
      ))}
      {unusedEditors.map((editor) => (
        <Chip
          key={editor.name}
          label={editor.name}
          accessibilityLabel={`${editor.name} filter`}
          trailingIcon="chevron-down"
          onPress={() => setOpenEditor(editor)}
        />
      ))}
      {!filter.isPossibleDuplicate && (
        <Chip
          label="Possible duplicates"
          onPress={() => onChange({ ...filter, isPossibleDuplicate: true })}
        />
      )}
      {activeFilters.length > 1 && (
        <TextButton label="Clear filters" onPress={() => onChange({ text: filter.text })} />
      )}
      {openEditor && (
        <openEditor.Sheet filter={filter} onChange={onChange} onClose={() => setOpenEditor(null)} />
      )}
    </Row>
  );
}
