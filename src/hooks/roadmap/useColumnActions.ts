import { deleteRecords, saveRecords } from '@/data/records/writeRecords';
import { roadmapColumnTable } from '@/data/roadmap/roadmapColumnTable';
import type { ColumnFormValues, ColumnId } from '@/lib/roadmap/roadmapColumn';

import { useGuardedWrite, type WriteResult } from '../database/useGuardedWrite';

interface ColumnActions {
  saveColumn(values: ColumnFormValues): Promise<WriteResult>;
  deleteColumn(): Promise<WriteResult>;
}

export function useColumnActions(id: ColumnId): ColumnActions {
  return {
    saveColumn: useGuardedWrite((writer, values: ColumnFormValues) =>
      saveRecords(writer, roadmapColumnTable, [{ ...values, id }]),
    ),
    deleteColumn: useGuardedWrite((writer) => deleteRecords(writer, roadmapColumnTable, [id])),
  };
}
