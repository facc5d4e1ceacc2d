import { arePossibleDuplicates, type DuplicateCandidate } from '@/lib/transactions/duplicates';
import type { TransactionFilter } from '@/lib/transactions/transactionFilter';

import type { SqlReader } from '../database/database';
import type { ResolvedFilter } from './filterCondition';

/** The duplicate window of 2 days, plus a week by which a posting date can trail. */
const CANDIDATE_WINDOW_SECONDS = 9 * 86_400;

function formatCandidateObject(alias: string): string {
  const fieldNames = ['id', 'date', 'postedDate', 'payee', 'rawPayee', 'fitId'];
  return `json_object(${fieldNames.map((name) => `'${name}', ${alias}.${name}`).join(', ')})`;
}

// Equal rows of one statement are separate purchases, so a pair needs two sources.
const CANDIDATE_PAIRS_SQL = `
  SELECT json_array(${formatCandidateObject('earlier')}, ${formatCandidateObject('later')}) AS pair
  FROM transactions AS earlier INDEXED BY transactionsByAmount
  CROSS JOIN transactions AS later INDEXED BY transactionsByAmount
  WHERE later.amountCents = earlier.amountCents
    AND unixepoch(later.date) >= unixepoch(earlier.date)
    AND unixepoch(later.date) <= unixepoch(earlier.date) + ${CANDIDATE_WINDOW_SECONDS}
    AND later.rowid <> earlier.rowid
    AND later.accountId = earlier.accountId
    AND (later.importBatchId = earlier.importBatchId) IS NOT TRUE
    AND NOT (later.isDuplicateDismissed AND earlier.isDuplicateDismissed)`;

/** Lists both transactions of each pair of possible duplicates. */
async function listPossibleDuplicateIds(reader: SqlReader): Promise<string[]> {
  const rows = await reader.queryRows<{ pair: string }>(CANDIDATE_PAIRS_SQL);
  const ids = rows
    .map(({ pair }): DuplicateCandidate[] => JSON.parse(pair))
    .filter(([earlier, later]) => arePossibleDuplicates(earlier, later))
    .flatMap((pair) => pair.map(({ id }) => id));
  return [...new Set(ids)];
}

export async function resolveFilter(
  reader: SqlReader,
  { isPossibleDuplicate, ...filter }: TransactionFilter,
): Promise<ResolvedFilter> {
  if (!isPossibleDuplicate) return filter;
  return { ...filter, transactionIds: await listPossibleDuplicateIds(reader) };
}
