import type { GoalStatus } from '@/lib/goals/goalProgress';

import type { StatusBadgeProps } from '../ui/StatusBadge';

export const STATUS_BADGES: Record<GoalStatus, StatusBadgeProps | null> = {
  reached: { label: 'Reached', tone: 'positive', icon: 'trophy' },
  onTrack: { label: 'On track', tone: 'positive' },
  behind: { label: 'Behind', tone: 'warning' },
  overdue: { label: 'Date passed', tone: 'warning' },
  unlinked: { label: 'No account' },
  noHistory: { label: 'Just started' },
  undated: null,
};
