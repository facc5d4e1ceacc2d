import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MINIMUM_TOUCH_SIZE } from '@/constants/layout';
import type { ScheduleYear } from '@/lib/calculators/amortization';
import { formatRoundedCents } from '@/lib/money/formatMoney';

import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { ScheduleColumns } from './ScheduleColumns';

interface ScheduleYearRowProps {
  year: ScheduleYear;
  isExpanded: boolean;
  onPress: () => void;
}

export function ScheduleYearRow({ year, isExpanded, onPress }: ScheduleYearRowProps): ReactElement {
  const principal = formatRoundedCents(year.principalCents);
  const interest = formatRoundedCents(year.interestCents);
  const balance = formatRoundedCents(year.balanceCents);
  return (
    <Touchable
      aria-label={`Year ${year.yearNumber}, principal ${principal}, interest ${interest}, balance ${balance}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      <ScheduleColumns
        leading={
          <>
            <Icon
              name={isExpanded ? 'chevron-down' : 'chevron-forward'}
              size={12}
              color="textMuted"
            />
            <AppText variant="amountSmall" style={styles.number}>
              {year.yearNumber}
            </AppText>
          </>
        }
        principal={principal}
        interest={interest}
        balance={balance}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MINIMUM_TOUCH_SIZE, justifyContent: 'center' },
  number: { flexShrink: 0 },
});
