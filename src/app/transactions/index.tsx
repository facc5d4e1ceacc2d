import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TransactionListScreen } from '@/components/transactions/list/TransactionListScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { parseFilterParameters } from '@/lib/transactions/transactionFilter';

export default function TransactionsRoute(): ReactElement {
  const filter = parseFilterParameters(useLocalSearchParams());
  return (
    <TransactionListScreen
      key={JSON.stringify(filter)}
      header={<ScreenHeader title="Transactions" />}
      initialFilter={filter}
    />
  );
}
