import { openTotalTransactions } from '@/hooks/spending/openTotalTransactions';
import type { CashFlowSummary } from '@/lib/spending/cashFlow';
import type { MonthRange } from '@/lib/spending/monthRange';

import type { Stat } from '../ui/StatGroup';

/** Lists income, spending and their difference. Each opens its transactions. */
export function listSummaryStats(
  { incomeCents, spendingCents, savedCents }: CashFlowSummary,
  range: MonthRange,
  formatAmount: (amountCents: number) => string,
): Stat[] {
  return [
    {
      label: 'Income',
      value: formatAmount(incomeCents),
      onPress: () => openTotalTransactions('income', range),
    },
    {
      label: 'Spent',
      value: formatAmount(spendingCents),
      onPress: () => openTotalTransactions('spending', range),
    },
    {
      label: savedCents < 0 ? 'From savings' : 'Saved',
      value: formatAmount(Math.abs(savedCents)),
      color: savedCents > 0 ? 'positive' : undefined,
      onPress: () => openTotalTransactions('cashFlow', range),
    },
  ];
}
