import { useState, type ReactElement } from 'react';

import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import { canHoldInvestments } from '@/lib/holdings/holding';
import type { AccountHistory } from '@/lib/net-worth/accountHistory';

import { AccountHoldings } from '../holdings/AccountHoldings';
import { ImportButton } from '../import/history/ImportButton';
import { ImportHistorySection } from '../import/history/ImportHistorySection';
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
      {!account.isArchived && account.type !== 'property' && (
        <ImportButton accountId={account.id} />
      )}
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
      <ImportHistorySection accountId={account.id} />
      {!hasHoldings && <ValueUpdateList account={account} />}
      {isUpdatingValue && (
        <UpdateValueSheet accountValue={history} onClose={() => setIsUpdatingValue(false)} />
      )}
    </Screen>
  );
}
