import { groups, range } from 'd3-array';

import { parseOptionSymbol } from '@/lib/holdings/optionSymbol';
import { CRYPTO_SYMBOL_SUFFIX, type Quote } from '@/lib/holdings/quote';

import { parseQuoteResponse } from './parseQuoteResponse';
import type { QuoteEndpoint } from './quoteEndpoint';
import { QUOTE_TIMEOUT_MS, type QuoteSource } from './quoteSource';

/** Ends before the caller's timeout, so that one slow batch does not discard the others. */
const REQUEST_TIMEOUT_MS = QUOTE_TIMEOUT_MS - 250;

interface QuoteBatch {
  endpoint: QuoteEndpoint;
  symbols: string[];
}

function isSymbolServed({ holdingKinds }: QuoteEndpoint, symbol: string): boolean {
  if (symbol.endsWith(CRYPTO_SYMBOL_SUFFIX)) return holdingKinds.includes('crypto');
  if (parseOptionSymbol(symbol)) return holdingKinds.includes('option');
  // A ticker does not tell a stock from a fund.
  return holdingKinds.includes('stock') || holdingKinds.includes('etf');
}

function listBatches(endpoints: QuoteEndpoint[], symbols: string[]): QuoteBatch[] {
  const symbolsByEndpoint = groups(symbols, (symbol) =>
    endpoints.find((endpoint) => isSymbolServed(endpoint, symbol)),
  );
  return symbolsByEndpoint.flatMap(([endpoint, servedSymbols]) => {
    if (!endpoint) return [];
    return range(0, servedSymbols.length, endpoint.batchSize).map((startIndex) => ({
      endpoint,
      symbols: servedSymbols.slice(startIndex, startIndex + endpoint.batchSize),
    }));
  });
}

function formatProviderSymbol(symbol: string, endpoint: QuoteEndpoint): string {
  const ticker = symbol
    .replace(CRYPTO_SYMBOL_SUFFIX, '')
    .replace('.', endpoint.shareClassSeparator);
  return endpoint.symbolTemplate.replace('{symbol}', ticker);
}

async function fetchBatch(
  { endpoint, symbols }: QuoteBatch,
  signal: AbortSignal,
): Promise<Quote[]> {
  const symbolByProviderSymbol = new Map(
    symbols.map((symbol) => [formatProviderSymbol(symbol, endpoint), symbol]),
  );
  const symbolList = [...symbolByProviderSymbol.keys()].map(encodeURIComponent).join(',');
  const response = await fetch(endpoint.urlTemplate.replace('{symbols}', symbolList), {
    headers: { Accept: 'application/json', ...endpoint.headers },
    // A cookie would let the provider recognize a device, and a redirect would forward the key.
    credentials: 'omit',
    redirect: 'error',
    signal,
  });
  if (!response.ok) throw new Error(`quote request failed with status ${response.status}`);

  return parseQuoteResponse(await response.json(), endpoint).flatMap((quote) => {
    const symbol = symbolByProviderSymbol.get(quote.symbol);
    return symbol ? [{ ...quote, symbol }] : [];
  });
}

/** Requests each symbol from the first endpoint that serves it. Rejects only if every batch fails. */
export function createHttpQuoteSource(
  endpoints: QuoteEndpoint[],
  timeoutMs = REQUEST_TIMEOUT_MS,
): QuoteSource {
  return {
    async getQuotes(symbols) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      const results = await Promise.allSettled(
        listBatches(endpoints, symbols).map((batch) => fetchBatch(batch, controller.signal)),
      );
      clearTimeout(timer);

      const failures = results.filter((result) => result.status === 'rejected');
      if (failures.length > 0 && failures.length === results.length) throw failures[0].reason;
      return results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
    },
  };
}
