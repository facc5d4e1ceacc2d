import type { ReactElement } from 'react';

import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import type { ManualRefresh } from '@/hooks/holdings/useManualRefresh';
import { calculateTotalGain, sumPositions, type Position } from '@/lib/holdings/portfolio';
import { formatRoundedCents } from '@/lib/money/formatMoney';

import { formatSignedPercent, getChangeColor } from '../net-worth/changeDisplay';
import { IconButton } from '../ui/IconButton';
import { OverviewCard } from '../ui/OverviewCard';
import type { Stat } from '../ui/StatGroup';
import { AllocationChart } from './AllocationChart';

interface PortfolioCardProps {
  positions: Position[];
  refresh: ManualRefresh | null;
}

function listGainStats(positions: Position[], currency: string): Stat[] | undefined {
  const totalGain = calculateTotalGain(positions);
  if (!totalGain) return undefined;
  const { costCents, gainCents } = totalGain;
  const color = getChangeColor(gainCents);
  const stats: Stat[] = [
    { label: 'Known cost', value: formatRoundedCents(costCents, { currency }) },
    {
      label: gainCents < 0 ? 'Loss' : 'Gain',
      value: formatRoundedCents(gainCents, { currency, showPlusSign: true }),
      color,
    },
  ];
  if (costCents > 0)
    stats.push({ label: 'Return', value: formatSignedPercent(gainCents / costCents), color });
  return stats;
}

export function PortfolioCard({ positions, refresh }: PortfolioCardProps): ReactElement {
  const currency = useHomeCurrency();
  return (
    <OverviewCard
      label="Holdings across accounts"
      value={formatRoundedCents(sumPositions(positions), { currency })}
      caption={refresh ? 'Quotes are delayed 15 minutes' : undefined}
      trailing={
        refresh && (
          <IconButton
            icon="refresh"
            label="Refresh prices"
            isDisabled={refresh.isRefreshing}
            onPress={refresh.refreshPrices}
          />
        )
      }
      stats={listGainStats(positions, currency)}
    >
      <AllocationChart positions={positions} />
    </OverviewCard>
  );
}
