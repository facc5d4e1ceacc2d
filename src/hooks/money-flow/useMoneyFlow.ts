import { readMoneyFlow } from '@/data/money-flow/readMoneyFlow';
import type { CalendarMonth } from '@/lib/dates/calendarDate';
import type { MoneyFlow } from '@/lib/money-flow/moneyFlow';

import { useHomeCurrency } from '../currencies/useHomeCurrency';
import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';

export function useMoneyFlow(month: CalendarMonth): QueryResult<MoneyFlow> {
  const homeCurrency = useHomeCurrency();
  return useDatabaseQuery(
    ['moneyFlow', month, homeCurrency],
    (reader) => readMoneyFlow(reader, month, homeCurrency),
    { keepsPreviousData: true },
  );
}
