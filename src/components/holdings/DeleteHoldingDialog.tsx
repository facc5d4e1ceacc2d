import type { ReactElement } from 'react';

import { useDeleteHolding } from '@/hooks/holdings/useDeleteHolding';
import { usePositions } from '@/hooks/holdings/usePositions';
import { formatHoldingName } from '@/lib/holdings/formatHolding';
import type { HoldingValue } from '@/lib/holdings/valueHolding';
import { formatCents } from '@/lib/money/formatMoney';
import { showSnackbar } from '@/stores/snackbarStore';

import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DeleteHoldingDialogProps {
  value: HoldingValue;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteHoldingDialog({
  value,
  onDeleted,
  onClose,
}: DeleteHoldingDialogProps): ReactElement {
  const { holding, account, valueCents } = value;
  const deleteHolding = useDeleteHolding();
  const { data: positions = [] } = usePositions();
  const isLastHolding =
    positions.filter((position) => position.account.id === account.id).length === 1;
  const valueText = formatCents(valueCents, { currency: account.currency });

  async function confirmDeletion(): Promise<void> {
    onClose();
    const { isSaved } = await deleteHolding(holding.id);
    if (!isSaved) return;
    showSnackbar({ text: 'Holding deleted' });
    onDeleted();
  }

  return (
    <ConfirmDialog
      isDestructive
      title={`Delete ${formatHoldingName(holding)}?`}
      message={
        isLastHolding
          ? `It’s the last holding in ${account.name}, so the account goes back to its balance, which you can update.`
          : `Its ${valueText} will no longer count in ${account.name}. Past months stay as they are.`
      }
      confirmLabel="Delete"
      onConfirm={() => void confirmDeletion()}
      onCancel={onClose}
    />
  );
}
