import { useState, type ReactElement } from 'react';

import { SPACING } from '@/constants/layout';
import type { ValueUpdate } from '@/data/accounts/balances';
import { useAccountActions } from '@/hooks/accounts/useAccountActions';
import { useValueUpdates } from '@/hooks/accounts/useValueUpdates';
import { negateIfDebt, type Account } from '@/lib/accounts/account';
import { formatDate } from '@/lib/dates/formatDate';
import { formatCents } from '@/lib/money/formatMoney';
import { showSnackbar } from '@/stores/snackbarStore';

import { IconButton } from '../ui/IconButton';
import { ListCell } from '../ui/ListCell';
import { ListSection } from '../ui/ListSection';
import { QueryView } from '../ui/QueryView';

const COLLAPSED_ROW_COUNT = 3;

/** The values that were set for `account`, each of which can be removed. */
export function ValueUpdateList({ account }: { account: Account }): ReactElement {
  const { id, type, currency } = account;
  const query = useValueUpdates(id);
  const { deleteCheckpoint, setBalance } = useAccountActions(id);
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : 'Show all',
    onPress: () => setIsExpanded(!isExpanded),
  };

  async function removeUpdate({ checkpointId, date, endBalanceCents }: ValueUpdate): Promise<void> {
    const { isSaved } = await deleteCheckpoint(checkpointId);
    if (!isSaved) return;
    const action = { label: 'Undo', onPress: () => void setBalance(date, endBalanceCents) };
    showSnackbar({ text: 'Value update removed', action });
  }

  return (
    <QueryView query={query} skeletonHeight={64}>
      {(updates) =>
        updates.length > 0 && (
          <ListSection
            title="Value updates"
            dividerInset={SPACING.lg}
            action={updates.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
          >
            {(isExpanded ? updates : updates.slice(0, COLLAPSED_ROW_COUNT)).map((update) => (
              <ListCell
                key={update.checkpointId}
                title={formatDate(update.date)}
                value={formatCents(negateIfDebt(type, update.endBalanceCents), { currency })}
                trailing={
                  <IconButton
                    icon="trash-outline"
                    label={`Remove the update of ${formatDate(update.date)}`}
                    onPress={() => void removeUpdate(update)}
                  />
                }
              />
            ))}
          </ListSection>
        )
      }
    </QueryView>
  );
}
