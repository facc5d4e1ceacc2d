import { router } from 'expo-router';

import type { CashFlowKind } from '@/lib/spending/cashFlow';
import type { MonthRange } from '@/lib/spending/monthRange';
import { buildTotalFilter, type TotalScope } from '@/lib/spending/totalFilter';
import { buildTransactionsLink } from '@/lib/transactions/transactionFilter';

/** Opens the list of the transactions behind a total. */
export function openTotalTransactions(
  kind: CashFlowKind,
  range: MonthRange,
  scope?: TotalScope,
): void {
  router.push(buildTransactionsLink(buildTotalFilter(kind, range, scope)));
}
