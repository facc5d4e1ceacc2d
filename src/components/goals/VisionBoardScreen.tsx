import { useState, type ReactElement } from 'react';

import { useGoalProgressList } from '@/hooks/goals/useGoals';
import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import { SCENE_NAMES } from '@/lib/goals/goal';
import { formatReachedCount } from '@/lib/goals/visionBoard';

import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Surface } from '../ui/Surface';
import { GoalCover } from './cover/GoalCover';
import { GoalBoard } from './GoalBoard';
import { GoalFormSheet } from './GoalFormSheet';

export function VisionBoardScreen(): ReactElement {
  const query = useGoalProgressList();
  const [isAddingGoal, setIsAddingGoal] = useState(false);
  const addGoal = useGuardedAction(() => setIsAddingGoal(true));
  const goals = query.data?.map(({ goal }) => goal) ?? [];
  // Each new goal starts with the next scene, so that default covers vary.
  const cover = { kind: 'scene', scene: SCENE_NAMES[goals.length % SCENE_NAMES.length] } as const;

  return (
    <Screen
      header={
        <ScreenHeader
          title="Vision Board"
          subtitle={formatReachedCount(goals)}
          action={{ label: 'Add goal', icon: 'add', onPress: addGoal }}
        />
      }
    >
      <QueryView query={query} skeletonHeight={320}>
        {(items) => (
          <>
            {items.every(({ status }) => status === 'reached') && (
              <EmptyState
                illustration={
                  <Surface isFlush>
                    <GoalCover goal={{ cover, imageName: null }} size="wide" />
                  </Surface>
                }
                title={items.length > 0 ? 'What’s next?' : 'What are you saving for?'}
                message="Pick a target and a date, and see what to save each month to get there."
                action={{ label: 'Set a savings goal', icon: 'add', onPress: addGoal }}
              />
            )}
            <GoalBoard items={items} />
          </>
        )}
      </QueryView>
      {isAddingGoal && <GoalFormSheet goal={{ cover }} onClose={() => setIsAddingGoal(false)} />}
    </Screen>
  );
}
