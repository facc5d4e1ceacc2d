import type { Database } from '@/data/database/database';
import { holdingSnapshotTable } from '@/data/net-worth/holdingSnapshotTable';
import { UNSET_HOLDING_FIELDS, type Holding } from '@/lib/holdings/holding';

import { readRecords } from './testDatabase';

export function buildHolding(overrides: Partial<Holding> = {}): Holding {
  return {
    id: 'holding-1',
    accountId: 'account-1',
    kind: 'etf',
    symbol: 'VTI',
    quantity: '10',
    ...UNSET_HOLDING_FIELDS,
    ...overrides,
  };
}

/** Returns the `valueCents` of each holding snapshot, by id. */
export async function readSnapshotValues(
  database: Database,
): Promise<Record<string, number | null>> {
  const snapshots = await readRecords(database, holdingSnapshotTable);
  return Object.fromEntries(snapshots.map(({ id, valueCents }) => [id, valueCents]));
}
