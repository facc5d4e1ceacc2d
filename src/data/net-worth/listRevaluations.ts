import { group } from 'd3-array';

import { getMonthOfDate, type CalendarDate } from '@/lib/dates/calendarDate';
import { buildHoldingSnapshot, type Revaluation } from '@/lib/net-worth/holdingSnapshot';

import type { SqlReader } from '../database/database';
import { listHoldingValues } from '../holdings/listHoldingValues';
import { listRecords } from '../records/readRecords';
import { holdingSnapshotTable } from './holdingSnapshotTable';

/** Values each account that has holdings with this device's quotes. */
export async function listRevaluations(
  reader: SqlReader,
  today: CalendarDate,
): Promise<Revaluation[]> {
  const month = getMonthOfDate(today);
  const storedSnapshots = await listRecords(
    reader,
    holdingSnapshotTable,
    'WHERE month <= ? ORDER BY month',
    [month],
  );
  const latestByAccountId = new Map(storedSnapshots.map((stored) => [stored.accountId, stored]));
  const holdingValues = await listHoldingValues(reader, today);

  return [...group(holdingValues, ({ account }) => account.id)].map(([accountId, values]) => ({
    current: buildHoldingSnapshot(accountId, month, values),
    stored: latestByAccountId.get(accountId),
  }));
}
