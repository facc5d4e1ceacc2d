import type { ReactElement } from 'react';

import { getBalanceLabel, type Account } from '@/lib/accounts/account';

import { CurrencyInput } from '../ui/CurrencyInput';
import type { NumericFieldProps } from '../ui/DecimalField';

interface BalanceInputProps extends Omit<NumericFieldProps, 'label'> {
  account: Pick<Account, 'type' | 'currency'>;
}

/** Takes an account's balance, value or amount owed. */
export function BalanceInput({ account, ...fieldProps }: BalanceInputProps): ReactElement {
  const { type, currency } = account;
  return (
    <CurrencyInput
      {...fieldProps}
      label={getBalanceLabel(type)}
      currency={currency}
      // A checking account can be overdrawn, and a card overpaid.
      allowsNegative={type === 'checking' || type === 'creditCard'}
    />
  );
}
