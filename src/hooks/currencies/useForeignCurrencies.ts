import { listUsedCurrencies } from '@/data/currencies/listUsedCurrencies';
import { readHomeRates } from '@/data/currencies/readHomeRates';
import { listForeignCurrencies, type ForeignCurrency } from '@/lib/currencies/exchangeRate';

import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';
import { useHomeCurrency } from './useHomeCurrency';

/** The currencies in use other than the home currency, with their rates. */
export function useForeignCurrencies(): QueryResult<ForeignCurrency[]> {
  const homeCurrency = useHomeCurrency();
  return useDatabaseQuery(['foreignCurrencies', homeCurrency], async (reader) => {
    const currencies = await listUsedCurrencies(reader);
    return listForeignCurrencies(
      currencies,
      homeCurrency,
      await readHomeRates(reader, homeCurrency),
    );
  });
}
