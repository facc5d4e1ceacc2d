import { useState, type ReactElement } from 'react';

import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useSaveEditForm } from '@/hooks/transactions/useTransactionForms';
import { parsePayee } from '@/lib/merchants/parsePayee';
import { pickChangedFields } from '@/lib/records/pickChangedFields';
import { isAddedByHand } from '@/lib/transactions/transactionEdits';
import type { TransactionEntry } from '@/lib/transactions/transactionEntry';
import { editFormSchema, getEditFormValues } from '@/lib/transactions/transactionForm';

import { AccountSelectField } from '../../accounts/AccountSelectField';
import { CurrencyInput } from '../../ui/CurrencyInput';
import { DateField } from '../../ui/DateField';
import { FormSheet } from '../../ui/FormSheet';
import { listOptions } from '../../ui/listOptions';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchField } from '../../ui/SwitchField';
import { TextField } from '../../ui/TextField';
import { TagsField } from '../TagsField';

const TYPE_OPTIONS = listOptions({ expense: 'Expense', deposit: 'Deposit' });

export function EditFormSheet({
  entry,
  onClose,
}: {
  entry: TransactionEntry;
  onClose: () => void;
}): ReactElement {
  const { transaction, account } = entry;
  const [initialValues] = useState(() => getEditFormValues(transaction));
  const form = useSchemaForm(editFormSchema, initialValues);
  const saveChanges = useSaveEditForm(transaction.id);
  const isTyped = isAddedByHand(transaction);
  const isWhole = transaction.splits === null;
  const isUnpaired = transaction.transferPeerId === null;
  const hasMerchant = parsePayee(transaction.rawPayee).pattern !== '';

  return (
    <FormSheet
      title="Edit transaction"
      form={form}
      savedMessage="Transaction saved"
      onSave={(values) => saveChanges(pickChangedFields(initialValues, values))}
      onClose={onClose}
    >
      <TextField label="Payee" autoCapitalize="words" {...form.bindField('payee')} />
      <TextField label="Note" multiline {...form.bindField('note')} />
      {isWhole && <TagsField {...form.bindField('tagsText')} />}
      {!isTyped && isWhole && hasMerchant && (
        <SwitchField
          label="Remember for this merchant"
          hint="Future imports get this name and these tags."
          {...form.bindField('updatesRule')}
        />
      )}
      {isTyped && (
        <>
          {isWhole && isUnpaired && (
            <SegmentedControl
              label="Type"
              options={TYPE_OPTIONS}
              {...form.bindField('posting.type')}
            />
          )}
          {isWhole && (
            <CurrencyInput
              label="Amount"
              currency={account.currency}
              {...form.bindField('posting.amountCents')}
            />
          )}
          {isUnpaired && (
            <AccountSelectField
              isSelectable={({ currency }) => currency === account.currency}
              {...form.bindField('posting.accountId')}
            />
          )}
          <DateField label="Date" {...form.bindField('posting.date')} />
        </>
      )}
    </FormSheet>
  );
}
