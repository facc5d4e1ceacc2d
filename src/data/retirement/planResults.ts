// A result is derived, so it has a local table and never changes the plan's updatedAt.
import { ENGINE_VERSION, getInputKey, type PlanResult } from '@/lib/retirement/savedPlan';

import type { SqlReader, SqlWriter } from '../database/database';

export function savePlanResult(
  writer: SqlWriter,
  planId: string,
  { plan, runDate, analysis }: PlanResult,
): Promise<void> {
  // The SELECT stores nothing for a plan that was deleted during its run.
  return writer.executeStatement(
    'planResults',
    'REPLACE INTO planResults SELECT id, ?, ?, ? FROM retirementPlans WHERE id = ?',
    [getInputKey(plan), runDate, JSON.stringify(analysis), planId],
  );
}

export async function findPlanResult(
  reader: SqlReader,
  planId: string,
): Promise<PlanResult | null> {
  const [row] = await reader.queryRows<{ inputKey: string; runDate: string; analysis: string }>(
    `SELECT inputKey, runDate, analysis FROM planResults WHERE planId = ? AND inputKey ->> 'engineVersion' = ?`,
    [planId, ENGINE_VERSION],
  );
  if (!row) return null;
  return {
    plan: JSON.parse(row.inputKey).plan,
    runDate: row.runDate,
    analysis: JSON.parse(row.analysis),
  };
}
