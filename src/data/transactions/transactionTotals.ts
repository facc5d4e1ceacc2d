import { sum } from 'd3-array';

import type { SqlReader } from '../database/database';
import { buildFilterCondition, type ResolvedFilter } from './filterCondition';
import { TRANSACTION_LINES_SQL } from './transactionLines';

export interface CurrencyTotal {
  currency: string;
  transactionCount: number;
  inflowCents: number;
  /** Zero or positive. */
  outflowCents: number;
}

/** Totals the lines that `filter` selects, for each currency that has any. */
export async function listCurrencyTotals(
  reader: SqlReader,
  filter: ResolvedFilter,
): Promise<CurrencyTotal[]> {
  const { sql, parameters } = buildFilterCondition(filter);
  const currencies = await reader.queryRows<{ currency: string }>(
    'SELECT currency FROM accounts GROUP BY currency ORDER BY count(*) DESC',
  );
  const totals: CurrencyTotal[] = [];
  // One query per currency avoids GROUP BY, which would sort every line. LIMIT keeps the
  // condition in the subquery; without it, SQLite tests each matching line twice.
  for (const { currency } of currencies) {
    const [total] = await reader.queryRows<Omit<CurrencyTotal, 'currency'>>(
      `SELECT
         count(*) FILTER (WHERE splitTransactionId IS NULL)
           + count(DISTINCT splitTransactionId) FILTER (WHERE splitTransactionId IS NOT NULL)
           AS transactionCount,
         total(amountCents) FILTER (WHERE amountCents > 0) AS inflowCents,
         total(-amountCents) FILTER (WHERE amountCents < 0) AS outflowCents
       FROM (
         SELECT amountCents, splitTransactionId FROM (${TRANSACTION_LINES_SQL})
         WHERE currency = ? AND ${sql} LIMIT -1
       )`,
      [currency, ...parameters],
    );
    if (total.transactionCount > 0) totals.push({ currency, ...total });
  }
  return totals;
}

export async function countTransactions(
  reader: SqlReader,
  filter: ResolvedFilter,
): Promise<number> {
  return sum(await listCurrencyTotals(reader, filter), (total) => total.transactionCount);
}
