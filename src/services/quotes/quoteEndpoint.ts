// app.config.ts imports this file under Node, so it must not import a native module.
import { z } from 'zod';

const SECURE_URL_PATTERN = /^(https:\/\/|http:\/\/127\.0\.0\.1:\d+\/)/;

/** docs/quotes.md describes each field. */
export const quoteEndpointsSchema = z.array(
  z.strictObject({
    holdingKinds: z.array(z.enum(['stock', 'etf', 'option', 'crypto'])).min(1),
    urlTemplate: z
      .string()
      .regex(SECURE_URL_PATTERN, 'urlTemplate must use https, unless its host is 127.0.0.1')
      .includes('{symbols}'),
    headers: z.record(z.string(), z.string()).default({}),
    batchSize: z.int().positive().default(50),
    symbolTemplate: z.string().includes('{symbol}').default('{symbol}'),
    shareClassSeparator: z.string().default('.'),
    responseFormat: z.enum(['list', 'keyed']),
    itemsPath: z.string().default(''),
    symbolPath: z.string().default('symbol'),
    pricePath: z.string(),
    timestampPath: z.string(),
    timestampUnit: z.enum(['s', 'ms', 'iso']),
  }),
);

export type QuoteEndpoint = z.infer<typeof quoteEndpointsSchema>[number];
