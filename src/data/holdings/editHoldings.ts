import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { Holding } from '@/lib/holdings/holding';
import { pickChangedFields } from '@/lib/records/pickChangedFields';

import type { SqlWriter } from '../database/database';
import { IN_JSON_LIST } from '../database/jsonList';
import { recordEditedSnapshots } from '../net-worth/recordHoldingSnapshots';
import { findRecord, listRecords } from '../records/readRecords';
import { deleteRecords, saveRecords } from '../records/writeRecords';
import { holdingTable } from './holdingTable';

interface HoldingEdit {
  savedHoldings?: Holding[];
  deletedIds?: string[];
}

/** Applies a user's edit of holdings, and records the new value of each account that it affects. */
export async function editHoldings(
  writer: SqlWriter,
  { savedHoldings = [], deletedIds = [] }: HoldingEdit,
  today: CalendarDate,
): Promise<void> {
  const previousHoldings = await listRecords(writer, holdingTable, `WHERE id ${IN_JSON_LIST}`, [
    JSON.stringify([...savedHoldings.map(({ id }) => id), ...deletedIds]),
  ]);
  await deleteRecords(writer, holdingTable, deletedIds);
  await saveRecords(writer, holdingTable, savedHoldings);
  const accountIds = [...previousHoldings, ...savedHoldings].map(({ accountId }) => accountId);
  await recordEditedSnapshots(writer, new Set(accountIds), today);
}

/** Saves the fields that differ from `initialFields`, and so keeps edits that synced meanwhile. */
export async function saveEditedHolding(
  writer: SqlWriter,
  holding: Holding,
  initialFields: Partial<Holding>,
  today: CalendarDate,
): Promise<void> {
  const storedHolding = (await findRecord(writer, holdingTable, holding.id)) ?? holding;
  const savedHoldings = [{ ...storedHolding, ...pickChangedFields(initialFields, holding) }];
  await editHoldings(writer, { savedHoldings }, today);
}
