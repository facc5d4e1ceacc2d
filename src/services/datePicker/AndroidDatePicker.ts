import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { convertToCalendarDate } from '@/lib/dates/calendarDate';

import { convertDateProps, type DatePickerProps } from './datePicker';

/** Opens the system dialog once. The library's component resets its selection on every render. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const selectDate = useEffectEvent((date: Date) => {
    props.onClose();
    props.onSelect(convertToCalendarDate(date));
  });
  const getOptions = useEffectEvent(() => ({
    ...convertDateProps(props),
    onDismiss: props.onClose,
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      onValueChange: (_event, date) => selectDate(date),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
