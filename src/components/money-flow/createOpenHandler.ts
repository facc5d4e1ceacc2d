import { openTotalTransactions } from '@/hooks/spending/openTotalTransactions';
import type { CalendarMonth } from '@/lib/dates/calendarDate';
import type { FlowNode } from '@/lib/money-flow/moneyFlow';
import { buildSingleMonthRange } from '@/lib/spending/monthRange';

/** Returns the handler that opens a node's transactions; for Saved, all income and spending. */
export function createOpenHandler({ origin }: FlowNode, month: CalendarMonth): () => void {
  return () =>
    openTotalTransactions(origin?.kind ?? 'cashFlow', buildSingleMonthRange(month), origin?.scope);
}
