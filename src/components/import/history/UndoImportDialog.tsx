import type { ReactElement } from 'react';

import { useUndoImport } from '@/hooks/import/useImportHistory';
import type { PastImport } from '@/lib/import/importBatch';
import { formatCount } from '@/lib/money/formatNumber';
import { showSnackbar } from '@/stores/snackbarStore';

import { ConfirmDialog } from '../../ui/ConfirmDialog';

interface UndoImportDialogProps {
  batch: PastImport;
  onClose: () => void;
}

function formatMessage({ fileName, transactionCount, sharedCount }: PastImport): string {
  const deletedCount = transactionCount - sharedCount;
  const sentences = [
    deletedCount > 0
      ? `This deletes ${formatCount(deletedCount, 'transaction')} from ${fileName}, along with your edits.`
      : `This takes ${fileName} off the list and deletes no transactions.`,
    sharedCount > 0 &&
      `You keep ${formatCount(sharedCount, 'transaction')} that another import also had.`,
    'Balances and holdings you set stay.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function UndoImportDialog({ batch, onClose }: UndoImportDialogProps): ReactElement {
  const undoImport = useUndoImport();

  async function confirmUndo(): Promise<void> {
    onClose();
    const { isSaved } = await undoImport(batch.id);
    if (isSaved) showSnackbar({ text: 'Import undone' });
  }

  return (
    <ConfirmDialog
      isDestructive
      title="Undo this import?"
      message={formatMessage(batch)}
      confirmLabel="Undo import"
      onConfirm={() => void confirmUndo()}
      onCancel={onClose}
    />
  );
}
