import type { CalendarDate } from '@/lib/dates/calendarDate';
import { selectDueReminders, type ImportReminder } from '@/lib/import/importReminder';

import { listAccounts } from '../accounts/listAccounts';
import type { SqlReader } from '../database/database';

/** Returns the epoch milliseconds of the latest import of each account that has one, by account id. */
export async function readLastImportTimes(reader: SqlReader): Promise<Map<string, number>> {
  const rows = await reader.queryRows<{ accountId: string; createdAt: number }>(
    'SELECT accountId, max(createdAt) AS createdAt FROM importBatches GROUP BY accountId',
  );
  return new Map(rows.map(({ accountId, createdAt }) => [accountId, createdAt]));
}

export async function listDueImportReminders(
  reader: SqlReader,
  today: CalendarDate,
  reminderDays: number,
): Promise<ImportReminder[]> {
  const accounts = await listAccounts(reader);
  return selectDueReminders(accounts, await readLastImportTimes(reader), today, reminderDays);
}
