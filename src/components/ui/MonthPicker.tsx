import type { ReactElement, ReactNode } from 'react';

import { listMonths, type CalendarMonth } from '@/lib/dates/calendarDate';
import { formatMonth } from '@/lib/dates/formatDate';

import { OptionPicker } from './OptionPicker';
import { Touchable } from './Touchable';

export interface MonthSelection {
  firstMonth: CalendarMonth;
  lastMonth: CalendarMonth;
  value: CalendarMonth;
  onChange: (month: CalendarMonth) => void;
}

/** Opens the system picker, newest month first, when `children` is pressed. */
export function MonthPicker(props: MonthSelection & { children: ReactNode }): ReactElement {
  const { firstMonth, lastMonth, value, onChange, children } = props;
  const months = listMonths(firstMonth, lastMonth).reverse();
  return (
    <OptionPicker
      label="Month"
      options={months.map((month) => ({ value: month, label: formatMonth(month) }))}
      value={value}
      onChange={onChange}
      renderTrigger={(openPicker) => (
        <Touchable aria-label={`Month, ${formatMonth(value)}`} onPress={openPicker}>
          {children}
        </Touchable>
      )}
    />
  );
}
