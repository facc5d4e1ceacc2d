import type { SqlWriter } from '../database/database';

/** @param ruleIds - The categorizer's `ruleId` for each imported row. */
export function recordRuleHits(
  writer: SqlWriter,
  ruleIds: readonly (string | null)[],
): Promise<void> {
  return writer.executeStatement(
    'merchantRuleHits',
    `INSERT INTO merchantRuleHits (ruleId, hitCount)
     SELECT value, count(*) FROM json_each(?) WHERE value IS NOT NULL GROUP BY value
     ON CONFLICT (ruleId) DO UPDATE SET hitCount = hitCount + excluded.hitCount`,
    [JSON.stringify(ruleIds)],
  );
}
