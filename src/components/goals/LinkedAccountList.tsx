import type { ReactElement } from 'react';

import { useNetWorth } from '@/hooks/net-worth/useNetWorth';
import type { Goal } from '@/lib/goals/goal';
import { selectLinkedAccounts } from '@/lib/goals/linkedAccounts';

import { AccountCell } from '../accounts/AccountCell';
import { ListSection } from '../ui/ListSection';
import { QueryView } from '../ui/QueryView';

interface LinkedAccountListProps {
  goal: Goal;
  onEdit: () => void;
}

/** Reads its own values, because `AccountCell` converts to the home currency and not the goal's. */
export function LinkedAccountList({ goal, onEdit }: LinkedAccountListProps): ReactElement {
  return (
    <QueryView query={useNetWorth()} skeletonHeight={100}>
      {({ accounts }) => (
        <ListSection title="Linked accounts" action={{ label: 'Change', onPress: onEdit }}>
          {selectLinkedAccounts(goal, accounts).map((history) => (
            <AccountCell key={history.account.id} history={history} />
          ))}
        </ListSection>
      )}
    </QueryView>
  );
}
