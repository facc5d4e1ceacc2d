import type { ReactElement, ReactNode } from 'react';

import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import type { MoneyFlow } from '@/lib/money-flow/moneyFlow';
import { formatRoundedCents } from '@/lib/money/formatMoney';
import { formatPercent } from '@/lib/money/formatNumber';
import { buildSingleMonthRange } from '@/lib/spending/monthRange';

import { listSummaryStats } from '../spending/listSummaryStats';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { StatGroup } from '../ui/StatGroup';
import { StrongText } from '../ui/StrongText';
import { Surface } from '../ui/Surface';

function renderTakeaway({ incomeCents, spendingCents, savedCents }: MoneyFlow): ReactNode {
  if (savedCents < 0) return 'More went out than came in.';
  if (savedCents === 0) return 'You spent exactly what came in.';
  if (spendingCents < 0) return 'Refunds were more than you spent.';
  return (
    <>
      You kept <StrongText color="positive">{formatPercent(savedCents / incomeCents)}</StrongText>{' '}
      of your income.
    </>
  );
}

export function FlowSummaryCard({ flow }: { flow: MoneyFlow }): ReactElement {
  const currency = useHomeCurrency();
  const stats = listSummaryStats(flow, buildSingleMonthRange(flow.month), (cents) =>
    formatRoundedCents(cents, { currency }),
  );
  return (
    <Surface>
      <AppText variant="headline" role="heading">
        {renderTakeaway(flow)}
      </AppText>
      <Divider />
      <StatGroup stats={stats} />
    </Surface>
  );
}
