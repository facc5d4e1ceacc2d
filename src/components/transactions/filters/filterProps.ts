import type { TransactionFilter } from '@/lib/transactions/transactionFilter';

export interface FilterProps {
  filter: TransactionFilter;
  onChange: (filter: TransactionFilter) => void;
}

export interface FilterSheetProps extends FilterProps {
  onClose: () => void;
}
