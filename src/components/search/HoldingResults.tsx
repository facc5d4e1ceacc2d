import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCurrentTime } from '@/hooks/holdings/useCurrentTime';
import { usePositions } from '@/hooks/holdings/usePositions';
import { formatHoldingName } from '@/lib/holdings/formatHolding';
import { HOLDING_KIND_LABELS } from '@/lib/holdings/holding';
import { matchesSearch } from '@/lib/search/matchesSearch';
import type { SearchTerm } from '@/lib/transactions/searchTerms';

import { HoldingCell } from '../holdings/HoldingCell';
import { ResultSection } from './ResultSection';

export function HoldingResults({ terms }: { terms: SearchTerm[] }): ReactElement {
  const now = useCurrentTime();
  const { data: positions = [] } = usePositions();
  return (
    <ResultSection
      title="Holdings"
      itemName="holding"
      results={positions.filter(({ holding, valueCents }) =>
        matchesSearch(
          terms,
          [holding.symbol, formatHoldingName(holding), HOLDING_KIND_LABELS[holding.kind]],
          valueCents,
        ),
      )}
      renderResult={(position) => (
        <HoldingCell
          key={position.holding.id}
          value={position}
          now={now}
          showsAccount
          showsIcon
          onPress={() =>
            router.push({
              pathname: '/accounts/[accountId]',
              params: { accountId: position.account.id },
            })
          }
        />
      )}
    />
  );
}
