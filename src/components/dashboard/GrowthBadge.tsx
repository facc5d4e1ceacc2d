import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPercent } from '@/lib/money/formatNumber';
import { formatChangePeriod, type ValueChange } from '@/lib/net-worth/valueChange';

import { ChangeBadge } from '../net-worth/ChangeBadge';
import { StatusBadge } from '../ui/StatusBadge';

interface GrowthBadgeProps {
  change: ValueChange;
  currency: string;
}

/** A change as a percentage, or as an amount when it starts from no positive value. */
export function GrowthBadge({ change, currency }: GrowthBadgeProps): ReactElement | null {
  const { amountCents, fraction, monthCount } = change;
  const isUp = amountCents > 0;
  if (amountCents === 0) return null;
  if (fraction === null)
    return <ChangeBadge change={change} currency={currency} isFavorable={isUp} />;

  const label = `${formatPercent(Math.abs(fraction), 1)} ${formatChangePeriod(monthCount)}`;
  return (
    <View accessible aria-label={`${isUp ? 'Up' : 'Down'} ${label}`} style={styles.badge}>
      <StatusBadge
        label={label}
        icon={isUp ? 'arrow-up' : 'arrow-down'}
        tone={isUp ? 'positive' : 'neutral'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { maxWidth: '54%' } });
