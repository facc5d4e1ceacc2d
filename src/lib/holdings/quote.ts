import { isPricedKind, priceSchema, type Holding } from './holding';

/** The currency of every fetched price. */
const QUOTE_CURRENCY = 'USD';

/** Distinguishes a coin from a fund with the same ticker. */
export const CRYPTO_SYMBOL_SUFFIX = `-${QUOTE_CURRENCY}`;

const TICKER_PATTERN = /^[A-Z0-9][A-Z0-9.-]{0,20}$/;

export interface DatedPrice {
  /** A positive decimal string, per share or coin. */
  price: string;
  /** Epoch milliseconds. */
  asOf: number;
}

export interface Quote extends DatedPrice {
  symbol: string;
}

/**
 * Returns the symbol to request for `holding`, or `null` when no fetched price applies to it.
 * A descriptive name is not a ticker, so it never leaves the device.
 */
export function getQuoteSymbol(
  { kind, symbol }: Pick<Holding, 'kind' | 'symbol'>,
  accountCurrency: string,
): string | null {
  if (!isPricedKind(kind) || accountCurrency !== QUOTE_CURRENCY) return null;
  if (!TICKER_PATTERN.test(symbol)) return null;
  return kind === 'crypto' ? symbol + CRYPTO_SYMBOL_SUFFIX : symbol;
}

/**
 * Drops quotes without a positive price and a time. A time after `now` becomes `now`, because it
 * would outrank every later price.
 */
export function selectUsableQuotes(quotes: readonly Quote[], now: number): Quote[] {
  return quotes
    .filter(({ price, asOf }) => priceSchema.safeParse(price).success && asOf > 0)
    .map((quote) => ({ ...quote, asOf: Math.min(quote.asOf, now) }));
}
