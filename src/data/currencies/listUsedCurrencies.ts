import { ROADMAP_CURRENCY } from '@/lib/roadmap/roadmapColumn';

import type { SqlReader } from '../database/database';

/** Lists the distinct currencies of the accounts, the goals and the Roadmap. */
export async function listUsedCurrencies(reader: SqlReader): Promise<string[]> {
  const rows = await reader.queryRows<{ currency: string }>(
    `SELECT currency FROM accounts
     UNION SELECT currency FROM goals
     UNION SELECT ? FROM roadmapColumns`,
    [ROADMAP_CURRENCY],
  );
  return rows.map(({ currency }) => currency);
}
