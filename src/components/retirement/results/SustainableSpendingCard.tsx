import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/app/useTheme';
import { useLedgerFigures } from '@/hooks/retirement/useLedgerFigures';
import { formatDollars } from '@/lib/money/formatMoney';
import { formatCount } from '@/lib/money/formatNumber';
import type { SimulationPlan } from '@/lib/retirement/plan';
import { formatMonthlyAmount } from '@/lib/retirement/planText';
import type { PartialAnalysis } from '@/lib/retirement/runAnalysis';
import { formatSuccessRate } from '@/lib/retirement/successDisplay';

import { StackedBar } from '../../charts/StackedBar';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Column';
import { FigureText } from '../../ui/FigureText';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Skeleton } from '../../ui/Skeleton';
import { StrongText } from '../../ui/StrongText';
import { Surface } from '../../ui/Surface';

interface SustainableSpendingCardProps {
  plan: SimulationPlan;
  analysis: PartialAnalysis;
  onPress?: () => void;
}

function SpendingFigure({
  label,
  amount,
  caption,
  color,
}: {
  label: string;
  amount: number | null;
  caption: string;
  color?: ColorToken;
}): ReactElement {
  return (
    <Column fills>
      <AppText variant="caption">{label}</AppText>
      <FigureText variant="amountLarge" color={color} suffix={amount === null ? '' : '/mo'}>
        {amount === null ? 'None' : formatDollars(amount)}
      </FigureText>
      <AppText variant="caption">{caption}</AppText>
    </Column>
  );
}

function SpendingGap({
  planned,
  sustainable,
}: {
  planned: number;
  sustainable: number | null;
}): ReactElement {
  if (sustainable === null)
    return <AppText>Health, care and other costs alone keep this plan under 85% success.</AppText>;
  const excess = planned - sustainable;
  return (
    <>
      <StackedBar
        accessibilityLabel={`Planned ${formatDollars(planned)}, sustainable ${formatDollars(sustainable)}`}
        segments={[
          { value: Math.min(planned, sustainable), color: 'positiveFill' },
          { value: Math.abs(excess), color: excess > 0 ? 'warningFill' : 'border' },
        ]}
      />
      {Math.round(excess) === 0 ? (
        <AppText>Your plan spends exactly what’s sustainable.</AppText>
      ) : (
        <AppText>
          Your plan is <StrongText>{formatDollars(Math.abs(excess))} a month</StrongText>{' '}
          {excess > 0 ? 'above' : 'below'} sustainable.
        </AppText>
      )}
    </>
  );
}

export function SustainableSpendingCard({
  plan,
  analysis,
  onPress,
}: SustainableSpendingCardProps): ReactElement {
  const styles = useStyles();
  const actualSpending = useLedgerFigures()?.spending;
  const sustainable = analysis.sustainableMonthlySpend;
  if (sustainable === undefined) return <Skeleton height={150} />;

  return (
    <Surface onPress={onPress}>
      <Row gap="md" align="flex-end">
        <SpendingFigure
          label="Sustainable Spending"
          amount={sustainable}
          caption="at 85% success"
          color={sustainable === null ? 'negative' : 'positive'}
        />
        <View style={styles.divider} />
        <SpendingFigure
          label="Planned spending"
          amount={plan.monthlySpend}
          caption={`at ${formatSuccessRate(analysis.successRate)} success`}
        />
        {onPress && (
          <View style={styles.chevron}>
            <Icon name="chevron-forward" size={16} color="textMuted" />
          </View>
        )}
      </Row>
      <SpendingGap planned={plan.monthlySpend} sustainable={sustainable} />
      {actualSpending && (
        <AppText variant="caption">
          You actually spent{' '}
          <StrongText>{formatMonthlyAmount(actualSpending.monthlySpend)}</StrongText> over the last{' '}
          {formatCount(actualSpending.monthCount, 'month')}.
        </AppText>
      )}
    </Surface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: {
    width: StyleSheet.hairlineWidth,
    alignSelf: 'stretch',
    backgroundColor: colors.border,
  },
  chevron: { position: 'absolute', top: 0, right: -SPACING.xs },
}));
