const FIRST_DELAY_MS = 4_000;
const MAXIMUM_BACKOFF_MS = 15 * 60_000;

/**
 * Calculates exponential backoff with jitter, between half of the interval and all of it.
 *
 * @param failureCount - Consecutive failures, starting at 1.
 * @param randomFraction - A random number from 0 to 1.
 * @param retryAfterSeconds - The wait that the server asked for, which is the minimum.
 * @returns Milliseconds.
 */
export function calculateRetryDelay(
  failureCount: number,
  randomFraction: number,
  retryAfterSeconds = 0,
): number {
  const intervalMs = Math.min(MAXIMUM_BACKOFF_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return Math.round(Math.max((intervalMs * (1 + randomFraction)) / 2, retryAfterSeconds * 1_000));
}
