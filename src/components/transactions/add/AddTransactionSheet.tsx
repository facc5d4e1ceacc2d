import type { ReactElement } from 'react';

import { useAccounts } from '@/hooks/accounts/useAccounts';
import { chooseInitialAccount } from '@/lib/transactions/addForm';

import { AccountFormSheet } from '../../accounts/AccountFormSheet';
import { AddFormSheet } from './AddFormSheet';

interface AddTransactionSheetProps {
  /** The account that is selected at first. */
  accountId?: string;
  onClose: () => void;
}

/** Adds an expense, a deposit or a transfer. Without an account, it asks for one instead. */
export function AddTransactionSheet({
  accountId,
  onClose,
}: AddTransactionSheetProps): ReactElement | null {
  const { data: accounts } = useAccounts();
  if (!accounts) return null;
  const initialAccount = chooseInitialAccount(accounts, accountId);
  if (!initialAccount) return <AccountFormSheet onClose={onClose} />;
  return <AddFormSheet accounts={accounts} initialAccount={initialAccount} onClose={onClose} />;
}
