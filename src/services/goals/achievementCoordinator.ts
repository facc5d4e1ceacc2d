import type { Database, SqlWriter } from '@/data/database/database';
import { markCelebratedGoals, markReachedGoals } from '@/data/goals/goalWrites';
import type { Goal } from '@/lib/goals/goal';

import { readSyncState, type KeyValueStorage } from '../sync/syncState';

interface AchievementDependencies {
  database: Database;
  storage: KeyValueStorage;
  isSyncIdle(): boolean;
  /** Whether the user can see the app's screens. */
  isAppVisible(): boolean;
  celebrateGoals(goals: Goal[]): void;
}

/** A partial pull can hold a goal's deposits without the withdrawals that follow them. */
async function isLedgerComplete({
  storage,
  isSyncIdle,
}: AchievementDependencies): Promise<boolean> {
  if (!isSyncIdle()) return false;
  const { isPullIncomplete, pauseReason } = await readSyncState(storage);
  // With sync turned off, the rest of the pull will not arrive.
  return !isPullIncomplete || pauseReason !== null;
}

async function markGoals(
  writer: SqlWriter,
  dependencies: AchievementDependencies,
): Promise<Goal[]> {
  if (!(await isLedgerComplete(dependencies))) return [];
  await markReachedGoals(writer, Date.now());
  return dependencies.isAppVisible() ? markCelebratedGoals(writer, Date.now()) : [];
}

/**
 * Marks the goals that have been reached, and celebrates each one once. `celebratedAt` is committed
 * before the celebration starts, so neither a restart nor another device repeats it.
 */
export async function checkAchievements(dependencies: AchievementDependencies): Promise<void> {
  const goals = await dependencies.database
    .runTransaction((writer) => markGoals(writer, dependencies))
    // The next check repeats a write that failed, such as on a full disk.
    .catch(() => []);
  if (goals.length > 0) dependencies.celebrateGoals(goals);
}
