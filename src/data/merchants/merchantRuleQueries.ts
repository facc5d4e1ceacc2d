import { greatest, index } from 'd3-array';

import { createCategorizer, type Categorizer } from '@/lib/merchants/categorizer';
import { getMerchantRuleId, type MerchantRule } from '@/lib/merchants/merchantRule';
import { parsePayee } from '@/lib/merchants/parsePayee';

import { listAccounts } from '../accounts/listAccounts';
import { listCategories } from '../categories/categoryQueries';
import type { SqlReader } from '../database/database';
import { listRecords } from '../records/readRecords';
import { listTransactionIds, listTransactionsByIds } from '../transactions/transactionQueries';
import { merchantRuleTable } from './merchantRuleTable';

export interface RuleUsage {
  rule: MerchantRule;
  /** The number of imported rows that the rule matched on this device. */
  hitCount: number;
}

export async function loadCategorizer(reader: SqlReader): Promise<Categorizer> {
  return createCategorizer(
    await listRecords(reader, merchantRuleTable),
    await listCategories(reader),
  );
}

export async function listRuleUsages(reader: SqlReader): Promise<RuleUsage[]> {
  const rules = await listRecords(reader, merchantRuleTable, 'ORDER BY pattern');
  const hits = await reader.queryRows<{ ruleId: string; hitCount: number }>(
    'SELECT ruleId, hitCount FROM merchantRuleHits',
  );
  const hitsByRuleId = index(hits, ({ ruleId }) => ruleId);
  return rules.map((rule) => ({ rule, hitCount: hitsByRuleId.get(rule.id)?.hitCount ?? 0 }));
}

/**
 * Lists the transactions to which the rule learned from `rawPayee` would give `categoryId`, and
 * that have another category. Splits and marked transfers are left out.
 */
export async function listOutdatedTransactionIds(
  reader: SqlReader,
  rawPayee: string,
  categoryId: string,
): Promise<string[]> {
  const { displayName, pattern } = parsePayee(rawPayee);
  if (pattern === '') return [];
  const ruleId = getMerchantRuleId(pattern);
  const categorizeRow = await loadCategorizer(reader);
  const accountsById = index(await listAccounts(reader), ({ id }) => id);
  const longestWord = greatest(displayName.split(/[\s'’.,-]/), (word) => word.length);
  const candidates = await listTransactionsByIds(
    reader,
    await listTransactionIds(reader, { text: longestWord }),
  );

  return candidates
    .filter(
      (candidate) =>
        !candidate.splits && !candidate.isTransfer && candidate.categoryId !== categoryId,
    )
    .filter((candidate) => {
      const accountType = accountsById.get(candidate.accountId)?.type;
      const result = accountType && categorizeRow({ ...candidate, accountType });
      return result?.ruleId === ruleId && result.categoryId === categoryId;
    })
    .map(({ id }) => id);
}
