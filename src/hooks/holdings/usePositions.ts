import { readHomeRates } from '@/data/currencies/readHomeRates';
import { listHoldingValues } from '@/data/holdings/listHoldingValues';
import { convertToPosition, type Position } from '@/lib/holdings/portfolio';

import { useToday } from '../app/useToday';
import { useHomeCurrency } from '../currencies/useHomeCurrency';
import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';

/** Every holding with its value in its own and the home currency, in symbol order. */
export function usePositions(): QueryResult<Position[]> {
  const today = useToday();
  const homeCurrency = useHomeCurrency();
  return useDatabaseQuery(['positions', today, homeCurrency], async (reader) => {
    const homeRates = await readHomeRates(reader, homeCurrency);
    const holdingValues = await listHoldingValues(reader, today);
    return holdingValues.map((value) => convertToPosition(value, homeRates));
  });
}
