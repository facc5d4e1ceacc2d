import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { MAXIMUM_GRAPHIC_FONT_SCALE } from '@/constants/typography';
import type { ScheduleMonth } from '@/lib/calculators/amortization';
import { formatCents } from '@/lib/money/formatMoney';

import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { ScheduleColumns } from './ScheduleColumns';

interface ScheduleMonthRowProps {
  month: ScheduleMonth;
  /** Formatted, such as `Mar 2057`. */
  dueMonth: string;
}

export function ScheduleMonthRow({ month, dueMonth }: ScheduleMonthRowProps): ReactElement {
  const payment = formatCents(month.paymentCents);
  const principal = formatCents(month.principalCents);
  const interest = formatCents(month.interestCents);
  const balance = formatCents(month.balanceCents);
  return (
    <Column
      accessible
      aria-label={`Payment ${month.monthNumber}, ${dueMonth}, ${payment}, principal ${principal}, interest ${interest}, balance ${balance}`}
      style={styles.row}
    >
      <Row justify="space-between">
        <AppText variant="captionBold">{dueMonth}</AppText>
        <AppText variant="caption">{payment} payment</AppText>
      </Row>
      <ScheduleColumns
        leading={
          <AppText variant="axis" maxFontSizeMultiplier={MAXIMUM_GRAPHIC_FONT_SCALE}>
            {month.monthNumber}
          </AppText>
        }
        principal={principal}
        interest={interest}
        balance={balance}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.sm } });
