import { getMonthOfDate, type CalendarDate } from '@/lib/dates/calendarDate';
import { buildAccountHistories, type RunningTotal } from '@/lib/net-worth/accountHistory';
import {
  calculateCurrentBalances,
  type DatedCheckpoint,
  type UpcomingTotal,
} from '@/lib/net-worth/currentBalances';
import { calculateNetWorth, type NetWorth } from '@/lib/net-worth/netWorth';

import { CHECKPOINTS_SQL, formatTransactionSum } from '../accounts/balances';
import { listAccountValues } from '../accounts/listAccountValues';
import { readHomeRates } from '../currencies/readHomeRates';
import type { SqlReader } from '../database/database';
import { listRecords } from '../records/readRecords';
import { holdingSnapshotTable } from './holdingSnapshotTable';

// Seeking to each month with transactions and summing its index range is about twice as fast
// as GROUP BY, which compares the key of every row.
const RUNNING_TOTALS_SQL = `
  WITH RECURSIVE ledgerMonth (accountId, month) AS (
    SELECT id, (SELECT substr(min(date), 1, 7) FROM transactions WHERE accountId = accounts.id)
    FROM accounts
    UNION ALL
    SELECT accountId, (
      SELECT substr(min(date), 1, 7) FROM transactions
      WHERE accountId = ledgerMonth.accountId AND date > month || '-31'
    )
    FROM ledgerMonth WHERE month IS NOT NULL
  )
  SELECT accountId, month,
    sum((
      SELECT sum(amountCents) FROM transactions
      WHERE accountId = ledgerMonth.accountId AND date BETWEEN month || '-01' AND month || '-31'
    )) OVER (PARTITION BY accountId ORDER BY month) AS totalCents
  FROM ledgerMonth WHERE month IS NOT NULL
  ORDER BY month`;

const MONTH_END_CHECKPOINTS_SQL = `
  SELECT accountId, date, month,
    balanceCents + ${formatTransactionSum("date BETWEEN checkpoint.date AND month || '-31'")}
      AS balanceCents
  FROM (SELECT *, substr(date, 1, 7) AS month FROM (${CHECKPOINTS_SQL})) AS checkpoint
  ORDER BY date`;

const UPCOMING_TOTALS_SQL = `
  SELECT id AS accountId, (
    SELECT coalesce(sum(amountCents), 0) FROM transactions
    WHERE accountId = accounts.id AND date > ?1 AND date <= substr(?1, 1, 7) || '-31'
  ) AS totalCents
  FROM accounts`;

/** Reads today's net worth and rebuilds its monthly snapshots, which therefore are never stale. */
export async function readNetWorth(
  reader: SqlReader,
  today: CalendarDate,
  homeCurrency: string,
): Promise<NetWorth> {
  const currentMonth = getMonthOfDate(today);
  const sources = {
    runningTotals: await reader.queryRows<RunningTotal>(RUNNING_TOTALS_SQL),
    checkpoints: await reader.queryRows<DatedCheckpoint>(MONTH_END_CHECKPOINTS_SQL),
    upcomingTotals: await reader.queryRows<UpcomingTotal>(UPCOMING_TOTALS_SQL, [today]),
    holdingSnapshots: await listRecords(reader, holdingSnapshotTable, 'ORDER BY month'),
  };
  const balances = calculateCurrentBalances(sources, today);
  const accountValues = await listAccountValues(reader, today, homeCurrency, balances);
  const histories = buildAccountHistories(accountValues, sources, currentMonth);
  return calculateNetWorth(histories, await readHomeRates(reader, homeCurrency), currentMonth);
}
