import { useSubscriptionRefresh } from '@/hooks/subscription/useSubscriptionRefresh';

/** Runs the coordinators that keep working on every screen. */
export function BackgroundTasks(): null {
  useSubscriptionRefresh();
  return null;
}
