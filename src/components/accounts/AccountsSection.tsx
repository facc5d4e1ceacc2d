import { useState, type ReactElement } from 'react';

import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import type { Account } from '@/lib/accounts/account';
import { groupAccounts } from '@/lib/accounts/groupAccounts';
import type { NetWorth } from '@/lib/net-worth/netWorth';
import { selectRange } from '@/lib/net-worth/valueChange';

import { MissingRateBanner } from '../currencies/MissingRateBanner';
import { NetWorthCard } from '../net-worth/NetWorthCard';
import { DEFAULT_RANGE_MONTH_COUNT } from '../net-worth/RangeControl';
import type { Action } from '../ui/controlTypes';
import { ListSection } from '../ui/ListSection';
import { SwipeableRow } from '../ui/SwipeableRow';
import { AccountCell } from './AccountCell';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { formatGroupTitle } from './formatGroupTitle';

interface AccountsSectionProps {
  netWorth: NetWorth;
  addAction: Action;
}

export function AccountsSection({ netWorth, addAction }: AccountsSectionProps): ReactElement {
  const homeCurrency = useHomeCurrency();
  const [accountToDelete, setAccountToDelete] = useState<Account | null>(null);
  const requestDeletion = useGuardedAction(setAccountToDelete);

  return (
    <>
      <NetWorthCard snapshots={selectRange(netWorth.snapshots, DEFAULT_RANGE_MONTH_COUNT)} />
      <MissingRateBanner values={netWorth.accounts} />
      {groupAccounts(netWorth.accounts).map((group, index) => (
        <ListSection
          key={group.label}
          title={formatGroupTitle(group, homeCurrency)}
          action={index === 0 ? addAction : undefined}
        >
          {group.accounts.map((history) => (
            <SwipeableRow
              key={history.account.id}
              itemName={history.account.name}
              onDelete={() => requestDeletion(history.account)}
            >
              <AccountCell history={history} />
            </SwipeableRow>
          ))}
        </ListSection>
      ))}
      {accountToDelete && (
        <DeleteAccountDialog account={accountToDelete} onClose={() => setAccountToDelete(null)} />
      )}
    </>
  );
}
