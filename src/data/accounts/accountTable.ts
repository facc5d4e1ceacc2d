import { accountSchema, type Account } from '@/lib/accounts/account';

import type { RecordTable } from '../records/recordTable';

export const accountTable: RecordTable<Account> = {
  name: 'accounts',
  schema: accountSchema,
  booleanFields: ['isArchived'],
};
