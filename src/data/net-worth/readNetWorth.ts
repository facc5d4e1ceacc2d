import { getMonthOfDate, type CalendarDate } from '@/lib/dates/calendarDate';
import {
  buildAccountHistories,
  type MonthEndCheckpoint,
  type RunningTotal,
} from '@/lib/net-worth/accountHistory';
import { calculateNetWorth, type NetWorth } from '@/lib/net-worth/netWorth';

import { CHECKPOINTS_SQL, formatTransactionSum } from '../accounts/balances';
import { listAccountValues } from '../accounts/listAccountValues';
import { readHomeRates } from '../currencies/readHomeRates';
import type { SqlReader } from '../database/database';
import { listRecords } from '../records/readRecords';
import { holdingSnapshotTable } from './holdingSnapshotTable';

// Grouping by day first follows the order of the index, so only the daily totals are sorted.
const RUNNING_TOTALS_SQL = `
  SELECT accountId, month,
    sum(sum(dayTotalCents)) OVER (PARTITION BY accountId ORDER BY month) AS totalCents
  FROM (
    SELECT accountId, substr(date, 1, 7) AS month, sum(amountCents) AS dayTotalCents
    FROM transactions GROUP BY accountId, date
  )
  GROUP BY accountId, month
  ORDER BY month`;

const MONTH_END_CHECKPOINTS_SQL = `
  SELECT accountId, month,
    balanceCents + ${formatTransactionSum("date BETWEEN checkpoint.date AND month || '-31'")}
      AS balanceCents
  FROM (SELECT *, substr(date, 1, 7) AS month FROM (${CHECKPOINTS_SQL})) AS checkpoint
  ORDER BY date`;

/** Reads today's net worth and rebuilds its monthly snapshots, which therefore are never stale. */
export async function readNetWorth(
  reader: SqlReader,
  today: CalendarDate,
  homeCurrency: string,
): Promise<NetWorth> {
  const currentMonth = getMonthOfDate(today);
  const accountValues = await listAccountValues(reader, today, homeCurrency);
  const sources = {
    runningTotals: await reader.queryRows<RunningTotal>(RUNNING_TOTALS_SQL),
    checkpoints: await reader.queryRows<MonthEndCheckpoint>(MONTH_END_CHECKPOINTS_SQL),
    holdingSnapshots: await listRecords(reader, holdingSnapshotTable, 'ORDER BY month'),
  };
  const histories = buildAccountHistories(accountValues, sources, currentMonth);
  return calculateNetWorth(histories, await readHomeRates(reader, homeCurrency), currentMonth);
}
