import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MINIMUM_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { addMonthsToMonth } from '@/lib/dates/calendarDate';
import { formatMonth } from '@/lib/dates/formatDate';

import { AppText } from './AppText';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { MonthPicker, type MonthSelection } from './MonthPicker';
import { Surface } from './Surface';
import { Touchable } from './Touchable';

/** A `MonthPicker` between buttons for the previous and the next month. */
export function MonthStepper(selection: MonthSelection): ReactElement {
  const { firstMonth, lastMonth, value, onChange } = selection;

  function renderStepButton(label: string, icon: IconName, monthCount: number): ReactElement {
    const month = addMonthsToMonth(value, monthCount);
    return (
      <Touchable
        aria-label={label}
        disabled={month < firstMonth || month > lastMonth}
        onPress={() => onChange(month)}
        style={styles.button}
      >
        <Icon name={icon} size={18} color="textPrimary" />
      </Touchable>
    );
  }

  return (
    <Surface isFlush style={styles.stepper}>
      {renderStepButton('Previous month', 'chevron-back', -1)}
      <Column fills>
        <MonthPicker {...selection}>
          <AppText variant="rowTitle" align="center" style={styles.month}>
            {formatMonth(value)}
          </AppText>
        </MonthPicker>
      </Column>
      {renderStepButton('Next month', 'chevron-forward', 1)}
    </Surface>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', borderRadius: RADIUS.full },
  button: { width: MINIMUM_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  month: { paddingVertical: SPACING.md },
});
