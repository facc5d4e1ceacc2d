import { countChanges } from '@/data/sync/changeQueue';
import { calculateRetryDelay } from '@/lib/sync/retryDelay';
import { convertToSyncError, type SyncError } from '@/lib/sync/syncError';
import type { SyncProblem } from '@/lib/sync/syncStatus';
import { createTaskQueue } from '@/lib/tasks/taskQueue';

import { runSync } from './runSync';
import type { SyncDependencies } from './syncContext';
import { readSyncState, updateSyncState } from './syncState';

const PUSH_DEBOUNCE_MS = 3_000;

/** Bounds the wait for a stored `retryAt`, in case the clock has since been set back. */
const MAXIMUM_WAIT_MS = 60 * 60_000;

/** Problems that can end without the user. The others wait for the next foreground or edit. */
const RETRIED_PROBLEMS: SyncProblem[] = ['slow', 'unreachable', 'rejected', 'deviceError'];

class SyncCancelledError extends Error {}

export interface SyncScheduler {
  /** Syncs now, after each edit and on reconnect, until the returned function is called. */
  startSyncing(): () => void;
  /** Syncs at once. It never rejects: the outcome is reported as status. */
  syncNow(): Promise<void>;
  /** Syncs as soon as a slow store's retry time has passed. */
  requestSync(): void;
  /** Like `requestSync`, but only when a local change is waiting. */
  requestPush(): void;
  /** Cancels the running sync, and runs `task` before any other starts. */
  runBetweenSyncs(task: () => Promise<void>): Promise<void>;
}

/** Decides when to sync, and runs one sync at a time. */
export function createSyncScheduler(dependencies: SyncDependencies): SyncScheduler {
  const { cloudStore, connectivity, database, storage, tables, reportStatus } = dependencies;
  const enqueueTask = createTaskQueue();
  let isStarted = false;
  let failureCount = 0;
  let waitingTaskCount = 0;
  let waitingSync: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  function throwIfCancelled(): void {
    if (waitingTaskCount > 0) throw new SyncCancelledError();
  }

  function reportDeviceError(): void {
    reportStatus({ activity: 'idle', problem: 'deviceError', providerCode: null });
  }

  function scheduleSync(delayMs: number): void {
    clearTimeout(retryTimer);
    if (isStarted) retryTimer = setTimeout(syncNow, delayMs);
  }

  /** Reports the queue's length, and returns the number of changes that were never sent. */
  async function reportQueue(): Promise<number> {
    const { pushedSequence, refusals, lastSyncedAt } = await readSyncState(storage);
    const changeCount = await database.runQuery((reader) =>
      countChanges(reader, tables, pushedSequence),
    );
    reportStatus({ queuedCount: changeCount + refusals.length, lastSyncedAt });
    return changeCount;
  }

  async function handleFailure({ problem, details }: SyncError): Promise<void> {
    reportStatus({ problem, providerCode: details.providerCode ?? null });
    if (!RETRIED_PROBLEMS.includes(problem)) return;
    failureCount += 1;
    const delayMs = calculateRetryDelay(failureCount, Math.random(), details.retryAfterSeconds);
    scheduleSync(delayMs);
    if (problem === 'slow') await updateSyncState(storage, { retryAt: Date.now() + delayMs });
  }

  async function syncAndReport(): Promise<void> {
    waitingSync = null;
    clearTimeout(retryTimer);
    reportStatus({ activity: 'syncing' });
    try {
      await reportQueue();
      await runSync({ ...dependencies, throwIfCancelled });
      failureCount = 0;
      reportStatus({ problem: null, providerCode: null });
    } catch (error) {
      if (!(error instanceof SyncCancelledError)) await handleFailure(convertToSyncError(error));
    }
    await reportQueue();
    reportStatus({ activity: 'idle' });
  }

  function syncNow(): Promise<void> {
    waitingSync ??= enqueueTask(() => syncAndReport().catch(reportDeviceError));
    return waitingSync;
  }

  async function syncWhenAllowed(): Promise<void> {
    const waitMs = (await readSyncState(storage)).retryAt - Date.now();
    if (waitMs <= 0) return syncNow();
    scheduleSync(Math.min(waitMs, MAXIMUM_WAIT_MS));
    await reportQueue();
    reportStatus({ activity: 'idle', problem: 'slow' });
  }

  function requestSync(): void {
    syncWhenAllowed().catch(reportDeviceError);
  }

  function requestPush(): void {
    reportQueue().then((changeCount) => changeCount > 0 && requestSync(), reportDeviceError);
  }

  function startSyncing(): () => void {
    isStarted = true;
    const unsubscribers = [
      database.subscribeToChanges(() => {
        clearTimeout(debounceTimer);
        debounceTimer = setTimeout(requestPush, PUSH_DEBOUNCE_MS);
      }),
      connectivity.subscribe(requestSync),
      cloudStore.subscribeToAccountChanges?.(syncNow),
    ];
    requestSync();
    return () => {
      isStarted = false;
      clearTimeout(retryTimer);
      clearTimeout(debounceTimer);
      unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    };
  }

  function runBetweenSyncs(task: () => Promise<void>): Promise<void> {
    waitingTaskCount += 1;
    return enqueueTask(() => {
      waitingTaskCount -= 1;
      return task();
    });
  }

  return { startSyncing, syncNow, requestSync, requestPush, runBetweenSyncs };
}
