import { getMonthOfDate, type CalendarDate, type CalendarMonth } from '@/lib/dates/calendarDate';
import { isCashFlowEmpty } from '@/lib/spending/cashFlow';
import {
  calculateMonthlyAverages,
  type CashFlowHistory,
  type MonthlyAverages,
} from '@/lib/spending/monthlyAverages';
import { getRecentFullMonths, type MonthRange } from '@/lib/spending/monthRange';

import type { SqlReader } from '../database/database';
import { TRANSACTION_LINES_SQL } from '../transactions/transactionLines';
import { readCashFlow } from './readCashFlow';

const HISTORY_MONTH_COUNT = 12;

// Within one account the index is in date order, so each subquery stops at its first row.
const FIRST_DATE_SQL = `
  SELECT min((
    SELECT date FROM (${TRANSACTION_LINES_SQL})
    WHERE accountId = ledgerAccount.id AND NOT isTransfer ORDER BY date LIMIT 1
  )) AS date
  FROM accounts AS ledgerAccount`;

/** Reads the month of the earliest income or spending, or `null` when there is none. */
export async function readFirstLedgerMonth(reader: SqlReader): Promise<CalendarMonth | null> {
  const [{ date }] = await reader.queryRows<{ date: CalendarDate | null }>(FIRST_DATE_SQL);
  return date === null ? null : getMonthOfDate(date);
}

/** Returns the last 12 full months, less those before the ledger's first month. */
export async function readHistoryRange(
  reader: SqlReader,
  today: CalendarDate,
): Promise<MonthRange | null> {
  const firstLedgerMonth = await readFirstLedgerMonth(reader);
  if (firstLedgerMonth === null) return null;
  return getRecentFullMonths(today, firstLedgerMonth, HISTORY_MONTH_COUNT);
}

/** Reads the last 12 full months, or `null` when the ledger has no full month. */
export async function readCashFlowHistory(
  reader: SqlReader,
  today: CalendarDate,
  homeCurrency: string,
): Promise<CashFlowHistory | null> {
  const range = await readHistoryRange(reader, today);
  if (range === null) return null;
  return { ...(await readCashFlow(reader, range, homeCurrency)), range };
}

/** Reads the average month of `readCashFlowHistory`, or `null` without a full month of data. */
export async function readMonthlyAverages(
  reader: SqlReader,
  today: CalendarDate,
  homeCurrency: string,
): Promise<MonthlyAverages | null> {
  const history = await readCashFlowHistory(reader, today, homeCurrency);
  return history === null || isCashFlowEmpty(history) ? null : calculateMonthlyAverages(history);
}
