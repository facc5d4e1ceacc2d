import { useState, type ReactElement } from 'react';

import { deleteWithdrawal, saveWithdrawal } from '@/data/withdrawals/withdrawalRecords';
import { useToday } from '@/hooks/app/useToday';
import { useGuardedWrite } from '@/hooks/database/useGuardedWrite';
import { useSchemaForm, type Draft } from '@/hooks/forms/useSchemaForm';
import { TAX_TREATMENT_LABELS } from '@/lib/accounts/account';
import { withdrawalSchema, type Withdrawal } from '@/lib/withdrawals/withdrawal';
import { showSnackbar } from '@/stores/snackbarStore';

import type { PlanScreenProps } from '../retirement/PlanRoute';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { CurrencyInput } from '../ui/CurrencyInput';
import { DateField } from '../ui/DateField';
import { FormSheet } from '../ui/FormSheet';
import { listOptions } from '../ui/listOptions';
import { SegmentedControl } from '../ui/SegmentedControl';

interface WithdrawalSheetProps extends PlanScreenProps {
  /** A new withdrawal has no amount. */
  draft: Draft<Withdrawal>;
  onClose: () => void;
}

export function WithdrawalSheet({ savedPlan, draft, onClose }: WithdrawalSheetProps): ReactElement {
  const today = useToday();
  const form = useSchemaForm(withdrawalSchema, draft);
  const saveRecord = useGuardedWrite(saveWithdrawal);
  const deleteRecord = useGuardedWrite(deleteWithdrawal);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isNew = draft.amountCents === null;

  async function handleDelete(): Promise<void> {
    if (!(await deleteRecord(draft.id)).isSaved) return;
    showSnackbar({ text: 'Withdrawal deleted' });
    onClose();
  }

  return (
    <>
      <FormSheet
        title={isNew ? 'New withdrawal' : 'Edit withdrawal'}
        form={form}
        savedMessage="Withdrawal saved"
        deleteAction={
          isNew ? undefined : { label: 'Delete', onPress: () => setIsConfirmingDelete(true) }
        }
        onSave={(withdrawal) => saveRecord(savedPlan, withdrawal, draft)}
        onClose={onClose}
      >
        <CurrencyInput
          autoFocus={isNew}
          label="Amount"
          hint="Everything that left the account, including tax withheld."
          {...form.bindField('amountCents')}
        />
        <SegmentedControl
          label="Taken from"
          options={listOptions(TAX_TREATMENT_LABELS)}
          {...form.bindField('source')}
        />
        <DateField label="Date" maximumDate={today} {...form.bindField('date')} />
      </FormSheet>
      {isConfirmingDelete && (
        <ConfirmDialog
          isDestructive
          title="Delete this withdrawal?"
          message="It will no longer count toward its year."
          confirmLabel="Delete withdrawal"
          onConfirm={() => void handleDelete()}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
