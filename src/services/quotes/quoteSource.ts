import type { Quote } from '@/lib/holdings/quote';

/** A refresh fails when `getQuotes` takes longer than this. */
export const QUOTE_TIMEOUT_MS = 10_000;

export interface QuoteSource {
  /**
   * Resolves with the quotes that are available, and rejects when the source is not.
   *
   * @param symbols - Tickers (`BRK.B`), options in OCC form, and coins (`BTC-USD`).
   */
  getQuotes(symbols: string[]): Promise<Quote[]>;
}
