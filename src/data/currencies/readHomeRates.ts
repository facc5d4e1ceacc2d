import { resolveHomeRates, type HomeRates } from '@/lib/currencies/exchangeRate';

import type { SqlReader } from '../database/database';
import { listRecords } from '../records/readRecords';
import { exchangeRateTable } from './exchangeRateTable';

/** Reads the rates that `convertToHomeCents` takes. */
export async function readHomeRates(reader: SqlReader, homeCurrency: string): Promise<HomeRates> {
  const exchangeRates = await listRecords(reader, exchangeRateTable, 'ORDER BY updatedAt DESC');
  return resolveHomeRates(exchangeRates, homeCurrency);
}
