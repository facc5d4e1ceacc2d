import { useState, type ReactElement } from 'react';

import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import { GOAL_TIER_LABELS } from '@/lib/goals/goal';
import { listColumnMilestones, type ColumnProjection } from '@/lib/roadmap/projection';

import { GoalFormSheet } from '../goals/GoalFormSheet';
import { CellGroup } from '../ui/CellGroup';
import { ListCell } from '../ui/ListCell';
import { MilestoneCell } from './MilestoneCell';

interface MilestoneListProps {
  projection: ColumnProjection;
  current: ColumnProjection;
}

/** A column's goals, each with the month in which the column reaches it. */
export function MilestoneList({ projection, current }: MilestoneListProps): ReactElement {
  const [isAddingGoal, setIsAddingGoal] = useState(false);
  const addGoal = useGuardedAction(() => setIsAddingGoal(true));
  const tier = projection.column.id === 'stretch' ? 'stretch' : 'nearTerm';
  return (
    <>
      <CellGroup>
        {listColumnMilestones(projection).map((milestone) => (
          <MilestoneCell key={milestone.goal.id} milestone={milestone} current={current} />
        ))}
        <ListCell
          title={`Add a ${GOAL_TIER_LABELS[tier].toLowerCase()} goal`}
          subtitle="See when you’d reach it"
          icon="add"
          onPress={addGoal}
        />
      </CellGroup>
      {isAddingGoal && <GoalFormSheet goal={{ tier }} onClose={() => setIsAddingGoal(false)} />}
    </>
  );
}
