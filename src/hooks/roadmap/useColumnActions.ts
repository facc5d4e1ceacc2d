import { saveEditedRecord } from '@/data/records/saveEditedRecord';
import { deleteRecords } from '@/data/records/writeRecords';
import { roadmapColumnTable } from '@/data/roadmap/roadmapColumnTable';
import type { ColumnFormValues, ColumnId, RoadmapColumn } from '@/lib/roadmap/roadmapColumn';

import { useGuardedWrite, type WriteResult } from '../database/useGuardedWrite';

interface ColumnActions {
  saveColumn(values: ColumnFormValues): Promise<WriteResult>;
  deleteColumn(): Promise<WriteResult>;
}

/** @param initialColumn - The stored column that the form opened with, if there was one. */
export function useColumnActions(id: ColumnId, initialColumn?: RoadmapColumn): ColumnActions {
  return {
    saveColumn: useGuardedWrite((writer, values: ColumnFormValues) =>
      saveEditedRecord(writer, roadmapColumnTable, { ...values, id }, initialColumn),
    ),
    deleteColumn: useGuardedWrite((writer) => deleteRecords(writer, roadmapColumnTable, [id])),
  };
}
