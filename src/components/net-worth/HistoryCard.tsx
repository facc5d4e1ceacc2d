import type { ReactElement, ReactNode } from 'react';

import { calculateChange } from '@/lib/net-worth/valueChange';

import { OverviewCard } from '../ui/OverviewCard';
import type { Stat } from '../ui/StatGroup';
import { ChangeBadge } from './ChangeBadge';
import { MonthlyValueChart, type MonthlyValueChartProps } from './MonthlyValueChart';

interface HistoryCardProps extends Omit<MonthlyValueChartProps, 'color'> {
  valueText: string;
  caption?: string;
  /** The values are amounts owed, so a decrease is favorable. */
  isDebt?: boolean;
  stats?: Stat[];
  /** Shown beneath the chart. */
  children?: ReactNode;
}

/** A current value, with its change and its chart once there are 2 months of `values`. */
export function HistoryCard(props: HistoryCardProps): ReactElement {
  const { valueText, caption, isDebt = false, stats, children, ...chartProps } = props;
  const change = calculateChange(props.values);
  const changeCents = change?.amountCents ?? 0;
  const isFavorable = isDebt ? changeCents < 0 : changeCents > 0;

  return (
    <OverviewCard
      label={props.label}
      value={valueText}
      caption={caption}
      stats={stats}
      badge={
        change &&
        changeCents !== 0 && (
          <ChangeBadge change={change} currency={props.currency} isFavorable={isFavorable} />
        )
      }
    >
      {change && (
        <MonthlyValueChart {...chartProps} color={isFavorable ? 'positiveFill' : 'series1'} />
      )}
      {children}
    </OverviewCard>
  );
}
