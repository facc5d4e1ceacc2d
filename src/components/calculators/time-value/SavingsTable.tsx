import { useState, type ReactElement } from 'react';

import type { SavingsResult } from '@/lib/calculators/savingsCalculator';
import { formatDuration } from '@/lib/calculators/term';
import { formatRoundedCents } from '@/lib/money/formatMoney';
import { formatNumber } from '@/lib/money/formatNumber';

import { ActionButton } from '../../ui/ActionButton';
import { Column } from '../../ui/Column';
import { DataTable } from '../../ui/DataTable';
import { SectionHeader } from '../../ui/SectionHeader';
import { Surface } from '../../ui/Surface';
import { selectTimeUnit } from '../timeAxis';

const COLLAPSED_ROW_COUNT = 6;

export function SavingsTable({ result }: { result: SavingsResult }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isDeposit = result.direction === 'deposit';
  const timeUnit = selectTimeUnit(result.finalPoint.monthCount);
  const points = result.points.slice(1);
  const shownPoints = isExpanded ? points : points.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Column gap="sm">
      <SectionHeader title="Over time" caption="Running totals" />
      <Surface isFlush>
        <DataTable
          columnTitles={[timeUnit.name, isDeposit ? 'Put in' : 'Taken out', 'Growth', 'Balance']}
          rows={shownPoints.map((point) => ({
            key: point.monthCount,
            isEmphasized: point === result.finalPoint,
            cells: [
              formatNumber(point.monthCount / timeUnit.monthCount, 1),
              formatRoundedCents(isDeposit ? point.contributedCents : point.withdrawnCents),
              formatRoundedCents(point.growthCents),
              formatRoundedCents(point.balanceCents),
            ],
          }))}
        />
      </Surface>
      {points.length > COLLAPSED_ROW_COUNT && (
        <ActionButton
          label={
            isExpanded ? 'Show less' : `Show all ${formatDuration(result.finalPoint.monthCount)}`
          }
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          variant="secondary"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Column>
  );
}
