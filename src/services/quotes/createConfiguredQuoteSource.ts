import Constants from 'expo-constants';

import { createHttpQuoteSource } from './httpQuoteSource';
import { quoteEndpointsSchema } from './quoteEndpoint';
import type { QuoteSource } from './quoteSource';

/** Returns the source that this build was configured with, or `null` when it has none. */
export function createConfiguredQuoteSource(): QuoteSource | null {
  const endpoints = quoteEndpointsSchema.parse(Constants.expoConfig?.extra?.quoteEndpoints ?? []);
  return endpoints.length > 0 ? createHttpQuoteSource(endpoints) : null;
}
