import type { Holding } from '@/lib/holdings/holding';
import { getQuoteSymbol, type Quote } from '@/lib/holdings/quote';

import type { SqlReader, SqlWriter } from '../database/database';
import { IN_JSON_LIST } from '../database/jsonList';

/** Lists the distinct symbols that need a quote, in alphabetical order. */
export async function listQuoteSymbols(reader: SqlReader): Promise<string[]> {
  const rows = await reader.queryRows<Pick<Holding, 'kind' | 'symbol'> & { currency: string }>(
    `SELECT kind, symbol, currency FROM holdings
     JOIN accounts ON accounts.id = accountId ORDER BY symbol`,
  );
  return [...new Set(rows.flatMap((row) => getQuoteSymbol(row, row.currency) ?? []))];
}

export function listQuotes(reader: SqlReader): Promise<Quote[]> {
  return reader.queryRows('SELECT symbol, price, asOf FROM quotes');
}

/** Stores each quote unless a newer one is stored, and drops those that no holding uses. */
export async function saveQuotes(writer: SqlWriter, quotes: readonly Quote[]): Promise<void> {
  await writer.executeStatement(
    'quotes',
    `INSERT INTO quotes (symbol, price, asOf)
     SELECT value ->> 'symbol', value ->> 'price', value ->> 'asOf' FROM json_each(?) WHERE true
     ON CONFLICT (symbol) DO UPDATE SET price = excluded.price, asOf = excluded.asOf
     WHERE excluded.asOf >= asOf`,
    [JSON.stringify(quotes)],
  );
  await writer.executeStatement('quotes', `DELETE FROM quotes WHERE symbol NOT ${IN_JSON_LIST}`, [
    JSON.stringify(await listQuoteSymbols(writer)),
  ]);
}
