import { useState, type ReactElement } from 'react';

import { MONTHS_PER_YEAR } from '@/lib/calculators/term';
import { formatRoundedCents } from '@/lib/money/formatMoney';
import { describeGrowth } from '@/lib/roadmap/formatRoadmap';
import { listColumnMilestones, type ColumnProjection } from '@/lib/roadmap/projection';
import { COLUMN_LABELS, type ColumnId } from '@/lib/roadmap/roadmapColumn';

import { AppText } from '../ui/AppText';
import { CardHeader } from '../ui/CardHeader';
import { EmptyState } from '../ui/EmptyState';
import { listOptions } from '../ui/listOptions';
import { SectionHeader } from '../ui/SectionHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StrongText } from '../ui/StrongText';
import { Surface } from '../ui/Surface';
import { MilestoneList } from './MilestoneList';
import { ProjectionChart } from './ProjectionChart';
import { TaxCard } from './TaxCard';

interface ColumnDetailsProps {
  /** The first is Current. */
  projections: ColumnProjection[];
  onEdit: (columnId: ColumnId) => void;
}

function renderTakeaway({ budget }: ColumnProjection): ReactElement {
  const monthlyText = formatRoundedCents(Math.abs(budget.savedCents) / MONTHS_PER_YEAR);
  return budget.savedCents < 0 ? (
    <AppText>
      This budget spends <StrongText color="negative">{monthlyText}</StrongText> a month more than
      you take home.
    </AppText>
  ) : (
    <AppText>
      This budget leaves <StrongText>{monthlyText}</StrongText> a month to put toward your goals,
      one at a time, near-term first.
    </AppText>
  );
}

/** One selectable column's projection, goals and taxes. */
export function ColumnDetails({ projections, onEdit }: ColumnDetailsProps): ReactElement {
  const [columnId, setColumnId] = useState<ColumnId>('current');
  const projection = projections.find(({ column }) => column.id === columnId);
  const label = COLUMN_LABELS[columnId];

  return (
    <>
      <SectionHeader title="A closer look" />
      <SegmentedControl
        label="Column"
        options={listOptions(COLUMN_LABELS)}
        value={columnId}
        onChange={setColumnId}
      />
      {projection ? (
        <>
          <Surface>
            <CardHeader
              title={`${label} net worth and goals`}
              caption={describeGrowth([projection])}
            />
            <ProjectionChart
              projections={[projection]}
              milestones={listColumnMilestones(projection)}
            />
            {renderTakeaway(projection)}
          </Surface>
          <MilestoneList projection={projection} current={projections[0]} />
          <TaxCard projection={projection} />
        </>
      ) : (
        <EmptyState
          icon="trending-up-outline"
          title={`${label} isn’t set up yet`}
          message="Try a different income or budget, and see how much sooner you’d reach your goals."
          action={{ label: 'Set it up', onPress: () => onEdit(columnId) }}
        />
      )}
    </>
  );
}
