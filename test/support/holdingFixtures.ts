import type { Holding } from '@/lib/holdings/holding';

export function buildHolding(overrides: Partial<Holding> = {}): Holding {
  return {
    id: 'holding-1',
    accountId: 'account-1',
    kind: 'etf',
    symbol: 'VTI',
    quantity: '10',
    costBasisCents: null,
    ratePercent: null,
    accrualStartDate: null,
    maturityDate: null,
    typedPrice: null,
    typedPriceAt: null,
    ...overrides,
  };
}
