import { index } from 'd3-array';

import type { CalendarDate } from '@/lib/dates/calendarDate';
import { valueHolding, type HoldingValue } from '@/lib/holdings/valueHolding';

import { listAccounts } from '../accounts/listAccounts';
import type { SqlReader } from '../database/database';
import { listRecords } from '../records/readRecords';
import { holdingTable } from './holdingTable';
import { listQuotes } from './quotes';

/** Values every holding whose account exists, in symbol order. */
export async function listHoldingValues(
  reader: SqlReader,
  today: CalendarDate,
): Promise<HoldingValue[]> {
  const holdings = await listRecords(reader, holdingTable, 'ORDER BY symbol, id');
  const accountById = index(await listAccounts(reader), ({ id }) => id);
  const quotes = await listQuotes(reader);
  const quoteBySymbol = index(quotes, ({ symbol }) => symbol);

  return holdings.flatMap((holding) => {
    const account = accountById.get(holding.accountId);
    return account ? [valueHolding(holding, account, quoteBySymbol, today)] : [];
  });
}
