import type { ReactElement } from 'react';

import { useTransactionActions } from '@/hooks/transactions/useTransactionActions';
import type { TransactionFilter } from '@/lib/transactions/transactionFilter';

import { Banner } from '../../ui/Banner';

export function DuplicatesBanner({ filter }: { filter: TransactionFilter }): ReactElement {
  const { dismissDuplicates } = useTransactionActions();
  return (
    <Banner
      tone="warning"
      icon="copy-outline"
      message="These may have been added twice. Select and delete the extra ones, or keep them all if they’re real."
      action={{ label: 'Keep them all', onPress: () => void dismissDuplicates(filter) }}
    />
  );
}
