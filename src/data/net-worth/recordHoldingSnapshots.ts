import { group } from 'd3-array';

import { getMonthOfDate, type CalendarDate } from '@/lib/dates/calendarDate';
import type { HoldingValue } from '@/lib/holdings/valueHolding';
import {
  buildHoldingSnapshot,
  canReplaceSnapshot,
  type HoldingSnapshot,
} from '@/lib/net-worth/holdingSnapshot';

import type { SqlReader, SqlWriter } from '../database/database';
import { listHoldingValues } from '../holdings/listHoldingValues';
import { listRecords } from '../records/readRecords';
import { saveRecords } from '../records/writeRecords';
import { holdingSnapshotTable } from './holdingSnapshotTable';

async function readValuesByAccountId(
  reader: SqlReader,
  today: CalendarDate,
): Promise<Map<string, HoldingValue[]>> {
  return group(await listHoldingValues(reader, today), ({ account }) => account.id);
}

function saveSnapshots(writer: SqlWriter, snapshots: HoldingSnapshot[]): Promise<void> {
  // One account with a mistyped quantity must not fail the transaction.
  const validSnapshots = snapshots.filter(({ valueCents }) =>
    Number.isSafeInteger(valueCents ?? 0),
  );
  return saveRecords(writer, holdingSnapshotTable, validSnapshots);
}

/** Records this month's value of the accounts whose holdings the user has just edited. */
export async function recordEditedSnapshots(
  writer: SqlWriter,
  accountIds: ReadonlySet<string>,
  today: CalendarDate,
): Promise<void> {
  const valuesByAccountId = await readValuesByAccountId(writer, today);
  const snapshots = [...accountIds].map((accountId) =>
    buildHoldingSnapshot(accountId, getMonthOfDate(today), valuesByAccountId.get(accountId) ?? []),
  );
  await saveSnapshots(writer, snapshots);
}

/** Records this month's value of each account that newer quotes or accrued interest changed. */
export async function recordRevaluedSnapshots(
  writer: SqlWriter,
  today: CalendarDate,
): Promise<void> {
  const month = getMonthOfDate(today);
  const storedSnapshots = await listRecords(
    writer,
    holdingSnapshotTable,
    'WHERE month <= ? ORDER BY month',
    [month],
  );
  const latestByAccountId = new Map(storedSnapshots.map((stored) => [stored.accountId, stored]));

  const snapshots = [...(await readValuesByAccountId(writer, today))]
    .map(([accountId, holdingValues]) => buildHoldingSnapshot(accountId, month, holdingValues))
    .filter((snapshot) => {
      const latest = latestByAccountId.get(snapshot.accountId);
      const isChanged =
        snapshot.valueCents !== latest?.valueCents || snapshot.quoteDate !== latest.quoteDate;
      return isChanged && canReplaceSnapshot(snapshot, latest);
    });
  await saveSnapshots(writer, snapshots);
}
