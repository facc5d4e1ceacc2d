import {
  buildMonthFilter,
  type KindFilter,
  type TransactionFilter,
} from '../transactions/transactionFilter';
import type { MonthRange } from './monthRange';

export type TotalScope = Pick<TransactionFilter, 'categoryIds' | 'tags' | 'isUntagged' | 'payees'>;

/** Returns the filter that selects the transactions behind a total of the cash flow. */
export function buildTotalFilter(
  kind: KindFilter,
  { firstMonth, lastMonth }: MonthRange,
  scope?: TotalScope,
): TransactionFilter {
  return { ...buildMonthFilter(firstMonth, lastMonth), ...scope, kind };
}
