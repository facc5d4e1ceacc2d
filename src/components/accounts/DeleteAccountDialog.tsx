import type { ReactElement } from 'react';

import type { DependentRecordCount } from '@/data/accounts/deleteAccount';
import { useAccountActions } from '@/hooks/accounts/useAccountActions';
import { useDependentRecordCounts } from '@/hooks/accounts/useDependentRecordCounts';
import type { Account } from '@/lib/accounts/account';
import { formatCount } from '@/lib/money/formatNumber';
import { showSnackbar } from '@/stores/snackbarStore';

import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DeleteAccountDialogProps {
  account: Account;
  onDeleted?: () => void;
  onClose: () => void;
}

/** @param counts - `undefined` when the records could not be counted. */
function describeDependents(counts: DependentRecordCount[] | undefined): string {
  if (!counts) return 'everything in it';
  const countTexts = counts.map(({ count, noun }) => formatCount(count, noun));
  return countTexts.length > 0 ? `${countTexts.join(', ')} and its history` : 'its history';
}

export function DeleteAccountDialog({
  account,
  onDeleted,
  onClose,
}: DeleteAccountDialogProps): ReactElement | null {
  const { deleteAccount } = useAccountActions(account.id);
  const { data: counts, isPending } = useDependentRecordCounts(account.id);
  if (isPending) return null;

  async function confirmDeletion(): Promise<void> {
    onClose();
    const { isSaved } = await deleteAccount();
    if (!isSaved) return;
    showSnackbar({ text: 'Account deleted' });
    onDeleted?.();
  }

  const archiveHint = account.isArchived
    ? ''
    : ' To keep the history, archive the account instead.';
  return (
    <ConfirmDialog
      isDestructive
      title={`Delete ${account.name}?`}
      message={`This also deletes ${describeDependents(counts)}, and can’t be undone.${archiveHint}`}
      confirmLabel="Delete account"
      onConfirm={() => void confirmDeletion()}
      onCancel={onClose}
    />
  );
}
