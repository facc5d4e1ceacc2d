import { router } from 'expo-router';

import type { MonthRange } from '@/lib/spending/monthRange';
import { buildTotalFilter, type TotalScope } from '@/lib/spending/totalFilter';
import { buildTransactionsLink, type KindFilter } from '@/lib/transactions/transactionFilter';

/** Opens the list of the transactions behind a total. */
export function openTotalTransactions(
  kind: KindFilter,
  range: MonthRange,
  scope?: TotalScope,
): void {
  router.push(buildTransactionsLink(buildTotalFilter(kind, range, scope)));
}
