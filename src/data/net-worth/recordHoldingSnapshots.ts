import { group } from 'd3-array';

import { getMonthOfDate, type CalendarDate } from '@/lib/dates/calendarDate';
import {
  buildHoldingSnapshot,
  shouldReplaceSnapshot,
  type HoldingSnapshot,
} from '@/lib/net-worth/holdingSnapshot';

import type { SqlWriter } from '../database/database';
import { listHoldingValues } from '../holdings/listHoldingValues';
import { saveRecords } from '../records/writeRecords';
import { holdingSnapshotTable } from './holdingSnapshotTable';
import { listRevaluations } from './listRevaluations';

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
  const holdingValues = await listHoldingValues(writer, today);
  const valuesByAccountId = group(holdingValues, ({ account }) => account.id);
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
  const revaluations = await listRevaluations(writer, today);
  const snapshots = revaluations.filter(shouldReplaceSnapshot).map(({ current }) => current);
  await saveSnapshots(writer, snapshots);
}
