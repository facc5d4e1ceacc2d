import { cross } from 'd3-array';

import {
  arePossibleDuplicates,
  DUPLICATE_WINDOW_DAYS,
  type DuplicateCandidate,
} from '@/lib/transactions/duplicates';
import type { TransactionFilter } from '@/lib/transactions/transactionFilter';

import type { SqlReader } from '../database/database';
import type { ResolvedFilter } from './filterCondition';

const DAY_SECONDS = 86_400;
const WINDOW_SECONDS = DUPLICATE_WINDOW_DAYS * DAY_SECONDS;
/** Bounds the index search. A posting date seldom trails its transaction date by more. */
const POSTING_DELAY_SECONDS = 7 * DAY_SECONDS;

function formatCandidateObject(alias: string): string {
  const fieldNames = ['id', 'payee', 'rawPayee', 'fitId'];
  return `json_object(${fieldNames.map((name) => `'${name}', ${alias}.${name}`).join(', ')})`;
}

const CLOSE_DATES_SQL = cross(
  ['earlier.date', 'earlier.postedDate'],
  ['later.date', 'later.postedDate'],
  (first, second) => `abs(unixepoch(${first}) - unixepoch(${second})) <= ${WINDOW_SECONDS}`,
).join(' OR ');

// Equal rows of one statement are separate purchases, so a pair needs two sources.
const CANDIDATE_PAIRS_SQL = `
  SELECT json_array(${formatCandidateObject('earlier')}, ${formatCandidateObject('later')}) AS pair
  FROM transactions AS earlier INDEXED BY transactionsByAmount
  CROSS JOIN transactions AS later INDEXED BY transactionsByAmount
  WHERE later.amountCents = earlier.amountCents
    AND unixepoch(later.date) >= unixepoch(earlier.date)
    AND unixepoch(later.date) <= unixepoch(earlier.date) + ${WINDOW_SECONDS + POSTING_DELAY_SECONDS}
    AND later.rowid <> earlier.rowid
    AND later.accountId = earlier.accountId
    AND (later.importBatchId = earlier.importBatchId) IS NOT TRUE
    AND NOT (later.isDuplicateDismissed AND earlier.isDuplicateDismissed)
    AND (${CLOSE_DATES_SQL})`;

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
