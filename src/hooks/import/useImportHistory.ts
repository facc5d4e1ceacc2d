import { readImportHistory, type ImportHistory } from '@/data/import/importHistory';
import { undoImport } from '@/data/import/undoImport';
import { readLastImportTimes } from '@/data/import/importReminders';
import { convertToCalendarDate, type CalendarDate } from '@/lib/dates/calendarDate';

import { useToday } from '../app/useToday';
import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';
import { useGuardedWrite, type WriteResult } from '../database/useGuardedWrite';

export function useImportHistory(accountId: string): QueryResult<ImportHistory> {
  const today = useToday();
  return useDatabaseQuery(['importHistory', accountId, today], (reader) =>
    readImportHistory(reader, accountId, today),
  );
}

/** Returns `null` while loading, and for an account that was never imported. */
export function useLastImportDate(accountId: string): CalendarDate | null {
  const time = useDatabaseQuery(['lastImportTimes'], readLastImportTimes).data?.get(accountId);
  return time === undefined ? null : convertToCalendarDate(time);
}

export function useUndoImport(): (batchId: string) => Promise<WriteResult> {
  return useGuardedWrite(undoImport);
}
