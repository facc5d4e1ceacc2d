import { groups, rollups, sum } from 'd3-array';
import { format } from 'date-fns/format';

import {
  addDaysToDate,
  convertToLocalDate,
  getYearOfDate,
  type CalendarDate,
} from '../dates/calendarDate';
import { formatCents } from '../money/formatMoney';
import type { TransactionEntry } from './transactionEntry';

export type DayListItem =
  | { type: 'day'; key: string; date: CalendarDate; entries: TransactionEntry[] }
  | { type: 'entry'; key: string; entry: TransactionEntry; isFirst: boolean; isLast: boolean };

/** Flattens `entries` for a virtualized list, with a heading before each day. */
export function listDayItems(entries: readonly TransactionEntry[]): DayListItem[] {
  return groups(entries, ({ transaction }) => transaction.date).flatMap(
    ([date, dayEntries]): DayListItem[] => [
      { type: 'day', key: date, date, entries: dayEntries },
      ...dayEntries.map((entry, index): DayListItem => ({
        type: 'entry',
        key: entry.transaction.id,
        entry,
        isFirst: index === 0,
        isLast: index === dayEntries.length - 1,
      })),
    ],
  );
}

export function formatDayHeading(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return 'Today';
  if (date === addDaysToDate(today, -1)) return 'Yesterday';
  const isCurrentYear = getYearOfDate(date) === getYearOfDate(today);
  return format(convertToLocalDate(date), isCurrentYear ? 'EEEE, MMMM d' : 'EEE, MMM d, yyyy');
}

/** Formats the net amount of `entries` in each of their currencies. */
export function formatNetTotal(entries: readonly TransactionEntry[]): string {
  return rollups(
    entries,
    (members) => sum(members, (entry) => entry.matchedCents),
    ({ account }) => account.currency,
  )
    .map(([currency, totalCents]) => formatCents(totalCents, { currency, showPlusSign: true }))
    .join(' · ');
}
