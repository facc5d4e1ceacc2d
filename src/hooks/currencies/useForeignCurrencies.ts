import { listAccounts } from '@/data/accounts/listAccounts';
import { readHomeRates } from '@/data/currencies/readHomeRates';
import { listForeignCurrencies, type ForeignCurrency } from '@/lib/currencies/exchangeRate';

import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';
import { useHomeCurrency } from './useHomeCurrency';

/** The accounts' currencies other than the home currency, with their rates. */
export function useForeignCurrencies(): QueryResult<ForeignCurrency[]> {
  const homeCurrency = useHomeCurrency();
  return useDatabaseQuery(['foreignCurrencies', homeCurrency], async (reader) => {
    const currencies = (await listAccounts(reader)).map(({ currency }) => currency);
    return listForeignCurrencies(
      currencies,
      homeCurrency,
      await readHomeRates(reader, homeCurrency),
    );
  });
}
