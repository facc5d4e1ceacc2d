import type { ReactElement } from 'react';

import { navigateBack } from '@/hooks/app/navigateBack';
import { useTransactionActions } from '@/hooks/transactions/useTransactionActions';
import { isAddedByHand } from '@/lib/transactions/transactionEdits';
import type { TransactionEntry } from '@/lib/transactions/transactionEntry';

import { ConfirmDialog } from '../../ui/ConfirmDialog';

export function DeleteTransactionDialog({
  entry,
  onClose,
}: {
  entry: TransactionEntry;
  onClose: () => void;
}): ReactElement {
  const { transaction, account } = entry;
  const { deleteTransactions } = useTransactionActions();
  const hasLinkedPeer = isAddedByHand(transaction) && transaction.transferPeerId !== null;
  return (
    <ConfirmDialog
      isDestructive
      title="Delete this transaction?"
      message={
        hasLinkedPeer
          ? 'This transfer will be removed from both accounts.'
          : `It will be removed from ${account.name} and from your reports.`
      }
      confirmLabel="Delete"
      onConfirm={() => {
        // Leaving first avoids showing "Nothing here" during the transition.
        onClose();
        navigateBack();
        void deleteTransactions([transaction.id]);
      }}
      onCancel={onClose}
    />
  );
}
