import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTransactionEntries } from '@/hooks/transactions/useTransactionEntries';
import type { Account } from '@/lib/accounts/account';
import type { TransactionEntry } from '@/lib/transactions/transactionEntry';
import { buildTransactionsLink } from '@/lib/transactions/transactionFilter';

import { TransactionCell } from '../transactions/TransactionCell';
import { ListCell } from '../ui/ListCell';
import { ListSection } from '../ui/ListSection';
import { QueryView } from '../ui/QueryView';

const RECENT_TRANSACTION_COUNT = 5;

export function AccountTransactions({ account }: { account: Account }): ReactElement {
  const filter = { accountIds: [account.id] };
  const query = useTransactionEntries(filter, RECENT_TRANSACTION_COUNT);

  function renderEntries(entries: TransactionEntry[]): ReactElement | null {
    if (entries.length > 0) {
      const action = {
        label: 'See all',
        onPress: () => router.push(buildTransactionsLink(filter)),
      };
      return (
        <ListSection title="Recent transactions" action={action}>
          {entries.map((entry) => (
            <TransactionCell key={entry.transaction.id} entry={entry} showsDate />
          ))}
        </ListSection>
      );
    }
    // These types are usually tracked by value alone.
    if (account.type === 'property' || account.type === 'investment') return null;
    return (
      <ListSection title="Transactions">
        <ListCell
          icon="receipt-outline"
          title="None yet"
          subtitle="Import a statement, or add one in Activity"
        />
      </ListSection>
    );
  }

  return <QueryView query={query}>{renderEntries}</QueryView>;
}
