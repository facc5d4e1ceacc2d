import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { convertToCalendarDate } from '@/lib/dates/calendarDate';
import {
  formatHoldingName,
  formatHoldingTerms,
  formatMaturity,
} from '@/lib/holdings/formatHolding';
import { isPricedKind, type HoldingKind } from '@/lib/holdings/holding';
import { parseOptionSymbol } from '@/lib/holdings/optionSymbol';
import { formatPriceAge, isPriceStale } from '@/lib/holdings/priceAge';
import type { HoldingValue } from '@/lib/holdings/valueHolding';
import { formatCents, formatRoundedCents } from '@/lib/money/formatMoney';

import { formatSignedPercent, getChangeColor } from '../net-worth/changeDisplay';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import type { IconName } from '../ui/Icon';
import { LeadingIcon } from '../ui/LeadingIcon';
import { StrongText } from '../ui/StrongText';
import { Touchable } from '../ui/Touchable';

const KIND_ICONS: Record<HoldingKind, IconName> = {
  stock: 'business-outline',
  etf: 'layers-outline',
  option: 'git-branch-outline',
  bond: 'ribbon-outline',
  cd: 'time-outline',
  crypto: 'logo-bitcoin',
  cash: 'cash-outline',
};

interface HoldingCellProps {
  value: HoldingValue;
  /** Epoch milliseconds. */
  now: number;
  showsAccount: boolean;
  showsIcon: boolean;
  onPress: () => void;
}

function renderStatus({ holding, latestPrice }: HoldingValue, now: number): ReactNode {
  const today = convertToCalendarDate(now);
  if (holding.maturityDate) return formatMaturity(holding.maturityDate, today);
  if (!isPricedKind(holding.kind)) return null;
  const expirationDate = parseOptionSymbol(holding.symbol)?.expirationDate;
  if (expirationDate && expirationDate < today) {
    return <StrongText color="warning">Expired</StrongText>;
  }
  if (!latestPrice) return <StrongText color="warning">No price yet</StrongText>;
  const ageMs = now - latestPrice.asOf;
  if (!isPriceStale(ageMs)) return `Priced ${formatPriceAge(ageMs)}`;
  return <StrongText color="warning">Stale, {formatPriceAge(ageMs)}</StrongText>;
}

function renderGain({ holding, account, gainCents }: HoldingValue): ReactNode {
  const { costBasisCents } = holding;
  if (costBasisCents === null) return null;
  if (gainCents === null) return <AppText variant="caption">At cost</AppText>;
  return (
    <AppText variant="caption" color={getChangeColor(gainCents)}>
      {formatRoundedCents(gainCents, { currency: account.currency, showPlusSign: true })}
      {costBasisCents !== 0 && ` (${formatSignedPercent(gainCents / Math.abs(costBasisCents))})`}
    </AppText>
  );
}

export function HoldingCell(props: HoldingCellProps): ReactElement {
  const { value, now, showsAccount, showsIcon, onPress } = props;
  const { holding, account, valueCents } = value;
  const status = renderStatus(value, now);
  return (
    <Touchable onPress={onPress} style={styles.cell}>
      {showsIcon && <LeadingIcon icon={KIND_ICONS[holding.kind]} />}
      <Column fills>
        <View style={styles.line}>
          <AppText variant="rowTitle" numberOfLines={3} style={styles.name}>
            {formatHoldingName(holding)}
          </AppText>
          <AppText variant="amount">
            {formatCents(valueCents, { currency: account.currency })}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="caption" color="textSecondary">
            {formatHoldingTerms(value)}
          </AppText>
          {renderGain(value)}
        </View>
        <View style={styles.line}>
          {showsAccount && <AppText variant="caption">{account.name}</AppText>}
          {status !== null && <AppText variant="caption">{status}</AppText>}
        </View>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: { flexGrow: 1, flexBasis: 72 },
});
