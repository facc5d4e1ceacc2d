import { openTotalTransactions } from '@/hooks/spending/openTotalTransactions';
import type { CalendarMonth } from '@/lib/dates/calendarDate';
import type { FlowNode } from '@/lib/money-flow/moneyFlow';
import { buildSingleMonthRange } from '@/lib/spending/monthRange';

/** Returns the handler that opens a node's transactions, if it has any. */
export function createOpenHandler(
  { origin }: FlowNode,
  month: CalendarMonth,
): (() => void) | undefined {
  return (
    origin && (() => openTotalTransactions(origin.kind, buildSingleMonthRange(month), origin.scope))
  );
}
