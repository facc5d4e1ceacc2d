import type { ImportDestination } from '@/lib/import/importFile';

import { listAccounts } from '../accounts/listAccounts';
import type { SqlReader } from '../database/database';
import { listRecords } from '../records/readRecords';
import { csvMappingTable } from './importTables';

export async function listImportDestinations(reader: SqlReader): Promise<ImportDestination[]> {
  const savedMappings = await listRecords(reader, csvMappingTable);
  const origins = await reader.queryRows<{ accountId: string; originKey: string }>(
    'SELECT DISTINCT accountId, originKey FROM importBatches WHERE originKey IS NOT NULL',
  );
  return (await listAccounts(reader)).map((account) => ({
    account,
    csvMapping: savedMappings.find(({ accountId }) => accountId === account.id)?.mapping,
    originKeys: origins
      .filter(({ accountId }) => accountId === account.id)
      .map(({ originKey }) => originKey),
  }));
}
