import { randomUUID } from 'expo-crypto';

import {
  acceptStatementOffer,
  readStatementOffer,
  type StatementOffer,
} from '@/data/import/statementOffers';
import type { StatementPreview } from '@/lib/import/statementPreview';

import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';
import { useGuardedWrite, type WriteResult } from '../database/useGuardedWrite';

export function useStatementOffer({
  batchId,
  source,
}: StatementPreview): QueryResult<StatementOffer | null> {
  return useDatabaseQuery(['statementOffer', batchId], (reader) =>
    readStatementOffer(reader, source, randomUUID),
  );
}

export function useAcceptOffer(): (
  accountId: string,
  offer: StatementOffer,
) => Promise<WriteResult> {
  return useGuardedWrite(acceptStatementOffer);
}
