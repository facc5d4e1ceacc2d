import type { ReactElement } from 'react';

import { formatGoalDate, formatTarget } from '@/lib/goals/formatGoal';
import type { Goal } from '@/lib/goals/goal';

import { ListCell, type ListCellProps } from '../ui/ListCell';
import { GoalCover } from './cover/GoalCover';
import { openGoal } from './openGoal';

/** A row that opens a goal. It shows the date and the target unless `cellProps` replace them. */
export function GoalCell({
  goal,
  ...cellProps
}: { goal: Goal } & Partial<ListCellProps>): ReactElement {
  return (
    <ListCell
      leading={<GoalCover goal={goal} size="thumbnail" />}
      title={goal.title}
      subtitle={formatGoalDate(goal)}
      value={formatTarget(goal)}
      valueColor={goal.achievedAt === null ? undefined : 'positive'}
      onPress={() => openGoal(goal.id)}
      {...cellProps}
    />
  );
}
