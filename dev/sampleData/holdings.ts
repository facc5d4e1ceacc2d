import type { SqlWriter } from '@/data/database/database';
import { holdingTable } from '@/data/holdings/holdingTable';
import { listQuoteSymbols, saveQuotes } from '@/data/holdings/quotes';
import { saveRecords } from '@/data/records/writeRecords';
import { addDaysToDate, type CalendarDate } from '@/lib/dates/calendarDate';
import { UNSET_HOLDING_FIELDS, type Holding } from '@/lib/holdings/holding';

import { createFakeQuoteSource } from '../fakes/fakeQuoteSource';
import { SAMPLE_ACCOUNTS } from './accounts';

type SampleHolding = Pick<Holding, 'kind' | 'symbol' | 'quantity'> & Partial<Holding>;

function buildHoldings(accountId: string, holdings: SampleHolding[]): Holding[] {
  return holdings.map((fields, index) => ({
    ...UNSET_HOLDING_FIELDS,
    id: `${accountId}-holding-${index}`,
    accountId,
    ...fields,
  }));
}

export async function saveSampleHoldings(writer: SqlWriter, today: CalendarDate): Promise<void> {
  await saveRecords(writer, holdingTable, [
    ...buildHoldings(SAMPLE_ACCOUNTS.brokerage.id, [
      { kind: 'etf', symbol: 'VTI', quantity: '285', costBasisCents: 6_954_000 },
      { kind: 'etf', symbol: 'BND', quantity: '240', costBasisCents: 1_804_800 },
      { kind: 'stock', symbol: 'MSFT', quantity: '38', costBasisCents: 1_341_400 },
      { kind: 'stock', symbol: 'AAPL', quantity: '55', costBasisCents: 1_003_200 },
      { kind: 'crypto', symbol: 'BTC', quantity: '0.065', costBasisCents: 450_000 },
      { kind: 'cash', symbol: 'Cash', quantity: '4186.2' },
      {
        kind: 'cd',
        symbol: '12-month CD',
        quantity: '10000',
        costBasisCents: 1_000_000,
        ratePercent: '4.15',
        accrualStartDate: addDaysToDate(today, -200),
        maturityDate: addDaysToDate(today, 165),
      },
    ]),
    ...buildHoldings(SAMPLE_ACCOUNTS.rothIra.id, [
      { kind: 'etf', symbol: 'VTI', quantity: '96.5', costBasisCents: 2_180_000 },
      { kind: 'etf', symbol: 'VXUS', quantity: '205', costBasisCents: 1_170_000 },
    ]),
  ]);
  await saveQuotes(writer, await createFakeQuoteSource().getQuotes(await listQuoteSymbols(writer)));
}
