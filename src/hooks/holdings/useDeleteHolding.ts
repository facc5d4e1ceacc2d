import { editHoldings } from '@/data/holdings/editHoldings';

import { getToday } from '../app/useToday';
import { useGuardedWrite, type WriteResult } from '../database/useGuardedWrite';

export function useDeleteHolding(): (holdingId: string) => Promise<WriteResult> {
  return useGuardedWrite((writer, holdingId: string) =>
    editHoldings(writer, { deletedIds: [holdingId] }, getToday()),
  );
}
