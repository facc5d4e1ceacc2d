import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/hooks/app/useServices';
import { useTheme } from '@/hooks/app/useTheme';
import { useToday } from '@/hooks/app/useToday';
import type { FieldBinding } from '@/hooks/forms/useSchemaForm';
import { addDaysToDate, type CalendarDate } from '@/lib/dates/calendarDate';
import { formatShortDate } from '@/lib/dates/formatDate';
import { formatDayHeading } from '@/lib/transactions/dayGroups';

import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Row';

export function DateChips({ value, onChange }: FieldBinding<CalendarDate>): ReactElement {
  const { DatePicker } = useServices();
  const { colorScheme } = useTheme();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const recentDates = [today, addDaysToDate(today, -1)];
  const isOtherDate = !recentDates.includes(value);

  return (
    <>
      <Row wraps role="radiogroup" aria-label="Date">
        {recentDates.map((date) => (
          <Chip
            key={date}
            role="radio"
            label={formatDayHeading(date, today)}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
        <Chip
          role="radio"
          icon="calendar-outline"
          label={isOtherDate ? formatShortDate(value, today) : 'Other day'}
          isSelected={isOtherDate}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(!isPickerOpen);
          }}
        />
      </Row>
      {isPickerOpen && (
        <DatePicker
          value={value}
          colorScheme={colorScheme}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
