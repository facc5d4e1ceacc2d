import { useState, type ReactElement } from 'react';

import type { HoldingFormTarget } from '@/hooks/holdings/useHoldingForm';
import { usePositions } from '@/hooks/holdings/usePositions';
import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import type { Position } from '@/lib/holdings/portfolio';

import { ListCell } from '../ui/ListCell';
import { ListSection } from '../ui/ListSection';
import { QueryView } from '../ui/QueryView';
import { HoldingEditor } from './HoldingEditor';
import { HoldingList } from './HoldingList';

/** The holdings section of one account's screen. */
export function AccountHoldings({ accountId }: { accountId: string }): ReactElement {
  const query = usePositions();
  const [formTarget, setFormTarget] = useState<HoldingFormTarget | null>(null);
  const openForm = useGuardedAction(setFormTarget);
  const addHolding = (): void => openForm({ accountId });

  function renderPositions(allPositions: Position[]): ReactElement {
    const positions = allPositions.filter(({ account }) => account.id === accountId);
    if (positions.length === 0) {
      return (
        <ListSection title="Holdings">
          <ListCell
            icon="add"
            title="Add holding"
            subtitle="Track what’s inside"
            accessoryIcon="chevron-forward"
            onPress={addHolding}
          />
        </ListSection>
      );
    }
    return (
      <HoldingList
        positions={positions}
        grouping="none"
        showsAccounts={false}
        action={{ label: 'Add holding', icon: 'add', onPress: addHolding }}
        onSelect={(edited) => openForm({ edited })}
      />
    );
  }

  return (
    <>
      <QueryView query={query}>{renderPositions}</QueryView>
      {formTarget && <HoldingEditor target={formTarget} onClose={() => setFormTarget(null)} />}
    </>
  );
}
