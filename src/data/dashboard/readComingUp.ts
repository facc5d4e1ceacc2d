import { getMonthOfDate, type CalendarDate } from '@/lib/dates/calendarDate';
import type { ImportReminder } from '@/lib/import/importReminder';
import type { ScheduledBill } from '@/lib/yearly-bills/yearlyBill';

import type { SqlReader } from '../database/database';
import { listDueImportReminders } from '../import/importReminders';
import { readBillSchedule } from '../yearly-bills/readBillSchedule';

export interface ComingUp {
  nextBill: ScheduledBill | null;
  reminders: ImportReminder[];
}

export async function readComingUp(
  reader: SqlReader,
  today: CalendarDate,
  reminderDays: number,
): Promise<ComingUp> {
  const { bills } = await readBillSchedule(reader, getMonthOfDate(today));
  return {
    nextBill: bills.at(0) ?? null,
    reminders: await listDueImportReminders(reader, today, reminderDays),
  };
}
