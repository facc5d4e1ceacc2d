import { useState, type ReactElement } from 'react';

import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import type { GoalProgress } from '@/lib/goals/goalProgress';

import { MissingRateBanner } from '../currencies/MissingRateBanner';
import { MonthlyValueChart } from '../net-worth/MonthlyValueChart';
import { ActionButton } from '../ui/ActionButton';
import { CardHeader } from '../ui/CardHeader';
import { Screen } from '../ui/Screen';
import { Surface } from '../ui/Surface';
import { GoalCover } from './cover/GoalCover';
import { GoalFormSheet } from './GoalFormSheet';
import { GoalHeader } from './GoalHeader';
import { GoalProgressCard } from './GoalProgressCard';
import { LinkedAccountList } from './LinkedAccountList';

export function GoalDetails({ progress }: { progress: GoalProgress }): ReactElement {
  const { goal, accounts, history } = progress;
  const [isEditing, setIsEditing] = useState(false);
  const editGoal = useGuardedAction(() => setIsEditing(true));

  return (
    <Screen header={<GoalHeader progress={progress} onEdit={editGoal} />}>
      <Surface isFlush>
        <GoalCover goal={goal} size="wide" />
      </Surface>
      <GoalProgressCard progress={progress} />
      <MissingRateBanner values={accounts} />
      {history.length > 1 && (
        <Surface>
          <CardHeader title="Saved over time" caption="Linked accounts at the end of each month" />
          <MonthlyValueChart
            label="Saved"
            values={history}
            currency={goal.currency}
            color="series1"
          />
        </Surface>
      )}
      {accounts.length > 0 ? (
        <LinkedAccountList goal={goal} onEdit={editGoal} />
      ) : (
        <ActionButton label="Link an account" icon="link-outline" onPress={editGoal} />
      )}
      {isEditing && <GoalFormSheet goal={goal} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
