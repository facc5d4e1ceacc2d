import type { ReactElement } from 'react';

import type { GoalProgress } from '@/lib/goals/goalProgress';
import { arrangeVisionBoard } from '@/lib/goals/visionBoard';

import { GridRow } from '../ui/GridRow';
import { ListSection } from '../ui/ListSection';
import { GoalCard } from './GoalCard';
import { GoalCell } from './GoalCell';
import { TrophyIcon } from './TrophyIcon';

export function GoalBoard({ items }: { items: GoalProgress[] }): ReactElement {
  const { rows, reached } = arrangeVisionBoard(items);
  return (
    <>
      {rows.map((row) => (
        <GridRow key={row[0].goal.id} gap="md">
          {row.map((progress) => (
            <GoalCard key={progress.goal.id} progress={progress} isWide={row.length === 1} />
          ))}
        </GridRow>
      ))}
      {reached.length > 0 && (
        <ListSection title="Reached">
          {reached.map(({ goal }) => (
            <GoalCell key={goal.id} goal={goal} leading={<TrophyIcon />} />
          ))}
        </ListSection>
      )}
    </>
  );
}
