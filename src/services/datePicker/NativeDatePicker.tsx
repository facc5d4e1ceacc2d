import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { convertToCalendarDate, convertToLocalDate } from '@/lib/dates/calendarDate';

import type { DatePickerProps } from './datePicker';

/** An inline calendar on iOS and the system dialog on Android. */
export function NativeDatePicker(props: DatePickerProps): ReactElement {
  const { value, minimumDate, maximumDate, colorScheme, onSelect, onClose } = props;
  return (
    <DateTimePicker
      value={convertToLocalDate(value)}
      minimumDate={minimumDate ? convertToLocalDate(minimumDate) : undefined}
      maximumDate={maximumDate ? convertToLocalDate(maximumDate) : undefined}
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => {
        // iOS also reports a turn of its month wheel, so its calendar stays open.
        if (Platform.OS === 'android') onClose();
        onSelect(convertToCalendarDate(date));
      }}
      onDismiss={onClose}
    />
  );
}
