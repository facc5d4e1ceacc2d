import type { ReactElement } from 'react';

import { useToday } from '@/hooks/app/useToday';
import { formatTargetWithDate } from '@/lib/goals/formatGoal';
import {
  compareMilestone,
  formatProjectedMonth,
  isMilestoneOnTime,
} from '@/lib/roadmap/formatRoadmap';
import type { ColumnProjection, Milestone } from '@/lib/roadmap/projection';

import { GoalCell } from '../goals/GoalCell';
import { StrongText } from '../ui/StrongText';

interface MilestoneCellProps {
  milestone: Milestone;
  current: ColumnProjection;
}

export function MilestoneCell({ milestone, current }: MilestoneCellProps): ReactElement {
  const today = useToday();
  const { goal, monthCount } = milestone;
  const isOnTime = isMilestoneOnTime(milestone, today);
  return (
    <GoalCell
      goal={goal}
      subtitle={compareMilestone(milestone, current) ?? formatTargetWithDate(goal)}
      value={monthCount === null ? 'Over 10 years' : formatProjectedMonth(monthCount, today)}
      valueCaption={
        isOnTime !== null && (
          <StrongText color={isOnTime ? 'positive' : 'warning'}>
            {isOnTime ? 'On time' : 'Late'}
          </StrongText>
        )
      }
    />
  );
}
