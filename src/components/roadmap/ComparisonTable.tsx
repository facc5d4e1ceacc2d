import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { CATEGORY_GROUP_LABELS, SPENDING_GROUPS } from '@/lib/categories/category';
import { formatCompactCents, formatRoundedCents } from '@/lib/money/formatMoney';
import { formatPercent } from '@/lib/money/formatNumber';
import type { ColumnProjection } from '@/lib/roadmap/projection';
import { COLUMN_IDS, type ColumnId } from '@/lib/roadmap/roadmapColumn';
import type { YearlyBudget } from '@/lib/roadmap/yearlyBudget';

import { ListSection } from '../ui/ListSection';
import { ComparisonHeader } from './ComparisonHeader';
import { ComparisonRow, type ComparisonCell } from './ComparisonRow';

/** From $1 million, a full amount is too wide for a quarter of a phone. */
const MINIMUM_COMPACT_CENTS = 100_000_000;
/** The narrowest screen, in points, that fits three six-digit amounts in a row. */
const MINIMUM_FULL_AMOUNT_WIDTH = 350;

interface ComparisonTableProps {
  projections: ColumnProjection[];
  onEdit: (columnId: ColumnId) => void;
}

/** The three columns side by side. It never scrolls sideways, so they compare at a glance. */
export function ComparisonTable({ projections, onEdit }: ComparisonTableProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const budgetsById = new Map(projections.map(({ column, budget }) => [column.id, budget]));

  function formatAmount(amountCents: number): string {
    const isCompact =
      width / fontScale < MINIMUM_FULL_AMOUNT_WIDTH ||
      Math.abs(amountCents) >= MINIMUM_COMPACT_CENTS;
    return isCompact ? formatCompactCents(amountCents) : formatRoundedCents(amountCents);
  }

  function listCells(
    getCell: (budget: YearlyBudget) => ComparisonCell | null,
  ): (ComparisonCell | null)[] {
    return COLUMN_IDS.map((id) => {
      const budget = budgetsById.get(id);
      return budget ? getCell(budget) : null;
    });
  }

  return (
    <ListSection title="Each year" dividerInset={0}>
      <ComparisonHeader savedColumnIds={[...budgetsById.keys()]} onEdit={onEdit} />
      <ComparisonRow
        label="Income"
        cells={listCells(({ incomeCents }) => ({ text: formatAmount(incomeCents) }))}
      />
      <ComparisonRow
        label="Taxes"
        cells={listCells(({ taxCents }) => ({ text: formatAmount(-taxCents) }))}
      />
      {SPENDING_GROUPS.map((group) => (
        <ComparisonRow
          key={group}
          label={CATEGORY_GROUP_LABELS[group]}
          cells={listCells((budget) => ({
            text: formatAmount(-budget.spendingCentsByGroup[group]),
          }))}
        />
      ))}
      <ComparisonRow
        isTotal
        label="Saved"
        cells={listCells(({ savedCents }) => ({
          text: formatAmount(savedCents),
          color: savedCents < 0 ? 'negative' : 'positive',
        }))}
      />
      <ComparisonRow
        label="Of income"
        cells={listCells(({ savedCents, incomeCents }) =>
          incomeCents > 0 ? { text: formatPercent(savedCents / incomeCents) } : null,
        )}
      />
    </ListSection>
  );
}
