import type { ComponentType } from 'react';

import { convertToLocalDate, type CalendarDate } from '@/lib/dates/calendarDate';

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

interface NativeDateProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export function convertDateProps({
  value,
  minimumDate,
  maximumDate,
}: DatePickerProps): NativeDateProps {
  return {
    value: convertToLocalDate(value),
    minimumDate: minimumDate ? convertToLocalDate(minimumDate) : undefined,
    maximumDate: maximumDate ? convertToLocalDate(maximumDate) : undefined,
  };
}
