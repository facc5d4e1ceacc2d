import type { ReactElement } from 'react';

import { useUndoImport } from '@/hooks/import/useImportHistory';
import type { ImportBatch, PastImport } from '@/lib/import/importBatch';
import { formatCount } from '@/lib/money/formatNumber';
import { showSnackbar } from '@/stores/snackbarStore';

import { ConfirmDialog } from '../../ui/ConfirmDialog';

interface UndoImportDialogProps {
  batch: PastImport;
  dependentBatches: ImportBatch[];
  onClose: () => void;
}

export function UndoImportDialog({
  batch,
  dependentBatches,
  onClose,
}: UndoImportDialogProps): ReactElement {
  const undoImport = useUndoImport();
  const sentences = [
    `This deletes ${formatCount(batch.transactionCount, 'transaction')} from ${batch.fileName}, along with your edits to them. Balances and holdings you set stay.`,
  ];
  if (dependentBatches.length > 0) {
    const fileNames = [...new Set(dependentBatches.map(({ fileName }) => fileName))].join(', ');
    sentences.push(
      `A later import skipped some as duplicates. Import ${fileNames} again to get those back.`,
    );
  }

  async function confirmUndo(): Promise<void> {
    onClose();
    const { isSaved } = await undoImport(batch.id);
    if (isSaved) showSnackbar({ text: 'Import undone' });
  }

  return (
    <ConfirmDialog
      isDestructive
      title="Undo this import?"
      message={sentences.join('\n\n')}
      confirmLabel="Undo import"
      onConfirm={() => void confirmUndo()}
      onCancel={onClose}
    />
  );
}
