import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatRoundedCents } from '@/lib/money/formatMoney';
import { formatChangePeriod, type ValueChange } from '@/lib/net-worth/valueChange';

import { StatusBadge } from '../ui/StatusBadge';

interface ChangeBadgeProps {
  change: ValueChange;
  currency: string;
  isFavorable: boolean;
}

export function ChangeBadge({ change, currency, isFavorable }: ChangeBadgeProps): ReactElement {
  const { amountCents, monthCount } = change;
  const label = `${formatRoundedCents(Math.abs(amountCents), { currency })} ${formatChangePeriod(monthCount)}`;
  return (
    <View
      accessible
      aria-label={`${amountCents > 0 ? 'Up' : 'Down'} ${label}`}
      style={styles.badge}
    >
      <StatusBadge
        label={label}
        icon={amountCents > 0 ? 'arrow-up' : 'arrow-down'}
        tone={isFavorable ? 'positive' : 'neutral'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { flexShrink: 1 } });
