import type { SavedPlan } from '@/lib/retirement/savedPlan';
import { getVerdict } from '@/lib/retirement/successDisplay';

import type { StatusBadgeProps } from '../../ui/StatusBadge';

export function getPlanStatus({ lastResult, currentResult }: SavedPlan): StatusBadgeProps {
  if (currentResult) return getVerdict(currentResult.analysis.successRate);
  return { label: lastResult ? 'Out of date' : 'Not run yet', tone: 'neutral' };
}
