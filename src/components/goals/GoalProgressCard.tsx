import type { ReactElement } from 'react';

import {
  describeOutlook,
  formatNeededCents,
  formatSavedAmount,
  formatTargetWithDate,
} from '@/lib/goals/formatGoal';
import type { GoalProgress } from '@/lib/goals/goalProgress';
import { formatRoundedCents } from '@/lib/money/formatMoney';

import { AppText } from '../ui/AppText';
import { LinearProgress } from '../ui/LinearProgress';
import { OverviewCard } from '../ui/OverviewCard';
import type { Stat } from '../ui/StatGroup';
import { StatusBadge } from '../ui/StatusBadge';
import { STATUS_BADGES } from './statusBadges';

function listStats(progress: GoalProgress): Stat[] {
  const { goal, remainingCents, neededMonthlyCents, recentMonthlyCents } = progress;
  const stats = [{ label: 'To go', value: formatNeededCents(remainingCents, goal) }];
  if (neededMonthlyCents !== null) {
    stats.push({ label: 'Needed', value: `${formatNeededCents(neededMonthlyCents, goal)}/mo` });
  }
  if (recentMonthlyCents !== null) {
    const amountText = formatRoundedCents(recentMonthlyCents, { currency: goal.currency });
    stats.push({ label: 'Recent pace', value: `${amountText}/mo` });
  }
  return stats;
}

export function GoalProgressCard({ progress }: { progress: GoalProgress }): ReactElement {
  const { goal, percent, status } = progress;
  const badge = STATUS_BADGES[status];
  const isReached = status === 'reached';

  return (
    <OverviewCard
      label={isReached ? 'Balance today' : 'Saved so far'}
      value={formatSavedAmount(progress)}
      caption={`${percent}% of ${formatTargetWithDate(goal)}`}
      trailing={badge && <StatusBadge {...badge} />}
      stats={isReached ? undefined : listStats(progress)}
    >
      <LinearProgress
        fraction={percent / 100}
        color={isReached ? 'positiveFill' : 'primary'}
        accessibilityLabel="Progress"
      />
      <AppText>{describeOutlook(progress)}</AppText>
      {goal.annualRatePercent > 0 && !isReached && (
        <AppText variant="caption">
          Monthly amounts are on top of {goal.annualRatePercent}% growth a year.
        </AppText>
      )}
    </OverviewCard>
  );
}
