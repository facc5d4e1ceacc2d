import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TextVariant } from '@/constants/typography';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import type { Progress } from '@/lib/budgets/budgetProgress';
import { formatRoundedCents } from '@/lib/money/formatMoney';

import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';

interface SpentOfBudgetProps {
  progress: Progress;
  variant: TextVariant;
}

/** Renders `$812 of $1,100`, or `$812 spent` when there is no budget. */
export function SpentOfBudget({ progress, variant }: SpentOfBudgetProps): ReactElement {
  const currency = useHomeCurrency();
  const { spentCents, budgetCents } = progress;
  return (
    <Row wraps gap="xs" align="baseline" style={styles.amounts}>
      <AppText variant={variant}>{formatRoundedCents(spentCents, { currency })}</AppText>
      <AppText variant="caption">
        {budgetCents > 0 ? `of ${formatRoundedCents(budgetCents, { currency })}` : 'spent'}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ amounts: { flexShrink: 1, columnGap: 6 } });
