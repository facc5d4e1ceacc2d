import { useState, type ReactElement } from 'react';

import { TextField } from '@/components/ui/TextField';
import { calendarDateSchema } from '@/lib/records/fieldSchemas';
import type { DatePickerProps } from '@/services/datePicker/datePicker';

/** Replaces the system date picker in the browser preview and in tests. */
export function TextDatePicker({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactElement {
  const [text, setText] = useState(value);

  function isSelectable(date: string): boolean {
    return (
      calendarDateSchema.safeParse(date).success &&
      date >= (minimumDate ?? date) &&
      date <= (maximumDate ?? date)
    );
  }

  return (
    <TextField
      autoFocus
      label="Year-month-day"
      value={text}
      error={isSelectable(text) ? undefined : 'That date can’t be chosen.'}
      onSubmitEditing={onClose}
      onChange={(newText) => {
        setText(newText);
        if (isSelectable(newText)) onSelect(newText);
      }}
    />
  );
}
