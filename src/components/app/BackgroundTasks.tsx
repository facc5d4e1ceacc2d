import { useSystemAppearance } from '@/hooks/app/useSystemAppearance';
import { useBudgetCarryOver } from '@/hooks/budgets/useBudgetCarryOver';
import { useAchievementCoordinator } from '@/hooks/goals/useAchievementCoordinator';
import { useQuoteRefresher } from '@/hooks/holdings/useQuoteRefresher';
import { useSnapshotRecorder } from '@/hooks/net-worth/useSnapshotRecorder';
import { useSubscriptionRefresh } from '@/hooks/subscription/useSubscriptionRefresh';
import { useBackgroundSync } from '@/hooks/sync/useBackgroundSync';

/** Runs the coordinators that keep working on every screen. */
export function BackgroundTasks(): null {
  useSystemAppearance();
  useSubscriptionRefresh();
  useBackgroundSync();
  useQuoteRefresher();
  useSnapshotRecorder();
  useAchievementCoordinator();
  useBudgetCarryOver();
  return null;
}
