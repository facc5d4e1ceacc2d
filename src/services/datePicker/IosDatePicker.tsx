import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import { convertToCalendarDate } from '@/lib/dates/calendarDate';

import { convertDateProps, type DatePickerProps } from './datePicker';

/** An inline calendar. It stays open after a change, because iOS also reports a change of month. */
export function IosDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...convertDateProps(props)}
      display="inline"
      themeVariant={props.colorScheme}
      onValueChange={(_event, date) => props.onSelect(convertToCalendarDate(date))}
    />
  );
}
