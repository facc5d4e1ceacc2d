import type { Account } from '@/lib/accounts/account';

import type { SqlReader } from '../database/database';
import { listRecords } from '../records/readRecords';
import { accountTable } from './accountTable';

/** Lists every account by name, with the archived ones last. */
export function listAccounts(reader: SqlReader): Promise<Account[]> {
  return listRecords(reader, accountTable, 'ORDER BY isArchived, name COLLATE NOCASE, id');
}
