import { groups } from 'd3-array';

import {
  buildStarterBudget,
  type HistoryGap,
  type StarterBudget,
} from '@/lib/budgets/starterBudget';
import { listMonths, type CalendarDate, type CalendarMonth } from '@/lib/dates/calendarDate';
import { mergeConsecutiveMonths, type MonthRange } from '@/lib/spending/monthRange';

import type { SqlReader } from '../database/database';
import { readCashFlowHistory } from '../spending/readCashFlowHistory';

// Other account types often have a month without activity. So can an imported statement.
const MISSING_MONTHS_SQL = `
  SELECT accounts.id, accounts.name, months.value AS month
  FROM accounts, json_each(?) AS months
  WHERE accounts.type IN ('checking', 'creditCard') AND NOT accounts.isArchived
    AND NOT EXISTS (
      SELECT 1 FROM transactions
      WHERE accountId = accounts.id AND date BETWEEN months.value || '-01' AND months.value || '-31'
    )
    AND NOT EXISTS (
      SELECT 1 FROM importBatches
      WHERE accountId = accounts.id
        AND months.value || '-15' BETWEEN period ->> 'startDate' AND period ->> 'endDate'
    )
  ORDER BY accounts.name, month`;

async function listHistoryGaps(reader: SqlReader, range: MonthRange): Promise<HistoryGap[]> {
  const rows = await reader.queryRows<{ id: string; name: string; month: CalendarMonth }>(
    MISSING_MONTHS_SQL,
    [JSON.stringify(listMonths(range.firstMonth, range.lastMonth))],
  );
  return groups(rows, ({ id }) => id).map(([, accountRows]) => ({
    accountName: accountRows[0].name,
    missingRanges: mergeConsecutiveMonths(accountRows.map(({ month }) => month)),
  }));
}

/** Returns `null` without a full month of spending. */
export async function readStarterBudget(
  reader: SqlReader,
  today: CalendarDate,
  homeCurrency: string,
): Promise<StarterBudget | null> {
  const history = await readCashFlowHistory(reader, today, homeCurrency);
  if (history === null) return null;
  if (history.spending.length === 0 && history.unconvertedCurrencies.length === 0) return null;
  return buildStarterBudget(history, await listHistoryGaps(reader, history.range));
}
