import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTransactionEntries } from '@/hooks/transactions/useTransactionEntries';
import type { TransactionEntry } from '@/lib/transactions/transactionEntry';
import { buildTransactionsLink } from '@/lib/transactions/transactionFilter';

import { TransactionCell } from '../transactions/TransactionCell';
import { ActionButton } from '../ui/ActionButton';
import { ListCell } from '../ui/ListCell';
import { ListSection } from '../ui/ListSection';
import { QueryView } from '../ui/QueryView';

const RESULT_COUNT = 15;

/** The newest matching transactions. The full list has their count and totals. */
export function TransactionResults({ searchText }: { searchText: string }): ReactElement {
  const filter = { text: searchText };
  const query = useTransactionEntries(filter, RESULT_COUNT);
  const openList = (): void => router.push(buildTransactionsLink(filter));

  function renderEntries(entries: TransactionEntry[]): ReactElement {
    if (entries.length === 0) {
      return (
        <ListSection title="Transactions">
          <ListCell
            icon="search-outline"
            title="No matching transactions"
            subtitle="Check the spelling, or try fewer words."
          />
        </ListSection>
      );
    }
    return (
      <>
        <ListSection title="Transactions" action={{ label: 'See totals', onPress: openList }}>
          {entries.map((entry) => (
            <TransactionCell key={entry.transaction.id} entry={entry} showsDate showsAccount />
          ))}
        </ListSection>
        {entries.length === RESULT_COUNT && (
          <ActionButton variant="secondary" label="See all transactions" onPress={openList} />
        )}
      </>
    );
  }

  return <QueryView query={query}>{renderEntries}</QueryView>;
}
