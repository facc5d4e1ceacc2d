import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { calculateNetWorthTrend } from '@/lib/dashboard/netWorthTrend';
import { formatRoundedCents } from '@/lib/money/formatMoney';
import type { NetWorth } from '@/lib/net-worth/netWorth';

import { Sparkline } from '../charts/Sparkline';
import { OverviewCard } from '../ui/OverviewCard';
import { GrowthBadge } from './GrowthBadge';

export function NetWorthSummary({ netWorth }: { netWorth: NetWorth }): ReactElement {
  const currency = useHomeCurrency();
  const { valueCents, assetsCents, liabilitiesCents } = netWorth.current;
  const { valuesCents, change, monthChangeCents } = calculateNetWorthTrend(netWorth.snapshots);
  const formatAmount = (cents: number): string => formatRoundedCents(cents, { currency });

  return (
    <OverviewCard
      label="Net worth"
      value={formatAmount(valueCents)}
      trailing={change && <GrowthBadge change={change} currency={currency} />}
      stats={[
        { label: 'Assets', value: formatAmount(assetsCents) },
        { label: 'Debts', value: formatAmount(liabilitiesCents) },
        {
          label: 'This month',
          value: formatRoundedCents(monthChangeCents, { currency, showPlusSign: true }),
          color: monthChangeCents > 0 ? 'positive' : undefined,
        },
      ]}
      onPress={() => router.navigate('/money?section=net-worth')}
    >
      {valuesCents.length > 1 && (
        <View style={styles.trend}>
          <Sparkline
            values={valuesCents}
            color={valueCents > valuesCents[0] ? 'positiveFill' : 'series1'}
            accessibilityLabel={`Trend from ${formatAmount(valuesCents[0])} to ${formatAmount(valueCents)}`}
          />
        </View>
      )}
    </OverviewCard>
  );
}

const styles = StyleSheet.create({ trend: { marginTop: -SPACING.md } });
