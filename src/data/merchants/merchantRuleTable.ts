import { merchantRuleSchema, type MerchantRule } from '@/lib/merchants/merchantRule';

import type { RecordTable } from '../records/recordTable';

export const merchantRuleTable: RecordTable<MerchantRule> = {
  name: 'merchantRules',
  schema: merchantRuleSchema,
  jsonFields: ['tags'],
};
