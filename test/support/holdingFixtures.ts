import { UNSET_HOLDING_FIELDS, type Holding } from '@/lib/holdings/holding';

export function buildHolding(overrides: Partial<Holding> = {}): Holding {
  return {
    id: 'holding-1',
    accountId: 'account-1',
    kind: 'etf',
    symbol: 'VTI',
    quantity: '10',
    ...UNSET_HOLDING_FIELDS,
    ...overrides,
  };
}
