import { useState, type ReactElement } from 'react';

import { useAccountActions } from '@/hooks/accounts/useAccountActions';
import { navigateBack } from '@/hooks/app/navigateBack';
import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import type { AccountValue } from '@/lib/accounts/account';
import { showSnackbar } from '@/stores/snackbarStore';

import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { ScreenHeader } from '../ui/ScreenHeader';
import { describeAccount } from './accountDisplay';
import { AccountFormSheet } from './AccountFormSheet';
import { DeleteAccountDialog } from './DeleteAccountDialog';

/** The header of an account's screen, with the menu that edits, archives and deletes it. */
export function AccountHeader({ accountValue }: { accountValue: AccountValue }): ReactElement {
  const { account } = accountValue;
  const { isArchived } = account;
  const { setArchived } = useAccountActions(account.id);
  const [overlay, setOverlay] = useState<'menu' | 'form' | 'deletion' | null>(null);
  const startEditing = useGuardedAction(setOverlay);
  const closeOverlay = (): void => setOverlay(null);

  async function toggleArchived(): Promise<void> {
    const { isSaved } = await setArchived(!isArchived);
    if (isSaved) showSnackbar({ text: isArchived ? 'Account restored' : 'Account archived' });
  }

  const actions: SheetAction[] = [
    { label: 'Edit account', icon: 'create-outline', onPress: () => startEditing('form') },
    {
      label: isArchived ? 'Restore from archive' : 'Archive',
      description: isArchived ? undefined : 'Hides it from pickers and reminders',
      icon: 'archive-outline',
      onPress: () => void toggleArchived(),
    },
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => startEditing('deletion'),
    },
  ];

  return (
    <>
      <ScreenHeader
        title={account.name}
        subtitle={describeAccount(accountValue)}
        action={{
          label: 'Account options',
          icon: 'ellipsis-horizontal',
          onPress: () => setOverlay('menu'),
        }}
      />
      {overlay === 'menu' && (
        <ActionSheet title={account.name} actions={actions} onClose={closeOverlay} />
      )}
      {overlay === 'form' && <AccountFormSheet account={account} onClose={closeOverlay} />}
      {overlay === 'deletion' && (
        <DeleteAccountDialog account={account} onDeleted={navigateBack} onClose={closeOverlay} />
      )}
    </>
  );
}
