import { rollup, sum } from 'd3-array';

import { getMonthOfDate, type CalendarDate } from '@/lib/dates/calendarDate';
import type { HoldingSnapshot } from '@/lib/net-worth/holdingSnapshot';

import { listAccounts } from '../accounts/listAccounts';
import type { SqlWriter } from '../database/database';
import { listHoldingValues } from '../holdings/listHoldingValues';
import { listRecords } from '../records/readRecords';
import { saveRecords } from '../records/writeRecords';
import { holdingSnapshotTable } from './holdingSnapshotTable';

export type SnapshotTrigger = 'start' | 'edit' | 'refresh';

/**
 * Records this month's value of each account's holdings where it has changed. Every write queues
 * a push, so after a price refresh has written a snapshot, only an edit rewrites it that day.
 */
export async function recordHoldingSnapshots(
  writer: SqlWriter,
  today: CalendarDate,
  trigger: SnapshotTrigger,
): Promise<void> {
  const month = getMonthOfDate(today);
  const valueByAccountId = rollup(
    await listHoldingValues(writer, today),
    (holdingValues) => sum(holdingValues, ({ valueCents }) => valueCents),
    ({ account }) => account.id,
  );
  const snapshots = await listRecords(
    writer,
    holdingSnapshotTable,
    'WHERE month <= ? ORDER BY month',
    [month],
  );
  const latestByAccountId = new Map(snapshots.map((snapshot) => [snapshot.accountId, snapshot]));

  const changedSnapshots: HoldingSnapshot[] = [];
  for (const { id: accountId } of await listAccounts(writer)) {
    const latest = latestByAccountId.get(accountId);
    const valueCents = valueByAccountId.get(accountId) ?? null;
    if (valueCents === (latest?.valueCents ?? null)) continue;
    if (trigger !== 'edit' && latest?.refreshDate === today) continue;
    // One account with a mistyped quantity must not fail the others' snapshots.
    if (!Number.isSafeInteger(valueCents ?? 0)) continue;
    const refreshDate = trigger === 'refresh' ? today : null;
    changedSnapshots.push({
      id: `${accountId}:${month}`,
      accountId,
      month,
      valueCents,
      refreshDate,
    });
  }
  await saveRecords(writer, holdingSnapshotTable, changedSnapshots);
}
