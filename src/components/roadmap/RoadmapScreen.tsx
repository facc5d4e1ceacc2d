import { useState, type ReactElement } from 'react';

import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { useRoadmap } from '@/hooks/roadmap/useRoadmap';
import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import { ROADMAP_CURRENCY, type ColumnId } from '@/lib/roadmap/roadmapColumn';

import { MissingRateBanner } from '../currencies/MissingRateBanner';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ColumnDetails } from './ColumnDetails';
import { ColumnFormSheet } from './ColumnFormSheet';
import { ComparisonCard } from './ComparisonCard';
import { ComparisonTable } from './ComparisonTable';

export function RoadmapScreen(): ReactElement {
  const query = useRoadmap();
  const homeCurrency = useHomeCurrency();
  const [editedColumnId, setEditedColumnId] = useState<ColumnId | null>(null);
  const editColumn = useGuardedAction(setEditedColumnId);

  return (
    <Screen header={<ScreenHeader title="Roadmap" />}>
      {homeCurrency !== ROADMAP_CURRENCY && (
        <Banner
          tone="info"
          message="Roadmap uses US tax rules, so its amounts are in US dollars. Accounts and goals in other currencies need an exchange rate."
        />
      )}
      <QueryView query={query} skeletonHeight={320}>
        {({ projections, accounts }) =>
          projections.at(0)?.column.id === 'current' ? (
            <>
              <ComparisonCard projections={projections} />
              <MissingRateBanner values={accounts} />
              <ComparisonTable projections={projections} onEdit={editColumn} />
              <ColumnDetails projections={projections} onEdit={editColumn} />
            </>
          ) : (
            <EmptyState
              icon="map-outline"
              title="See the next 10 years"
              message="Start with what you earn and spend today. Then compare it with a near-term step and a stretch, taxes included."
              action={{ label: 'Start my roadmap', onPress: () => editColumn('current') }}
            />
          )
        }
      </QueryView>
      {editedColumnId && query.data && (
        <ColumnFormSheet
          columnId={editedColumnId}
          roadmap={query.data}
          onClose={() => setEditedColumnId(null)}
        />
      )}
    </Screen>
  );
}
