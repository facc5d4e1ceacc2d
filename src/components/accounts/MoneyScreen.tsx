import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/hooks/app/useTheme';
import { useManualRefresh } from '@/hooks/holdings/useManualRefresh';
import { useNetWorth } from '@/hooks/net-worth/useNetWorth';
import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import type { NetWorth } from '@/lib/net-worth/netWorth';

import { HoldingsSection } from '../holdings/HoldingsSection';
import { NetWorthSection } from '../net-worth/NetWorthSection';
import type { Action } from '../ui/controlTypes';
import { EmptyState } from '../ui/EmptyState';
import { listOptions } from '../ui/listOptions';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TabHeader } from '../ui/TabHeader';
import { AccountFormSheet } from './AccountFormSheet';
import { AccountsSection } from './AccountsSection';

const SECTIONS = listOptions({
  accounts: 'Accounts',
  'net-worth': 'Net Worth',
  holdings: 'Holdings',
});

/** @param sectionName - The `section` route parameter. An unknown one shows Accounts. */
export function MoneyScreen({ sectionName }: { sectionName?: string }): ReactElement {
  const section = SECTIONS.find(({ value }) => value === sectionName)?.value ?? 'accounts';
  const { colors } = useTheme();
  const query = useNetWorth();
  const refresh = useManualRefresh();
  const [isAddingAccount, setIsAddingAccount] = useState(false);
  const addAccount = useGuardedAction(() => setIsAddingAccount(true));
  const addAction: Action = { label: 'Add account', icon: 'add', onPress: addAccount };

  function renderAccountsOrNetWorth(netWorth: NetWorth): ReactElement {
    if (netWorth.accounts.length === 0) {
      return (
        <EmptyState
          icon={section === 'accounts' ? 'wallet-outline' : 'trending-up-outline'}
          title={section === 'accounts' ? 'No accounts yet' : 'See where you stand'}
          message="Add what you own and what you owe to track your net worth. There’s no bank to link."
          action={addAction}
        />
      );
    }
    if (section === 'net-worth') return <NetWorthSection netWorth={netWorth} />;
    return <AccountsSection netWorth={netWorth} addAction={addAction} />;
  }

  return (
    <Screen
      isTabRoot
      header={<TabHeader title="Money" />}
      refreshControl={
        refresh ? (
          <RefreshControl
            refreshing={refresh.isRefreshing}
            tintColor={colors.textMuted}
            onRefresh={refresh.refreshPrices}
          />
        ) : undefined
      }
    >
      <SegmentedControl
        label="Money section"
        options={SECTIONS}
        value={section}
        onChange={(newSection) => router.setParams({ section: newSection })}
      />
      {section === 'holdings' ? (
        <HoldingsSection refresh={refresh} />
      ) : (
        <QueryView query={query} skeletonHeight={280}>
          {renderAccountsOrNetWorth}
        </QueryView>
      )}
      {isAddingAccount && <AccountFormSheet onClose={() => setIsAddingAccount(false)} />}
    </Screen>
  );
}
