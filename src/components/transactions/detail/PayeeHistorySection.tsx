import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTransactionEntries } from '@/hooks/transactions/useTransactionEntries';
import { formatDate } from '@/lib/dates/formatDate';
import type { Transaction } from '@/lib/transactions/transaction';
import { buildTransactionsLink } from '@/lib/transactions/transactionFilter';

import { ListSection } from '../../ui/ListSection';
import { TransactionCell } from '../TransactionCell';

const ENTRY_COUNT = 3;

/** The newest other transactions that a search for the payee finds. */
export function PayeeHistorySection({
  transaction,
}: {
  transaction: Transaction;
}): ReactElement | null {
  const filter = { text: transaction.payee };
  const { data: entries = [] } = useTransactionEntries(filter, ENTRY_COUNT + 1);
  const otherEntries = entries
    .filter((entry) => entry.transaction.id !== transaction.id)
    .slice(0, ENTRY_COUNT);
  if (otherEntries.length === 0) return null;
  return (
    <ListSection
      title="More like this"
      action={{ label: 'See all', onPress: () => router.push(buildTransactionsLink(filter)) }}
    >
      {otherEntries.map((entry) => (
        <TransactionCell
          key={entry.transaction.id}
          entry={entry}
          subtitle={`${formatDate(entry.transaction.date)} · ${entry.account.name}`}
        />
      ))}
    </ListSection>
  );
}
