import { getYearOfDate, type CalendarDate } from '@/lib/dates/calendarDate';
import type { SavedPlan } from '@/lib/retirement/savedPlan';
import type { Withdrawal } from '@/lib/withdrawals/withdrawal';
import {
  calculatePlannedWithdrawals,
  listWithdrawalYears,
  type WithdrawalYear,
} from '@/lib/withdrawals/withdrawalYears';

import type { SqlReader, SqlWriter } from '../database/database';
import { findRecord, listRecords } from '../records/readRecords';
import { saveEditedRecord } from '../records/saveEditedRecord';
import { deleteRecords, saveRecords } from '../records/writeRecords';
import { plannedYearTable, withdrawalTable } from './withdrawalTables';

export async function readWithdrawalYears(
  reader: SqlReader,
  { record, plan }: SavedPlan,
  today: CalendarDate,
): Promise<WithdrawalYear[]> {
  const withdrawals = await listRecords(
    reader,
    withdrawalTable,
    'WHERE planId = ? ORDER BY date DESC',
    [record.id],
  );
  const plannedYears = await listRecords(reader, plannedYearTable, 'WHERE planId = ?', [record.id]);
  return listWithdrawalYears(plan, withdrawals, plannedYears, today);
}

export async function findLatestWithdrawal(reader: SqlReader): Promise<Withdrawal | null> {
  const withdrawals = await listRecords(
    reader,
    withdrawalTable,
    'ORDER BY date DESC, updatedAt DESC LIMIT 1',
  );
  return withdrawals.at(0) ?? null;
}

/** Stores the planned amounts of `year`. Only the current year, while it is empty, is replaced. */
async function savePlannedYear(
  writer: SqlWriter,
  { record, plan }: SavedPlan,
  year: number,
): Promise<void> {
  const id = `${record.id}:${year}`;
  const withdrawals = await listRecords(
    writer,
    withdrawalTable,
    'WHERE planId = ? AND date LIKE ?',
    [record.id, `${year}-%`],
  );
  const isReplaceable = year === plan.startYear && withdrawals.length === 0;
  if (!isReplaceable && (await findRecord(writer, plannedYearTable, id))) return;
  await saveRecords(writer, plannedYearTable, [
    { id, planId: record.id, year, ...calculatePlannedWithdrawals(plan, year) },
  ]);
}

/** Saves `withdrawal`. The first one of a year also stores that year's planned amounts. */
export async function saveWithdrawal(
  writer: SqlWriter,
  savedPlan: SavedPlan,
  withdrawal: Withdrawal,
  initialFields?: Record<string, unknown>,
): Promise<void> {
  await savePlannedYear(writer, savedPlan, getYearOfDate(withdrawal.date));
  await saveEditedRecord(writer, withdrawalTable, withdrawal, initialFields);
}

export function deleteWithdrawal(writer: SqlWriter, withdrawalId: string): Promise<void> {
  return deleteRecords(writer, withdrawalTable, [withdrawalId]);
}
