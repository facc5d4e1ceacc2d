import { convertToCalendarDate, getYearOfDate } from '@/lib/dates/calendarDate';
import type { RetirementPlan } from '@/lib/retirement/plan';
import { buildSavedPlan, type SavedPlan } from '@/lib/retirement/savedPlan';

import type { SqlReader } from '../database/database';
import { findRecord, listRecords } from '../records/readRecords';
import { findPlanResult } from './planResults';
import { planTable } from './planTable';

async function attachResult(
  reader: SqlReader,
  record: RetirementPlan,
  startYear: number,
): Promise<SavedPlan> {
  return buildSavedPlan(record, await findPlanResult(reader, record.id), startYear);
}

/** Lists the plans, the most recently edited first. */
export async function listSavedPlans(reader: SqlReader, startYear: number): Promise<SavedPlan[]> {
  const records = await listRecords(reader, planTable, 'ORDER BY updatedAt DESC, name');
  return Promise.all(records.map((record) => attachResult(reader, record, startYear)));
}

export async function findSavedPlan(
  reader: SqlReader,
  planId: string,
  startYear: number,
): Promise<SavedPlan | null> {
  const record = await findRecord(reader, planTable, planId);
  return record && attachResult(reader, record, startYear);
}

/** Returns the calendar year of the plan's last edit, or `null` when the plan is missing. */
export async function findPlanEditYear(reader: SqlReader, planId: string): Promise<number | null> {
  const [row] = await reader.queryRows<{ updatedAt: number }>(
    'SELECT updatedAt FROM retirementPlans WHERE id = ?',
    [planId],
  );
  return row ? getYearOfDate(convertToCalendarDate(row.updatedAt)) : null;
}
