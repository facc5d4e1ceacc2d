import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { useSaveAccount } from '@/hooks/accounts/useSaveAccount';
import { useToday } from '@/hooks/app/useToday';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import type { WriteResult } from '@/hooks/database/useGuardedWrite';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import {
  ACCOUNT_TYPE_LABELS,
  negateIfDebt,
  TAX_TREATMENT_LABELS,
  type Account,
} from '@/lib/accounts/account';
import {
  accountFormSchema,
  buildAccountFromForm,
  type AccountFormValues,
} from '@/lib/accounts/accountForm';

import { CurrencySelectField } from '../currencies/CurrencySelectField';
import { ChipGroup } from '../ui/ChipGroup';
import { DateField } from '../ui/DateField';
import { FormSheet } from '../ui/FormSheet';
import { listOptions } from '../ui/listOptions';
import { SelectField } from '../ui/SelectField';
import { TextField } from '../ui/TextField';
import { BalanceInput } from './BalanceInput';

interface AccountFormSheetProps {
  /** The account to edit. Without an `id`, the initial fields of a new account. */
  account?: Partial<Account>;
  onSaved?: (account: Account) => void;
  onClose: () => void;
}

export function AccountFormSheet({
  account = {},
  onSaved,
  onClose,
}: AccountFormSheetProps): ReactElement {
  const [initialFields] = useState(account);
  const { id, type = 'checking', openingBalanceCents, isArchived = false } = initialFields;
  const today = useToday();
  const homeCurrency = useHomeCurrency();
  const saveAccount = useSaveAccount(initialFields);
  const form = useSchemaForm(accountFormSchema, {
    name: account.name ?? '',
    type,
    currency: account.currency ?? homeCurrency,
    openingBalanceCents:
      openingBalanceCents === undefined ? null : negateIfDebt(type, openingBalanceCents),
    openingDate: account.openingDate ?? today,
    taxTreatment: account.taxTreatment ?? 'taxable',
  });
  const isCurrencyChanged = id !== undefined && form.values.currency !== initialFields.currency;

  async function saveValues(values: AccountFormValues): Promise<WriteResult> {
    const savedAccount = buildAccountFromForm(values, { id: id ?? randomUUID(), isArchived });
    const result = await saveAccount(savedAccount);
    if (result.isSaved) onSaved?.(savedAccount);
    return result;
  }

  return (
    <FormSheet
      title={id ? 'Edit account' : 'New account'}
      form={form}
      savedMessage={id ? 'Account saved' : 'Account added'}
      onSave={saveValues}
      onClose={onClose}
    >
      <TextField label="Name" {...form.bindField('name')} />
      <SelectField
        label="Type"
        options={listOptions(ACCOUNT_TYPE_LABELS)}
        {...form.bindField('type')}
      />
      {form.values.type === 'investment' && (
        <ChipGroup
          label="Tax treatment"
          options={listOptions(TAX_TREATMENT_LABELS)}
          {...form.bindField('taxTreatment')}
        />
      )}
      <CurrencySelectField
        label="Currency"
        hint={isCurrencyChanged ? 'Amounts already in this account won’t be converted.' : undefined}
        {...form.bindField('currency')}
      />
      <BalanceInput account={form.values} {...form.bindField('openingBalanceCents')} />
      <DateField
        label="Opening date"
        hint={
          id
            ? 'The amount above is for the start of this day. To set a later one, use Update value.'
            : 'The amount above is for the start of this day. Older statements that you import fill in the past.'
        }
        maximumDate={today}
        {...form.bindField('openingDate')}
      />
    </FormSheet>
  );
}
