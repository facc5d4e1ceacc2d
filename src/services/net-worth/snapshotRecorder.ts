import type { Database } from '@/data/database/database';
import { recordRevaluedSnapshots } from '@/data/net-worth/recordHoldingSnapshots';
import { convertToCalendarDate } from '@/lib/dates/calendarDate';

/**
 * Revalues the holding snapshots now and after each change of quotes. An edit of a holding
 * records its own snapshot, and a pull or a restore brings its snapshots along.
 *
 * @returns A function that stops the recorder.
 */
export function startSnapshotRecorder(database: Database): () => void {
  function recordSnapshots(): void {
    const today = convertToCalendarDate(Date.now());
    database
      .runTransaction((writer) => recordRevaluedSnapshots(writer, today))
      // The next refresh repeats a write that failed, such as on a full disk.
      .catch(() => undefined);
  }

  recordSnapshots();
  return database.subscribeToChanges((tableNames) => {
    if (tableNames.includes('quotes')) recordSnapshots();
  });
}
