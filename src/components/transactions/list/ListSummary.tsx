import { sum } from 'd3-array';
import type { ReactElement } from 'react';

import type { CurrencyTotal } from '@/data/transactions/transactionTotals';
import { formatCents } from '@/lib/money/formatMoney';
import { formatCount } from '@/lib/money/formatNumber';

import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Column';
import { PillButton } from '../../ui/PillButton';
import { Row } from '../../ui/Row';
import { useHasLargeText } from '../../ui/useHasLargeText';

interface ListSummaryProps {
  totals: CurrencyTotal[];
  isFiltered: boolean;
  onAdd: () => void;
  /** Absent in selection mode. */
  onSelect?: () => void;
}

export function ListSummary({
  totals,
  isFiltered,
  onAdd,
  onSelect,
}: ListSummaryProps): ReactElement {
  const totalCount = sum(totals, (total) => total.transactionCount);
  const hasLargeText = useHasLargeText();
  return (
    <Column aria-live="polite">
      <Row wraps={hasLargeText}>
        <Column fills={!hasLargeText}>
          <AppText variant="rowTitle">
            {formatCount(totalCount, isFiltered ? 'result' : 'transaction')}
          </AppText>
        </Column>
        {onSelect && <PillButton label="Select" onPress={onSelect} />}
        <PillButton icon="add" label="Add" accessibilityLabel="Add transaction" onPress={onAdd} />
      </Row>
      {isFiltered &&
        totals.map(({ currency, inflowCents, outflowCents }) => {
          const hasBothDirections = inflowCents > 0 && outflowCents > 0;
          const netText = formatCents(inflowCents - outflowCents, { currency, showPlusSign: true });
          return (
            <AppText key={currency}>
              {inflowCents > 0 && (
                <AppText color="positive">{formatCents(inflowCents, { currency })}&nbsp;in</AppText>
              )}
              {hasBothDirections && ' · '}
              {outflowCents > 0 && <>{formatCents(outflowCents, { currency })}&nbsp;out</>}
              {hasBothDirections && <> · {netText}&nbsp;net</>}
            </AppText>
          );
        })}
    </Column>
  );
}
