import {
  listRuleUsages,
  loadCategorizer,
  type RuleUsage,
} from '@/data/merchants/merchantRuleQueries';
import { deleteRules, saveRule } from '@/data/merchants/merchantRuleWrites';
import type { Categorizer } from '@/lib/merchants/categorizer';
import type { MerchantRule } from '@/lib/merchants/merchantRule';

import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';
import { useGuardedWrite, type WriteResult } from '../database/useGuardedWrite';

export function useRuleUsages(): QueryResult<RuleUsage[]> {
  return useDatabaseQuery(['ruleUsages'], listRuleUsages);
}

export function useCategorizer(): QueryResult<Categorizer> {
  return useDatabaseQuery(['categorizer'], loadCategorizer);
}

export function useSaveRule(): (rule: MerchantRule, previousId?: string) => Promise<WriteResult> {
  return useGuardedWrite(saveRule);
}

export function useDeleteRules(): (ruleIds: readonly string[]) => Promise<WriteResult> {
  return useGuardedWrite(deleteRules);
}
