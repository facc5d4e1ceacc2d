import type { ReactElement, ReactNode } from 'react';

import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { formatCents, formatRoundedCents } from '@/lib/money/formatMoney';
import type { NetWorthSnapshot } from '@/lib/net-worth/netWorth';
import { sumAddedAccounts } from '@/lib/net-worth/valueChange';

import { AppText } from '../ui/AppText';
import { HistoryCard } from './HistoryCard';

interface NetWorthCardProps {
  /** The months to chart. The last is the current one. */
  snapshots: NetWorthSnapshot[];
  chartHeight?: number;
  children?: ReactNode;
}

export function NetWorthCard({
  snapshots,
  chartHeight,
  children,
}: NetWorthCardProps): ReactElement {
  const currency = useHomeCurrency();
  const addedCents = sumAddedAccounts(snapshots);

  return (
    <HistoryCard
      label="Net worth"
      valueText={formatRoundedCents(snapshots[snapshots.length - 1].valueCents, { currency })}
      values={snapshots}
      currency={currency}
      height={chartHeight}
      getDetailRows={(index) => [
        { label: 'Assets', value: formatCents(snapshots[index].assetsCents, { currency }) },
        { label: 'Debts', value: formatCents(snapshots[index].liabilitiesCents, { currency }) },
      ]}
    >
      {snapshots.length === 1 && (
        <AppText>
          Your chart starts next month, or as soon as you import an older statement.
        </AppText>
      )}
      {addedCents !== 0 && (
        <AppText variant="caption">
          The change includes {formatRoundedCents(addedCents, { currency })} from accounts that you
          added along the way.
        </AppText>
      )}
      {children}
    </HistoryCard>
  );
}
