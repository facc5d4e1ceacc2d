import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordScreen } from '@/components/app/RecordScreen';
import { TransactionScreen } from '@/components/transactions/detail/TransactionScreen';
import { useTransactionEntry } from '@/hooks/transactions/useTransactionEntry';

export default function TransactionRoute(): ReactElement {
  const { transactionId } = useLocalSearchParams<{ transactionId: string }>();
  const query = useTransactionEntry(transactionId);
  return (
    <RecordScreen title="Transaction" query={query}>
      {(entry) => <TransactionScreen entry={entry} />}
    </RecordScreen>
  );
}
