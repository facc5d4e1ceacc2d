import type { ComponentType } from 'react';

import type { CalendarDate } from '@/lib/dates/calendarDate';

export interface DatePickerProps {
  value: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  colorScheme: 'dark' | 'light';
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
}

/** Mounted beneath a date field while the field is open. */
export type DatePicker = ComponentType<DatePickerProps>;
