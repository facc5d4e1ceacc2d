import { holdingTable } from '@/data/holdings/holdingTable';
import { deleteRecords } from '@/data/records/writeRecords';

import { useGuardedWrite, type WriteResult } from '../database/useGuardedWrite';

export function useDeleteHolding(): (holdingId: string) => Promise<WriteResult> {
  return useGuardedWrite((writer, holdingId: string) =>
    deleteRecords(writer, holdingTable, [holdingId]),
  );
}
