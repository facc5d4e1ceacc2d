import Big from 'big.js';

import type { Quote } from '@/lib/holdings/quote';

import type { QuoteEndpoint } from './quoteEndpoint';

const PRICE_FRACTION_DIGIT_COUNT = 12;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Reads a dot-separated `path`. An empty path is `root`. */
function readPath(root: unknown, path: string): unknown {
  if (path === '') return root;
  return path.split('.').reduce((value, key) => (isObject(value) ? value[key] : undefined), root);
}

function parsePositiveNumber(value: unknown): number | null {
  const number = typeof value === 'string' ? Number(value) : value;
  return typeof number === 'number' && Number.isFinite(number) && number > 0 ? number : null;
}

function parseTimestamp(value: unknown, unit: QuoteEndpoint['timestampUnit']): number | null {
  const number = parsePositiveNumber(unit === 'iso' ? Date.parse(String(value)) : value);
  return number === null ? null : Math.round(unit === 's' ? number * 1000 : number);
}

function listSymbolItems(body: unknown, endpoint: QuoteEndpoint): [unknown, unknown][] {
  const items = readPath(body, endpoint.itemsPath);
  if (!isObject(items)) return [];
  if (endpoint.responseFormat === 'keyed') return Object.entries(items);
  // A response for one symbol can be a bare object instead of an array.
  return [items].flat().map((item) => [readPath(item, endpoint.symbolPath), item]);
}

/** Returns the items of `body` that have a price and a time, under the provider's symbols. */
export function parseQuoteResponse(body: unknown, endpoint: QuoteEndpoint): Quote[] {
  return listSymbolItems(body, endpoint).flatMap(([symbol, item]) => {
    const price = parsePositiveNumber(readPath(item, endpoint.pricePath));
    const asOf = parseTimestamp(readPath(item, endpoint.timestampPath), endpoint.timestampUnit);
    if (typeof symbol !== 'string' || price === null || asOf === null) return [];
    return [{ symbol, price: new Big(price).round(PRICE_FRACTION_DIGIT_COUNT).toFixed(), asOf }];
  });
}
