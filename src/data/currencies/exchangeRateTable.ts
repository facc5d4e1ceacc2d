import { exchangeRateSchema, type ExchangeRate } from '@/lib/currencies/exchangeRate';

import type { RecordTable } from '../records/recordTable';

export const exchangeRateTable: RecordTable<ExchangeRate> = {
  name: 'exchangeRates',
  schema: exchangeRateSchema,
};
