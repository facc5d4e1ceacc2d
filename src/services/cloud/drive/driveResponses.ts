import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { z } from 'zod';

import { parseJson } from '@/lib/records/parseJson';
import { SyncError } from '@/lib/sync/syncError';
import type { SyncProblem } from '@/lib/sync/syncStatus';

export interface DriveResponse {
  status: number;
  headers: Headers;
  body: Uint8Array;
}

const PROBLEMS_BY_TOKEN_ERROR: Partial<Record<string, SyncProblem>> = {
  CONSENT_REQUIRED: 'signedOut',
  CANCELED: 'signedOut',
  SIGN_IN_REQUIRED: 'signedOut',
  INVALID_ACCOUNT: 'signedOut',
  NO_PLAY_SERVICES: 'unavailable',
  API_NOT_CONNECTED: 'unavailable',
  NETWORK_ERROR: 'unreachable',
  TIMEOUT: 'slow',
  INTERNAL_ERROR: 'slow',
};

const PROBLEMS_BY_REASON: Partial<Record<string, SyncProblem>> = {
  dailyLimitExceeded: 'slow',
  rateLimitExceeded: 'slow',
  userRateLimitExceeded: 'slow',
  storageQuotaExceeded: 'quotaExceeded',
  domainPolicy: 'restricted',
};

const errorBodySchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })).min(1) }),
});

export function convertTokenError(errorCode: string): SyncError {
  return new SyncError(PROBLEMS_BY_TOKEN_ERROR[errorCode] ?? 'rejected', {
    providerCode: errorCode,
  });
}

function classifyStatus(status: number): SyncProblem {
  if (status === 401) return 'signedOut';
  return status === 408 || status === 429 || status >= 500 ? 'slow' : 'rejected';
}

/** Returns `undefined` when `bytes` is not JSON that matches `schema`. */
export function parseJsonBytes<Value>(
  bytes: Uint8Array,
  schema: z.ZodType<Value>,
): Value | undefined {
  return schema.safeParse(parseJson(utf8toStringLoose(bytes))).data;
}

export function throwIfFailed({ status, headers, body }: DriveResponse): void {
  if (status < 300) return;
  const providerCode =
    parseJsonBytes(body, errorBodySchema)?.error.errors[0].reason ?? `HTTP ${status}`;
  throw new SyncError(PROBLEMS_BY_REASON[providerCode] ?? classifyStatus(status), {
    providerCode,
    retryAfterSeconds: Number(headers.get('Retry-After')) || undefined,
  });
}

export function parseResponse<Value>(response: DriveResponse, schema: z.ZodType<Value>): Value {
  throwIfFailed(response);
  const value = parseJsonBytes(response.body, schema);
  if (value === undefined) throw new SyncError('unreachable', { providerCode: 'invalidResponse' });
  return value;
}
