import { sum } from 'd3-array';
import type { ReactElement } from 'react';

import { countMonthsBetween } from '@/lib/dates/calendarDate';
import { formatShortMonth } from '@/lib/dates/formatDate';
import { formatCount } from '@/lib/money/formatNumber';
import type { MonthRange } from '@/lib/spending/monthRange';

import { Banner } from '../../ui/Banner';

function formatRange({ firstMonth, lastMonth }: MonthRange): string {
  if (firstMonth === lastMonth) return formatShortMonth(firstMonth);
  return `${formatShortMonth(firstMonth)} to ${formatShortMonth(lastMonth)}`;
}

export function MissingMonthsBanner({ ranges }: { ranges: MonthRange[] }): ReactElement | null {
  if (ranges.length === 0) return null;
  const monthCount = sum(
    ranges,
    (range) => countMonthsBetween(range.firstMonth, range.lastMonth) + 1,
  );
  return (
    <Banner
      tone="warning"
      icon="calendar-outline"
      title={`${formatCount(monthCount, 'month')} with no data`}
      message={`Import ${ranges.map(formatRange).join(', ')} to complete this account’s history.`}
    />
  );
}
