import { SyncError } from '@/lib/sync/syncError';
import type { SyncProblem } from '@/lib/sync/syncStatus';

import { rejectAfterTimeout } from '../../rejectAfterTimeout';
import { CopyLostError } from '../cloudStore';
import { ERROR_CODES, type CloudKitError, type CloudKitResult } from './cloudKitModule';

const REQUEST_TIMEOUT_MS = 90_000;

/** Errors that concern the account, the zone or the network. Any other is a refusal. */
const PROBLEMS_BY_CODE: Partial<Record<number, SyncProblem>> = {
  [ERROR_CODES.requestRateLimited]: 'slow',
  [ERROR_CODES.zoneBusy]: 'slow',
  [ERROR_CODES.serviceUnavailable]: 'slow',
  [ERROR_CODES.networkUnavailable]: 'unreachable',
  [ERROR_CODES.networkFailure]: 'unreachable',
  [ERROR_CODES.serverResponseLost]: 'unreachable',
  [ERROR_CODES.accountTemporarilyUnavailable]: 'unreachable',
  [ERROR_CODES.notAuthenticated]: 'signedOut',
  [ERROR_CODES.quotaExceeded]: 'quotaExceeded',
  [ERROR_CODES.managedAccountRestricted]: 'restricted',
  [ERROR_CODES.zoneNotFound]: 'copyDeleted',
  [ERROR_CODES.userDeletedZone]: 'copyDeleted',
};

export function isRefusal({ code }: CloudKitError): boolean {
  return PROBLEMS_BY_CODE[code] === undefined;
}

export function getErrorName({ code }: CloudKitError): string {
  return Object.entries(ERROR_CODES).find(([, value]) => value === code)?.[0] ?? `CKError ${code}`;
}

export function convertError(error: CloudKitError): Error {
  if (error.isKeychainReset) return new CopyLostError();
  return new SyncError(PROBLEMS_BY_CODE[error.code] ?? 'rejected', {
    providerCode: getErrorName(error),
    retryAfterSeconds: error.retryAfterSeconds,
  });
}

export function awaitResult<Value>(
  request: Promise<CloudKitResult<Value>>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<CloudKitResult<Value>> {
  return rejectAfterTimeout(request, timeoutMs, new SyncError('slow', { providerCode: 'timeout' }));
}

export function unwrapResult<Value>(result: CloudKitResult<Value>): Value {
  if (result.error) throw convertError(result.error);
  return result.value;
}

export async function awaitValue<Value>(request: Promise<CloudKitResult<Value>>): Promise<Value> {
  return unwrapResult(await awaitResult(request));
}

/** Like `awaitValue`, but an error in `expectedCodes` gives `null`. */
export async function awaitOptionalValue<Value>(
  request: Promise<CloudKitResult<Value>>,
  expectedCodes: number[],
  timeoutMs?: number,
): Promise<Value | null> {
  const result = await awaitResult(request, timeoutMs);
  return result.error && expectedCodes.includes(result.error.code) ? null : unwrapResult(result);
}
