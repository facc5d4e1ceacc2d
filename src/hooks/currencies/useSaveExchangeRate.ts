import { exchangeRateTable } from '@/data/currencies/exchangeRateTable';
import { saveRecords } from '@/data/records/writeRecords';
import { buildExchangeRate } from '@/lib/currencies/exchangeRate';

import { useGuardedWrite, type WriteResult } from '../database/useGuardedWrite';
import { useHomeCurrency } from './useHomeCurrency';

/** Returns a function that sets the worth of one unit of `currency` in the home currency. */
export function useSaveExchangeRate(): (currency: string, rate: string) => Promise<WriteResult> {
  const homeCurrency = useHomeCurrency();
  return useGuardedWrite((writer, currency: string, rate: string) =>
    saveRecords(writer, exchangeRateTable, [buildExchangeRate(currency, homeCurrency, rate)]),
  );
}
