import { useState, type ReactElement } from 'react';

import type { HoldingFormTarget } from '@/hooks/holdings/useHoldingForm';
import type { ManualRefresh } from '@/hooks/holdings/useManualRefresh';
import { usePositions } from '@/hooks/holdings/usePositions';
import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import { isPricedKind } from '@/lib/holdings/holding';
import type { PositionGrouping } from '@/lib/holdings/portfolio';

import { MissingRateBanner } from '../currencies/MissingRateBanner';
import { listOptions } from '../ui/listOptions';
import { QueryView } from '../ui/QueryView';
import { SegmentedControl } from '../ui/SegmentedControl';
import { HoldingEditor } from './HoldingEditor';
import { HoldingList } from './HoldingList';
import { HoldingsEmptyState } from './HoldingsEmptyState';
import { PortfolioCard } from './PortfolioCard';
import { PriceStatusBanner } from './PriceStatusBanner';

const GROUPINGS = listOptions({ none: 'By value', symbol: 'By symbol', account: 'By account' });

export function HoldingsSection({ refresh }: { refresh: ManualRefresh | null }): ReactElement {
  const query = usePositions();
  const [grouping, setGrouping] = useState<PositionGrouping>('none');
  const [formTarget, setFormTarget] = useState<HoldingFormTarget | null>(null);
  const openForm = useGuardedAction(setFormTarget);

  return (
    <>
      <QueryView query={query} skeletonHeight={280}>
        {(positions) =>
          positions.length === 0 ? (
            <HoldingsEmptyState onAddHolding={() => openForm({})} />
          ) : (
            <>
              {positions.some(({ holding }) => isPricedKind(holding.kind)) && <PriceStatusBanner />}
              <PortfolioCard positions={positions} refresh={refresh} />
              <MissingRateBanner values={positions} />
              <SegmentedControl
                label="Group holdings"
                options={GROUPINGS}
                value={grouping}
                onChange={setGrouping}
              />
              <HoldingList
                positions={positions}
                grouping={grouping}
                showsAccounts={grouping !== 'account'}
                action={{ label: 'Add holding', icon: 'add', onPress: () => openForm({}) }}
                onSelect={(edited) => openForm({ edited })}
              />
            </>
          )
        }
      </QueryView>
      {formTarget && <HoldingEditor target={formTarget} onClose={() => setFormTarget(null)} />}
    </>
  );
}
