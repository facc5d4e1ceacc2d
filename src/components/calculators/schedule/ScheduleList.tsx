import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/app/useTheme';
import { useFormatPaymentMonth } from '@/hooks/calculators/useFormatPaymentMonth';
import {
  groupScheduleByYear,
  type ScheduleMonth,
  type ScheduleYear,
} from '@/lib/calculators/amortization';
import type { LoanResult } from '@/lib/calculators/loanResult';
import { formatCount } from '@/lib/money/formatNumber';

import { AppText } from '../../ui/AppText';
import { Chip } from '../../ui/Chip';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { SectionHeader } from '../../ui/SectionHeader';
import { ScheduleColumns } from './ScheduleColumns';
import { ScheduleMonthRow } from './ScheduleMonthRow';
import { ScheduleYearRow } from './ScheduleYearRow';
import { YearlyPaymentsCard } from './YearlyPaymentsCard';

const INITIAL_ROW_COUNT = 14;

type ScheduleItem = ScheduleYear | ScheduleMonth;

function getItemKey(item: ScheduleItem): string {
  return 'yearNumber' in item ? `year-${item.yearNumber}` : `month-${item.monthNumber}`;
}

/** The chart, then a virtualized table of up to 480 payments. */
export function ScheduleList({ result }: { result: LoanResult }): ReactElement {
  const { schedule, hasExtraPayments } = result;
  const styles = useStyles();
  const formatPaymentMonth = useFormatPaymentMonth();
  const [isMonthly, setIsMonthly] = useState(false);
  const [expandedYears, setExpandedYears] = useState<ScheduleItem[]>([]);
  const years = useMemo(() => groupScheduleByYear(schedule), [schedule]);
  const items: ScheduleItem[] = isMonthly
    ? schedule.months
    : years.flatMap((year) => (expandedYears.includes(year) ? [year, ...year.months] : [year]));

  function toggleYear(year: ScheduleYear): void {
    const otherYears = expandedYears.filter((expandedYear) => expandedYear !== year);
    setExpandedYears(expandedYears.includes(year) ? otherYears : [...otherYears, year]);
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getItemKey}
      initialNumToRender={INITIAL_ROW_COUNT}
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={
        <Column gap="md">
          <YearlyPaymentsCard result={result} years={years} />
          <Row wraps justify="space-between">
            <SectionHeader title="Schedule" />
            <Row role="radiogroup" aria-label="Schedule">
              <Chip
                role="radio"
                label="Yearly"
                isSelected={!isMonthly}
                onPress={() => setIsMonthly(false)}
              />
              <Chip
                role="radio"
                label="Monthly"
                isSelected={isMonthly}
                onPress={() => setIsMonthly(true)}
              />
            </Row>
          </Row>
          <View aria-hidden style={[styles.row, styles.header]}>
            <ScheduleColumns
              isHeader
              leading={<AppText variant="caption">{isMonthly ? 'No.' : 'Year'}</AppText>}
              principal="Principal"
              interest="Interest"
              balance="Balance"
            />
          </View>
        </Column>
      }
      renderItem={({ item }) => (
        <View style={[styles.row, expandedYears.includes(item) && styles.expanded]}>
          {'yearNumber' in item ? (
            <ScheduleYearRow
              year={item}
              isExpanded={expandedYears.includes(item)}
              onPress={() => toggleYear(item)}
            />
          ) : (
            <ScheduleMonthRow month={item} dueMonth={formatPaymentMonth(item.monthNumber)} />
          )}
        </View>
      )}
      ListFooterComponent={
        <View style={[styles.row, styles.footer]}>
          <AppText variant="caption" align="center">
            {formatCount(schedule.months.length, 'payment')}
            {hasExtraPayments && ', with your extra payments'}
          </AppText>
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingHorizontal: SPACING.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  expanded: { backgroundColor: colors.infoSurface },
  header: {
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  footer: {
    marginBottom: SPACING.xl,
    paddingVertical: SPACING.md,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
