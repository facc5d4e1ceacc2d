import type { ReactElement } from 'react';

import { formatRoundedCents } from '@/lib/money/formatMoney';
import { describeGrowth } from '@/lib/roadmap/formatRoadmap';
import type { ColumnProjection } from '@/lib/roadmap/projection';
import { COLUMN_LABELS } from '@/lib/roadmap/roadmapColumn';

import { ChartLegend } from '../charts/ChartLegend';
import { AppText } from '../ui/AppText';
import { CardHeader } from '../ui/CardHeader';
import { StrongText } from '../ui/StrongText';
import { Surface } from '../ui/Surface';
import { COLUMN_COLORS } from './columnColors';
import { ProjectionChart } from './ProjectionChart';

function renderTakeaway(first: ColumnProjection, last: ColumnProjection): ReactElement {
  if (first === last) {
    return (
      <AppText>
        Set up Near-term or Stretch below to see what a raise or a leaner budget would change.
      </AppText>
    );
  }
  const firstLabel = COLUMN_LABELS[first.column.id];
  const lastLabel = COLUMN_LABELS[last.column.id];
  const differenceCents = last.finalCents - first.finalCents;
  if (differenceCents === 0)
    return <AppText>{`${lastLabel} ends level with ${firstLabel}.`}</AppText>;
  return (
    <AppText>
      {lastLabel} ends <StrongText>{formatRoundedCents(Math.abs(differenceCents))}</StrongText>{' '}
      {differenceCents > 0 ? 'ahead of' : 'behind'} {firstLabel}.
    </AppText>
  );
}

/** Every column's projection in one chart. `projections` is not empty. */
export function ComparisonCard({ projections }: { projections: ColumnProjection[] }): ReactElement {
  return (
    <Surface>
      <CardHeader title="Net worth in 10 years" caption={describeGrowth(projections)} />
      <ProjectionChart projections={projections} />
      <ChartLegend
        items={projections.map(({ column, finalCents }) => ({
          label: COLUMN_LABELS[column.id],
          color: COLUMN_COLORS[column.id],
          value: formatRoundedCents(finalCents),
        }))}
      />
      {renderTakeaway(projections[0], projections[projections.length - 1])}
    </Surface>
  );
}
