import { useState, type ReactElement } from 'react';

import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import { canHoldInvestments } from '@/lib/holdings/holding';
import type { AccountHistory } from '@/lib/net-worth/accountHistory';

import { AccountHoldings } from '../holdings/AccountHoldings';
import { ActionButton } from '../ui/ActionButton';
import { Banner } from '../ui/Banner';
import { Screen } from '../ui/Screen';
import { AccountHeader } from './AccountHeader';
import { AccountTransactions } from './AccountTransactions';
import { AccountValueCard } from './AccountValueCard';
import { UpdateValueSheet } from './UpdateValueSheet';
import { ValueUpdateList } from './ValueUpdateList';

export function AccountDetails({ history }: { history: AccountHistory }): ReactElement {
  const { account } = history;
  const hasHoldings = history.holdingCount > 0;
  const [isUpdatingValue, setIsUpdatingValue] = useState(false);
  const updateValue = useGuardedAction(() => setIsUpdatingValue(true));

  return (
    <Screen header={<AccountHeader accountValue={history} />}>
      {account.isArchived && (
        <Banner
          tone="neutral"
          icon="archive-outline"
          message="This account is archived. Its value and history still count."
        />
      )}
      <AccountValueCard history={history} />
      {!hasHoldings && (
        <ActionButton
          label="Update value"
          icon="create-outline"
          variant="secondary"
          onPress={updateValue}
        />
      )}
      {(hasHoldings || canHoldInvestments(account)) && <AccountHoldings accountId={account.id} />}
      <AccountTransactions account={account} />
      {!hasHoldings && <ValueUpdateList account={account} />}
      {isUpdatingValue && (
        <UpdateValueSheet accountValue={history} onClose={() => setIsUpdatingValue(false)} />
      )}
    </Screen>
  );
}
