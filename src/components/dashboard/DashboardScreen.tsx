import { useState, type ReactElement } from 'react';

import { useNetWorth } from '@/hooks/net-worth/useNetWorth';
import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import type { NetWorth } from '@/lib/net-worth/netWorth';

import { AccountFormSheet } from '../accounts/AccountFormSheet';
import { MissingRateBanner } from '../currencies/MissingRateBanner';
import { SyncBanner } from '../sync/SyncBanner';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/TabHeader';
import { ComingUpSection } from './ComingUpSection';
import { EmptyDashboard } from './EmptyDashboard';
import { MonthSpendingSection } from './MonthSpendingSection';
import { NetWorthSummary } from './NetWorthSummary';
import { PlanningTiles } from './PlanningTiles';

export function DashboardScreen(): ReactElement {
  const query = useNetWorth();
  const [isAddingAccount, setIsAddingAccount] = useState(false);
  const addAccount = useGuardedAction(() => setIsAddingAccount(true));

  function renderDashboard(netWorth: NetWorth): ReactElement {
    if (netWorth.accounts.length === 0) return <EmptyDashboard onAddAccount={addAccount} />;
    return (
      <>
        <NetWorthSummary netWorth={netWorth} />
        <MissingRateBanner values={netWorth.accounts} />
        <PlanningTiles calculatorsSubtitle="Loans and savings" />
        <MonthSpendingSection />
        <ComingUpSection />
      </>
    );
  }

  return (
    <Screen isTabRoot header={<TabHeader title="Home" />}>
      <SyncBanner />
      <QueryView query={query} skeletonHeight={200}>
        {renderDashboard}
      </QueryView>
      {isAddingAccount && <AccountFormSheet onClose={() => setIsAddingAccount(false)} />}
    </Screen>
  );
}
