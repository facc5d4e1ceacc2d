import type { Database } from '@/data/database/database';
import { holdingTable } from '@/data/holdings/holdingTable';
import {
  recordHoldingSnapshots,
  type SnapshotTrigger,
} from '@/data/net-worth/recordHoldingSnapshots';
import { convertToCalendarDate } from '@/lib/dates/calendarDate';

/**
 * Records holding snapshots now and after each change of holdings or quotes.
 *
 * @returns A function that stops the recorder.
 */
export function startSnapshotRecorder(database: Database): () => void {
  function recordSnapshots(trigger: SnapshotTrigger): void {
    const today = convertToCalendarDate(Date.now());
    database
      .runTransaction((writer) => recordHoldingSnapshots(writer, today, trigger))
      // The next trigger repeats a write that failed, such as on a full disk.
      .catch(() => undefined);
  }

  recordSnapshots('start');
  return database.subscribeToChanges((tableNames) => {
    if (tableNames.includes(holdingTable.name)) recordSnapshots('edit');
    else if (tableNames.includes('quotes')) recordSnapshots('refresh');
  });
}
