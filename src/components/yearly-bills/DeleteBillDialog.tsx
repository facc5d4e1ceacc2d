import type { ReactElement } from 'react';

import { useBillActions } from '@/hooks/yearly-bills/useBillActions';
import type { YearlyBill } from '@/lib/yearly-bills/yearlyBill';
import { showSnackbar } from '@/stores/snackbarStore';

import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DeleteBillDialogProps {
  bill: YearlyBill;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteBillDialog({
  bill,
  onDeleted,
  onClose,
}: DeleteBillDialogProps): ReactElement {
  const { deleteBill } = useBillActions();

  async function confirmDeletion(): Promise<void> {
    onClose();
    const { isSaved } = await deleteBill(bill.id);
    if (!isSaved) return;
    showSnackbar({ text: 'Bill deleted' });
    onDeleted();
  }

  return (
    <ConfirmDialog
      isDestructive
      title={`Delete ${bill.name}?`}
      message="It leaves your monthly set-aside. No transactions are removed."
      confirmLabel="Delete"
      onConfirm={() => void confirmDeletion()}
      onCancel={onClose}
    />
  );
}
