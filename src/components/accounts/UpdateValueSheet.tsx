import type { ReactElement } from 'react';

import { useAccountActions } from '@/hooks/accounts/useAccountActions';
import { useToday } from '@/hooks/app/useToday';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { negateIfDebt, type AccountValue } from '@/lib/accounts/account';
import { valueUpdateFormSchema } from '@/lib/accounts/accountForm';
import { formatCents } from '@/lib/money/formatMoney';

import { DateField } from '../ui/DateField';
import { FormSheet } from '../ui/FormSheet';
import { BalanceInput } from './BalanceInput';

interface UpdateValueSheetProps {
  accountValue: AccountValue;
  onClose: () => void;
}

export function UpdateValueSheet({ accountValue, onClose }: UpdateValueSheetProps): ReactElement {
  const { account, valueCents } = accountValue;
  const { type, currency } = account;
  const today = useToday();
  const { setBalance } = useAccountActions(account.id);
  const form = useSchemaForm(valueUpdateFormSchema, { amountCents: null, date: today });

  return (
    <FormSheet
      title="Update value"
      form={form}
      savedMessage="Value updated"
      onSave={({ date, amountCents }) => setBalance(date, negateIfDebt(type, amountCents))}
      onClose={onClose}
    >
      <BalanceInput
        account={account}
        hint={`It’s ${formatCents(negateIfDebt(type, valueCents), { currency })} now.`}
        {...form.bindField('amountCents')}
      />
      <DateField
        label="As of"
        hint="This doesn’t count as income or spending."
        maximumDate={today}
        {...form.bindField('date')}
      />
    </FormSheet>
  );
}
