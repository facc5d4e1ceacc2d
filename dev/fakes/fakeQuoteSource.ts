import type { QuoteSource } from '@/services/quotes/quoteSource';

const QUOTE_DELAY_MS = 15 * 60_000;

/** Fixed, invented prices. Any other symbol gets no quote. */
const FAKE_PRICES = {
  AAPL: '241.18',
  BND: '73.42',
  'BRK.B': '492.6',
  'BTC-USD': '94250',
  'ETH-USD': '3310.5',
  MSFT: '468.35',
  NVDA: '172.4',
  QQQ: '548.9',
  SCHD: '27.85',
  SPY: '612.75',
  VOO: '563.2',
  VTI: '301.46',
  VTSAX: '146.32',
  VXUS: '68.91',
};

interface FakeQuoteSource extends QuoteSource {
  state: 'available' | 'refusing' | 'unresponsive';
  priceBySymbol: Record<string, string>;
  /** The age of each quote when it is returned. */
  quoteAgeMs: number;
}

export function createFakeQuoteSource(): FakeQuoteSource {
  return {
    state: 'available',
    priceBySymbol: { ...FAKE_PRICES },
    quoteAgeMs: QUOTE_DELAY_MS,

    async getQuotes(symbols) {
      if (this.state === 'refusing') throw new Error('quote request failed with status 429');
      if (this.state === 'unresponsive') return new Promise(() => undefined);
      const asOf = Date.now() - this.quoteAgeMs;
      return symbols
        .filter((symbol) => symbol in this.priceBySymbol)
        .map((symbol) => ({ symbol, price: this.priceBySymbol[symbol], asOf }));
    },
  };
}
