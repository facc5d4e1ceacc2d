import { index } from 'd3-array';

import { convertToHomeCents } from '@/lib/currencies/exchangeRate';
import type { CalendarMonth } from '@/lib/dates/calendarDate';
import { UNCATEGORIZED, type CashFlow, type CashFlowKind } from '@/lib/spending/cashFlow';
import type { MonthRange } from '@/lib/spending/monthRange';
import { buildMonthFilter } from '@/lib/transactions/transactionFilter';

import { listCategories } from '../categories/categoryQueries';
import { readHomeRates } from '../currencies/readHomeRates';
import type { SqlReader } from '../database/database';
import { buildFilterCondition } from '../transactions/filterCondition';
import { TRANSACTION_LINES_SQL } from '../transactions/transactionLines';

interface CashFlowOptions {
  /** Subdivides each total by this column of the transaction lines. */
  detailColumn?: 'payee' | 'tags';
  categoryIds?: string[];
}

interface TotalRow {
  month: CalendarMonth;
  kind: CashFlowKind;
  categoryId: string | null;
  detail: string;
  currency: string;
  /** Inflows less outflows, in `currency`. */
  netCents: number;
}

function queryTotalRows(
  reader: SqlReader,
  { firstMonth, lastMonth }: MonthRange,
  { detailColumn, categoryIds }: CashFlowOptions,
): Promise<TotalRow[]> {
  const { startDate, endDate } = buildMonthFilter(firstMonth, lastMonth);
  const { sql, parameters } = buildFilterCondition({ startDate, endDate, categoryIds });
  return reader.queryRows(
    `SELECT substr(date, 1, 7) AS month, kind, categoryId, currency,
       ${detailColumn ?? "''"} AS detail, total(amountCents) AS netCents
     FROM (${TRANSACTION_LINES_SQL})
     WHERE ${sql} AND NOT isTransfer
     GROUP BY month, categoryId, detail, kind, currency`,
    parameters,
  );
}

/**
 * Reads income and spending in `homeCurrency`. This query defines both for every screen.
 * Each month's category total is converted once, so sums over any range agree to the cent.
 */
export async function readCashFlow(
  reader: SqlReader,
  range: MonthRange,
  homeCurrency: string,
  options: CashFlowOptions = {},
): Promise<CashFlow> {
  const rows = await queryTotalRows(reader, range, options);
  const homeRates = await readHomeRates(reader, homeCurrency);
  const categoriesById = index(await listCategories(reader), ({ id }): string | null => id);

  const cashFlow: CashFlow = { income: [], spending: [], unconvertedCurrencies: [] };
  for (const { month, kind, categoryId, detail, currency, netCents } of rows) {
    const signedCents = kind === 'income' ? netCents : -netCents;
    const amountCents = convertToHomeCents(signedCents, currency, homeRates);
    if (amountCents !== null) {
      const category = categoriesById.get(categoryId) ?? UNCATEGORIZED;
      cashFlow[kind].push({ month, category, detail, amountCents });
    } else if (!cashFlow.unconvertedCurrencies.includes(currency)) {
      cashFlow.unconvertedCurrencies.push(currency);
    }
  }
  return cashFlow;
}
