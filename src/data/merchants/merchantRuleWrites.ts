import { index } from 'd3-array';

import { createMerchantRule, type MerchantRule } from '@/lib/merchants/merchantRule';
import { parsePayee } from '@/lib/merchants/parsePayee';

import type { SqlWriter } from '../database/database';
import { listRecords } from '../records/readRecords';
import { deleteRecords, saveRecords } from '../records/writeRecords';
import { merchantRuleTable } from './merchantRuleTable';

/** What `restoreRules` needs to undo `learnRules`. */
export interface RuleSnapshot {
  previousRules: MerchantRule[];
  createdRuleIds: string[];
}

/** Creates or updates the rule of each merchant that `rawPayees` name. */
export async function learnRules(
  writer: SqlWriter,
  rawPayees: readonly string[],
  changes: Partial<MerchantRule>,
): Promise<RuleSnapshot> {
  const patterns = new Set(rawPayees.map((rawPayee) => parsePayee(rawPayee).pattern));
  patterns.delete('');
  const storedRules = await listRecords(writer, merchantRuleTable);
  const previousRules = storedRules.filter(({ pattern }) => patterns.has(pattern));
  const previousRulesByPattern = index(previousRules, ({ pattern }) => pattern);
  const rules = [...patterns].map((pattern) =>
    createMerchantRule(pattern, { ...previousRulesByPattern.get(pattern), ...changes }),
  );
  await saveRecords(writer, merchantRuleTable, rules);
  const createdRules = rules.filter(({ pattern }) => !previousRulesByPattern.has(pattern));
  return { previousRules, createdRuleIds: createdRules.map(({ id }) => id) };
}

export async function restoreRules(writer: SqlWriter, snapshot: RuleSnapshot): Promise<void> {
  await saveRecords(writer, merchantRuleTable, snapshot.previousRules);
  await deleteRules(writer, snapshot.createdRuleIds);
}

/** A rule's id derives from its pattern, so an edited pattern replaces the rule `previousId`. */
export async function saveRule(
  writer: SqlWriter,
  rule: MerchantRule,
  previousId?: string,
): Promise<void> {
  if (previousId && previousId !== rule.id) await deleteRules(writer, [previousId]);
  await saveRecords(writer, merchantRuleTable, [rule]);
}

export async function deleteRules(writer: SqlWriter, ruleIds: readonly string[]): Promise<void> {
  await deleteRecords(writer, merchantRuleTable, ruleIds);
  await writer.executeStatement(
    'merchantRuleHits',
    'DELETE FROM merchantRuleHits WHERE ruleId NOT IN (SELECT id FROM merchantRules)',
  );
}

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
