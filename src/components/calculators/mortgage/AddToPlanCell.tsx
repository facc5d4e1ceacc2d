import { useState, type ReactElement } from 'react';

import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import type { Schedule } from '@/lib/calculators/amortization';

import { CellGroup } from '../../ui/CellGroup';
import { ListCell } from '../../ui/ListCell';
import { AddToPlanSheet } from './AddToPlanSheet';

export function AddToPlanCell({ schedule }: { schedule: Schedule }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useGuardedAction(() => setIsOpen(true));
  return (
    <>
      <CellGroup>
        <ListCell
          title="Add to a retirement plan"
          subtitle="Count the payments left after you retire"
          icon="compass-outline"
          accessoryIcon="chevron-forward"
          onPress={openSheet}
        />
      </CellGroup>
      {isOpen && <AddToPlanSheet schedule={schedule} onClose={() => setIsOpen(false)} />}
    </>
  );
}
