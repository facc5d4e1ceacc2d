// What an import reads from the ledger.
import { groups } from 'd3-array';

import { addDaysToDate, type CalendarDate } from '@/lib/dates/calendarDate';
import { TRANSFER_WINDOW_DAYS } from '@/lib/import/proposeTransfers';
import { getDateRange } from '@/lib/import/statementCoverage';
import { DUPLICATE_WINDOW_DAYS, listDates } from '@/lib/transactions/duplicates';
import type { Transaction } from '@/lib/transactions/transaction';

import { CHECKPOINTS_SQL, readAccountBalance } from '../accounts/balances';
import type { SqlReader } from '../database/database';
import { listRecords } from '../records/readRecords';
import { transactionTable } from '../transactions/transactionTable';

/** No bank posts a transaction later than this after its date. */
const MAXIMUM_POSTING_DELAY_DAYS = 90;

/** True for a transaction that has no opposite side, or whose opposite side was deleted. */
export const UNPAIRED_SQL = `NOT EXISTS (
  SELECT 1 FROM transactions AS peer WHERE peer.id = transactions.transferPeerId)`;

interface NearbySearch {
  /** SQL in which `?1` is `accountId`. */
  condition: string;
  accountId: string;
  windowDays: number;
  /** -1 finds the opposite amounts. */
  sign: 1 | -1;
}

/** Lists the transactions that have the amount of some of `rows`, and lie near those rows' dates. */
function listNearbyTransactions(
  reader: SqlReader,
  rows: readonly Transaction[],
  { condition, accountId, windowDays, sign }: NearbySearch,
): Promise<Transaction[]> {
  const searches = groups(rows, ({ amountCents }) => amountCents).map(
    ([amountCents, equalRows]) => ({
      amountCents: sign * amountCents,
      ...getDateRange(equalRows.flatMap(listDates)),
    }),
  );
  return listRecords(
    reader,
    transactionTable,
    `WHERE rowid IN (
       SELECT transactions.rowid FROM json_each(?2) AS search
       CROSS JOIN transactions INDEXED BY transactionsByAmount
       WHERE amountCents = search.value ->> 'amountCents'
         AND unixepoch(date) >= unixepoch(search.value ->> 'startDate', ?3)
         AND unixepoch(date) <= unixepoch(search.value ->> 'endDate', ?4)
         AND date(max(date, coalesce(postedDate, date)), ?4) >= search.value ->> 'startDate'
         AND ${condition})`,
    [
      accountId,
      JSON.stringify(searches),
      `-${MAXIMUM_POSTING_DELAY_DAYS} days`,
      `+${windowDays} days`,
    ],
  );
}

export function listDuplicateCandidates(
  reader: SqlReader,
  accountId: string,
  rows: readonly Transaction[],
): Promise<Transaction[]> {
  return listNearbyTransactions(reader, rows, {
    condition: 'accountId = ?1',
    accountId,
    windowDays: DUPLICATE_WINDOW_DAYS,
    sign: 1,
  });
}

export function listTransferCandidates(
  reader: SqlReader,
  accountId: string,
  rows: readonly Transaction[],
): Promise<Transaction[]> {
  return listNearbyTransactions(reader, rows, {
    condition: `accountId <> ?1 AND ${UNPAIRED_SQL}`,
    accountId,
    windowDays: TRANSFER_WINDOW_DAYS,
    sign: -1,
  });
}

export async function countAccountTransactions(
  reader: SqlReader,
  accountId: string,
): Promise<number> {
  const [{ transactionCount }] = await reader.queryRows<{ transactionCount: number }>(
    'SELECT count(*) AS transactionCount FROM transactions WHERE accountId = ?',
    [accountId],
  );
  return transactionCount;
}

/** Returns the date of the account's latest checkpoint, which may be its opening date. */
export async function readLatestCheckpointDate(
  reader: SqlReader,
  accountId: string,
): Promise<CalendarDate | null> {
  const [{ date }] = await reader.queryRows<{ date: CalendarDate | null }>(
    `SELECT max(date) AS date FROM (${CHECKPOINTS_SQL}) WHERE accountId = ?`,
    [accountId],
  );
  return date;
}

/** Totals the transactions that were made by `date` and that the bank posted after it. */
export async function sumUnpostedCents(
  reader: SqlReader,
  accountId: string,
  date: CalendarDate,
): Promise<number> {
  const [{ totalCents }] = await reader.queryRows<{ totalCents: number }>(
    `SELECT coalesce(sum(amountCents), 0) AS totalCents FROM transactions
     WHERE accountId = ?1 AND date BETWEEN ?2 AND ?3 AND postedDate > ?3`,
    [accountId, addDaysToDate(date, -MAXIMUM_POSTING_DELAY_DAYS), date],
  );
  return totalCents;
}

/** Returns the account's balance at the end of `date` as its bank would state it. */
export async function readPostedBalance(
  reader: SqlReader,
  accountId: string,
  date: CalendarDate,
): Promise<number> {
  const balanceCents = await readAccountBalance(reader, accountId, date);
  return balanceCents - (await sumUnpostedCents(reader, accountId, date));
}
