import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_GROUP_COLORS } from '@/constants/categoryColors';
import { MINIMUM_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { openTotalTransactions } from '@/hooks/spending/openTotalTransactions';
import {
  calculateUsedFraction,
  getProgressStatus,
  type GroupProgress,
} from '@/lib/budgets/budgetProgress';
import { CATEGORY_GROUP_LABELS } from '@/lib/categories/category';
import type { CalendarMonth } from '@/lib/dates/calendarDate';
import { formatRoundedCents } from '@/lib/money/formatMoney';
import { sumCents } from '@/lib/spending/cashFlow';
import { buildSingleMonthRange } from '@/lib/spending/monthRange';

import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { Icon } from '../ui/Icon';
import { LinearProgress } from '../ui/LinearProgress';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { LineProgressRow } from './LineProgressRow';
import { getProgressColor } from './progressColors';
import { SpentOfBudget } from './SpentOfBudget';

interface GroupProgressRowProps {
  month: CalendarMonth;
  progress: GroupProgress;
  paceFraction?: number;
}

/** A group's bar. Its name expands the lines, and its amount opens the transactions. */
export function GroupProgressRow({
  month,
  progress,
  paceFraction,
}: GroupProgressRowProps): ReactElement {
  const { group, lines, unbudgeted } = progress;
  const currency = useHomeCurrency();
  const [isExpanded, setIsExpanded] = useState(false);
  const label = CATEGORY_GROUP_LABELS[group];
  const overCount = lines.filter((line) => getProgressStatus(line) === 'over').length;

  function openTransactions(categoryIds: string[]): void {
    openTotalTransactions('spending', buildSingleMonthRange(month), { categoryIds });
  }

  return (
    <View>
      <Row wraps justify="space-between" style={styles.header}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[styles.control, styles.name]}
        >
          <AppText variant="rowTitle">{label}</AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="textMuted" />
          {overCount > 0 && (
            <AppText variant="captionBold" color="negative">
              {overCount} over
            </AppText>
          )}
        </Touchable>
        <Touchable
          onPress={() =>
            openTransactions([...lines, ...unbudgeted].map(({ category }) => category.id))
          }
          style={styles.control}
        >
          <SpentOfBudget progress={progress} variant="amount" />
        </Touchable>
      </Row>
      <LinearProgress
        accessibilityLabel={`${label} budget used`}
        fraction={calculateUsedFraction(progress)}
        color={getProgressColor(getProgressStatus(progress, group), CATEGORY_GROUP_COLORS[group])}
        markerFraction={paceFraction}
      />
      {isExpanded && (
        <Column gap="lg" style={styles.lines}>
          {lines.map((line) => (
            <LineProgressRow
              key={line.category.id}
              group={group}
              line={line}
              paceFraction={paceFraction}
              onPress={() => openTransactions([line.category.id])}
            />
          ))}
          {unbudgeted.length > 0 && (
            <AppText variant="caption">
              The total includes {formatRoundedCents(sumCents(unbudgeted), { currency })} that isn’t
              budgeted.
            </AppText>
          )}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { rowGap: 0 },
  control: {
    minHeight: MINIMUM_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  name: { flexGrow: 1 },
  lines: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
