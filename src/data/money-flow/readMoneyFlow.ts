import type { CalendarMonth } from '@/lib/dates/calendarDate';
import { buildMoneyFlow, type MoneyFlow } from '@/lib/money-flow/moneyFlow';
import { buildSingleMonthRange } from '@/lib/spending/monthRange';

import type { SqlReader } from '../database/database';
import { readCashFlow } from '../spending/readCashFlow';

export async function readMoneyFlow(
  reader: SqlReader,
  month: CalendarMonth,
  homeCurrency: string,
): Promise<MoneyFlow> {
  const range = buildSingleMonthRange(month);
  const cashFlow = await readCashFlow(reader, range, homeCurrency);
  // Subdivided totals are converted separately, so their sum can differ from `cashFlow` by rounding.
  const { spending } = await readCashFlow(reader, range, homeCurrency, { detailColumn: 'tags' });
  const taggedSpending = spending.map((total) => ({
    ...total,
    tags: JSON.parse(total.detail) as string[],
  }));
  return buildMoneyFlow(month, cashFlow, taggedSpending);
}
