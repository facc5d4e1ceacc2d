import type { SyncProblem } from './syncStatus';

interface SyncErrorDetails {
  providerCode?: string;
  retryAfterSeconds?: number;
}

/** An expected failure of sync, which the app explains to the user. */
export class SyncError extends Error {
  readonly problem: SyncProblem;
  readonly details: SyncErrorDetails;

  constructor(problem: SyncProblem, details: SyncErrorDetails = {}) {
    super(`sync stopped with problem ${problem}, providerCode ${details.providerCode ?? 'none'}`);
    this.problem = problem;
    this.details = details;
  }
}

/** Any other error comes from the device: its database, files or key storage. */
export function convertToSyncError(error: unknown): SyncError {
  return error instanceof SyncError ? error : new SyncError('deviceError');
}
