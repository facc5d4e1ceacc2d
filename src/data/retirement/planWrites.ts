import { MAXIMUM_NAME_LENGTH } from '@/lib/records/fieldSchemas';
import type { RetirementPlan } from '@/lib/retirement/plan';
import type { SavedPlan } from '@/lib/retirement/savedPlan';

import type { SqlWriter } from '../database/database';
import { saveEditedRecord } from '../records/saveEditedRecord';
import {
  deleteRecords,
  deleteRecordsWhere,
  saveRecords,
  updateRecord,
} from '../records/writeRecords';
import { plannedYearTable, withdrawalTable } from '../withdrawals/withdrawalTables';
import { savePlanResult } from './planResults';
import { planTable } from './planTable';

/** Saves the fields that differ from `openedPlan`, and so keeps edits that synced meanwhile. */
export function saveEditedPlan(
  writer: SqlWriter,
  openedPlan: Record<string, unknown>,
  editedPlan: RetirementPlan,
): Promise<void> {
  return saveEditedRecord(writer, planTable, editedPlan, openedPlan);
}

export function updatePlan(
  writer: SqlWriter,
  planId: string,
  changes: Partial<RetirementPlan>,
): Promise<void> {
  return updateRecord(writer, planTable, planId, changes);
}

/** The copy keeps the seed, so it meets the same markets and shares the last result. */
export async function duplicatePlan(
  writer: SqlWriter,
  { record, lastResult }: SavedPlan,
  copyId: string,
): Promise<void> {
  const name = `Copy of ${record.name}`.slice(0, MAXIMUM_NAME_LENGTH);
  await saveRecords(writer, planTable, [{ ...record, id: copyId, name }]);
  if (lastResult) await savePlanResult(writer, copyId, lastResult);
}

export async function deletePlan(writer: SqlWriter, planId: string): Promise<void> {
  await deleteRecordsWhere(writer, withdrawalTable, 'planId = ?', [planId]);
  await deleteRecordsWhere(writer, plannedYearTable, 'planId = ?', [planId]);
  await deleteRecords(writer, planTable, [planId]);
}
