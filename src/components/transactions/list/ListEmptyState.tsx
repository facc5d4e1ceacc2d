import type { ReactElement } from 'react';

import { isFilterEmpty, type TransactionFilter } from '@/lib/transactions/transactionFilter';

import { ActionButton } from '../../ui/ActionButton';
import { Column } from '../../ui/Column';
import { EmptyState } from '../../ui/EmptyState';

interface ListEmptyStateProps {
  filter: TransactionFilter;
  onClearFilter: () => void;
  onImport: () => void;
  onAdd: () => void;
}

export function ListEmptyState({
  filter,
  onClearFilter,
  onImport,
  onAdd,
}: ListEmptyStateProps): ReactElement {
  const clearAction = { label: 'Show all transactions', onPress: onClearFilter };
  if (filter.isPossibleDuplicate) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title="No duplicates found"
        message="Nothing here looks like it was added twice."
        action={clearAction}
      />
    );
  }
  if (!isFilterEmpty({ ...filter, accountIds: undefined })) {
    return (
      <EmptyState
        icon="search-outline"
        title="No matches"
        message="Try fewer words, or remove a filter."
        action={clearAction}
      />
    );
  }
  return (
    <Column gap="md">
      <EmptyState
        icon="receipt-outline"
        title="No transactions yet"
        message="Download a statement from your bank and import it. It’s read on this phone and never uploaded."
        action={{ label: 'Import a statement', onPress: onImport }}
      />
      <ActionButton variant="secondary" icon="add" label="Add transaction" onPress={onAdd} />
    </Column>
  );
}
