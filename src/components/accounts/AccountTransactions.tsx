import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import { useTransactionEntries } from '@/hooks/transactions/useTransactionEntries';
import type { Account } from '@/lib/accounts/account';
import type { TransactionEntry } from '@/lib/transactions/transactionEntry';
import { buildTransactionsLink } from '@/lib/transactions/transactionFilter';

import { AddTransactionSheet } from '../transactions/add/AddTransactionSheet';
import { TransactionCell } from '../transactions/TransactionCell';
import { ListCell } from '../ui/ListCell';
import { ListSection } from '../ui/ListSection';
import { QueryView } from '../ui/QueryView';

const RECENT_TRANSACTION_COUNT = 5;

export function AccountTransactions({ account }: { account: Account }): ReactElement {
  const filter = { accountIds: [account.id] };
  const query = useTransactionEntries(filter, RECENT_TRANSACTION_COUNT);
  const [isAddingTransaction, setIsAddingTransaction] = useState(false);
  const addTransaction = useGuardedAction(() => setIsAddingTransaction(true));
  const isTrackedByValue = account.type === 'property' || account.type === 'investment';
  const canAddTransaction = !isTrackedByValue && !account.isArchived;
  const seeAllAction = {
    label: 'See all',
    onPress: () => router.push(buildTransactionsLink(filter)),
  };

  function renderEntries(entries: TransactionEntry[]): ReactElement | null {
    const hasEntries = entries.length > 0;
    if (!hasEntries && !canAddTransaction) return null;
    return (
      <ListSection
        title={hasEntries ? 'Recent transactions' : 'Transactions'}
        action={hasEntries ? seeAllAction : undefined}
      >
        {entries.map((entry) => (
          <TransactionCell key={entry.transaction.id} entry={entry} showsDate />
        ))}
        {canAddTransaction && (
          <ListCell
            icon="add"
            title="Add transaction"
            subtitle="An expense, deposit or transfer"
            onPress={addTransaction}
          />
        )}
      </ListSection>
    );
  }

  return (
    <>
      <QueryView query={query}>{renderEntries}</QueryView>
      {isAddingTransaction && (
        <AddTransactionSheet accountId={account.id} onClose={() => setIsAddingTransaction(false)} />
      )}
    </>
  );
}
