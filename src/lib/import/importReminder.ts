import { sort } from 'd3-array';

import type { Account } from '../accounts/account';
import { convertToCalendarDate, countDaysBetween, type CalendarDate } from '../dates/calendarDate';

export interface ImportReminder {
  account: Account;
  lastImportDate: CalendarDate;
  daysSinceImport: number;
}

/**
 * Lists the accounts whose last import is older than `reminderDays`, the oldest first.
 * An archived account and an account that was never imported have no reminder.
 *
 * @param lastImportTimes - Epoch milliseconds by account id.
 */
export function selectDueReminders(
  accounts: readonly Account[],
  lastImportTimes: ReadonlyMap<string, number>,
  today: CalendarDate,
  reminderDays: number,
): ImportReminder[] {
  const reminders = accounts.flatMap((account) => {
    const lastImportTime = lastImportTimes.get(account.id);
    if (account.isArchived || lastImportTime === undefined) return [];
    const lastImportDate = convertToCalendarDate(lastImportTime);
    const daysSinceImport = countDaysBetween(lastImportDate, today);
    return daysSinceImport > reminderDays ? [{ account, lastImportDate, daysSinceImport }] : [];
  });
  return sort(reminders, ({ lastImportDate }) => lastImportDate);
}
