import { getYearOfDate, type CalendarDate } from '@/lib/dates/calendarDate';
import type { SavedPlan } from '@/lib/retirement/savedPlan';
import type { Withdrawal } from '@/lib/withdrawals/withdrawal';
import {
  calculatePlannedWithdrawals,
  listWithdrawalYears,
  type WithdrawalYear,
} from '@/lib/withdrawals/withdrawalYears';

import type { SqlReader, SqlWriter } from '../database/database';
import { listRecords } from '../records/readRecords';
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

/** Saves `withdrawal`. The first one of a year also stores that year's planned amounts. */
export async function saveWithdrawal(
  writer: SqlWriter,
  { plan }: SavedPlan,
  withdrawal: Withdrawal,
): Promise<void> {
  const { planId } = withdrawal;
  const year = getYearOfDate(withdrawal.date);
  const yearWithdrawals = await listRecords(
    writer,
    withdrawalTable,
    'WHERE planId = ? AND date LIKE ?',
    [planId, `${year}-%`],
  );
  if (yearWithdrawals.length === 0) {
    const centsBySource = calculatePlannedWithdrawals(plan, year);
    await saveRecords(writer, plannedYearTable, [
      { id: `${planId}:${year}`, planId, year, centsBySource },
    ]);
  }
  await saveRecords(writer, withdrawalTable, [withdrawal]);
}

export function deleteWithdrawal(writer: SqlWriter, withdrawalId: string): Promise<void> {
  return deleteRecords(writer, withdrawalTable, [withdrawalId]);
}
