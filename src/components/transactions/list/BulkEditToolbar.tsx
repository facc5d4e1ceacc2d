import { useState, type ReactElement } from 'react';

import { useTransactionActions } from '@/hooks/transactions/useTransactionActions';
import type { TransactionSelection } from '@/hooks/transactions/useTransactionSelection';
import { formatCount } from '@/lib/money/formatNumber';
import type { TransactionFilter } from '@/lib/transactions/transactionFilter';

import { CategoryPickerSheet } from '../../categories/CategoryPickerSheet';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { SelectionToolbar } from '../../ui/SelectionToolbar';
import { BulkTagsSheet } from './BulkTagsSheet';

interface BulkEditToolbarProps {
  selection: TransactionSelection;
  filter: TransactionFilter;
  totalCount: number;
}

export function BulkEditToolbar({
  selection,
  filter,
  totalCount,
}: BulkEditToolbarProps): ReactElement {
  const { changeCategory, changeTags, deleteTransactions } = useTransactionActions();
  const [overlay, setOverlay] = useState<'category' | 'tags' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const ids = [...(selection.selectedIds ?? [])];

  async function endSelectionAfter(
    write: Promise<{ isSaved: boolean }>,
  ): Promise<{ isSaved: boolean }> {
    const result = await write;
    if (result.isSaved) selection.endSelection();
    return result;
  }

  return (
    <>
      <SelectionToolbar
        selectedCount={ids.length}
        totalCount={totalCount}
        actions={[
          { label: 'Categorize', onPress: () => setOverlay('category') },
          { label: 'Tags', onPress: () => setOverlay('tags') },
          { label: 'Delete', isDestructive: true, onPress: () => setOverlay('delete') },
        ]}
        onSelectAll={() => void selection.selectMatches(filter)}
        onSelectNone={selection.resetSelection}
        onDone={selection.endSelection}
      />
      {overlay === 'category' && (
        <CategoryPickerSheet
          onSelect={(category) => void endSelectionAfter(changeCategory(ids, category))}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'tags' && (
        <BulkTagsSheet
          onSave={(change) => endSelectionAfter(changeTags(ids, change))}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          isDestructive
          title={`Delete ${formatCount(ids.length, 'transaction')}?`}
          message="Your balances will change. A transfer that you added by hand is removed from both accounts."
          confirmLabel="Delete"
          onConfirm={() => {
            closeOverlay();
            void endSelectionAfter(deleteTransactions(ids));
          }}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
