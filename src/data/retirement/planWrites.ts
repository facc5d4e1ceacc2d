import { MAXIMUM_NAME_LENGTH } from '@/lib/records/fieldSchemas';
import type { RetirementPlan } from '@/lib/retirement/plan';
import type { SavedPlan } from '@/lib/retirement/savedPlan';

import type { SqlWriter } from '../database/database';
import { findRecord } from '../records/readRecords';
import {
  deleteRecords,
  deleteRecordsWhere,
  saveRecords,
  updateRecord,
} from '../records/writeRecords';
import { plannedYearTable, withdrawalTable } from '../withdrawals/withdrawalTables';
import { savePlanResult } from './planResults';
import { planTable } from './planTable';

function savePlan(writer: SqlWriter, plan: RetirementPlan): Promise<void> {
  return saveRecords(writer, planTable, [plan]);
}

/** Saves the fields that differ from `openedPlan`, and so keeps edits that synced meanwhile. */
export async function saveEditedPlan(
  writer: SqlWriter,
  openedPlan: Record<string, unknown>,
  editedPlan: RetirementPlan,
): Promise<void> {
  const storedPlan = await findRecord(writer, planTable, editedPlan.id);
  const changes = Object.entries(editedPlan).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(openedPlan[field]),
  );
  await savePlan(writer, { ...(storedPlan ?? editedPlan), ...Object.fromEntries(changes) });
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
  await savePlan(writer, {
    ...record,
    id: copyId,
    name: `Copy of ${record.name}`.slice(0, MAXIMUM_NAME_LENGTH),
  });
  if (lastResult) await savePlanResult(writer, copyId, lastResult);
}

export async function deletePlan(writer: SqlWriter, planId: string): Promise<void> {
  await deleteRecordsWhere(writer, withdrawalTable, 'planId = ?', [planId]);
  await deleteRecordsWhere(writer, plannedYearTable, 'planId = ?', [planId]);
  await deleteRecords(writer, planTable, [planId]);
}
