import { useState, type ReactElement } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useTheme } from '@/hooks/app/useTheme';
import { useToday } from '@/hooks/app/useToday';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';

import { Column } from './Column';
import { DisclosureField } from './DisclosureField';
import type { FieldLabelProps } from './FieldFrame';

interface DateFieldProps extends FieldLabelProps {
  value: CalendarDate | null;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** Takes the full width of a form, because the iOS calendar opens beneath it. */
export function DateField({
  label,
  hint,
  error,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const { colorScheme } = useTheme();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Column gap="sm">
      <DisclosureField
        label={label}
        hint={hint}
        error={error}
        icon="calendar-outline"
        valueText={value ? formatDate(value) : undefined}
        isOpen={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DatePicker
          value={value || today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          colorScheme={colorScheme}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}
