import { useState, type ReactElement } from 'react';

import { useAccounts } from '@/hooks/accounts/useAccounts';
import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import { canHoldInvestments } from '@/lib/holdings/holding';

import { AccountFormSheet } from '../accounts/AccountFormSheet';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';

/** Offers the first holding, or before that the investment account that it needs. */
export function HoldingsEmptyState({ onAddHolding }: { onAddHolding: () => void }): ReactElement {
  const query = useAccounts();
  const [isAddingAccount, setIsAddingAccount] = useState(false);
  const addAccount = useGuardedAction(() => setIsAddingAccount(true));

  return (
    <>
      <QueryView query={query} skeletonHeight={280}>
        {(accounts) => (
          <EmptyState
            icon="layers-outline"
            title="No holdings yet"
            message="List your stocks, funds, bonds, CDs and crypto to see them together across accounts."
            action={
              accounts.some(canHoldInvestments)
                ? { label: 'Add holding', icon: 'add', onPress: onAddHolding }
                : { label: 'Add investment account', icon: 'add', onPress: addAccount }
            }
          />
        )}
      </QueryView>
      {isAddingAccount && (
        <AccountFormSheet
          account={{ type: 'investment' }}
          onSaved={(account) => canHoldInvestments(account) && onAddHolding()}
          onClose={() => setIsAddingAccount(false)}
        />
      )}
    </>
  );
}
