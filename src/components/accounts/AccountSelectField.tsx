import type { ReactElement } from 'react';

import { useAccounts } from '@/hooks/accounts/useAccounts';
import type { Account } from '@/lib/accounts/account';

import type { FieldLabelProps } from '../ui/FieldFrame';
import { SelectField } from '../ui/SelectField';

interface AccountSelectFieldProps extends Partial<FieldLabelProps> {
  value: string | null;
  onChange: (accountId: string) => void;
  isSelectable?: (account: Account) => boolean;
}

/** Selects an account's id. An archived account is listed only while it is the selection. */
export function AccountSelectField({
  label = 'Account',
  isSelectable = () => true,
  ...fieldProps
}: AccountSelectFieldProps): ReactElement {
  const { data: accounts = [] } = useAccounts();
  const options = accounts
    .filter(
      (account) =>
        account.id === fieldProps.value || (!account.isArchived && isSelectable(account)),
    )
    .map(({ id, name }) => ({ value: id, label: name }));
  return <SelectField {...fieldProps} label={label} options={options} />;
}
