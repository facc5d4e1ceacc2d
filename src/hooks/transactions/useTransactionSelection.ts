import { useState } from 'react';

import { resolveFilter } from '@/data/transactions/duplicateQueries';
import { listTransactionIds } from '@/data/transactions/transactionQueries';
import { toggleItem } from '@/lib/transactions/toggleItem';
import type { TransactionFilter } from '@/lib/transactions/transactionFilter';

import { useServices } from '../app/useServices';

export interface TransactionSelection {
  /** `null` outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode with nothing selected. */
  resetSelection(): void;
  endSelection(): void;
  toggleTransaction(transactionId: string): void;
  /** Selects every transaction that `filter` selects, those not yet loaded included. */
  selectMatches(filter: TransactionFilter): Promise<void>;
}

export function useTransactionSelection(): TransactionSelection {
  const { database } = useServices();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  return {
    selectedIds,
    resetSelection: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(null),
    toggleTransaction: (transactionId) =>
      setSelectedIds((ids) => new Set(toggleItem([...(ids ?? [])], transactionId))),
    async selectMatches(filter) {
      const ids = await database.runQuery(async (reader) =>
        listTransactionIds(reader, await resolveFilter(reader, filter)),
      );
      setSelectedIds(new Set(ids));
    },
  };
}
