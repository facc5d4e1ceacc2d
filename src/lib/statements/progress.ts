import { StatementError } from './statementError';

/** Rows that a parser processes between two yields to the event loop. */
export const ROWS_PER_CHUNK = 1_000;

export interface ProgressOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Reports progress, yields to the event loop, and rejects if parsing was cancelled. */
export type ProgressReporter = (fraction: number) => Promise<void>;

export function assertNotCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new StatementError('cancelled');
}

export function createProgressReporter({ onProgress, signal }: ProgressOptions): ProgressReporter {
  return async (fraction) => {
    onProgress?.(fraction);
    await new Promise((resolve) => setTimeout(resolve, 0));
    assertNotCancelled(signal);
  };
}

/** Divides the progress between two phases, of which the first takes `firstShare`. */
export function splitProgress(
  reportProgress: ProgressReporter,
  firstShare: number,
): [ProgressReporter, ProgressReporter] {
  return [
    (fraction) => reportProgress(fraction * firstShare),
    (fraction) => reportProgress(firstShare + fraction * (1 - firstShare)),
  ];
}
