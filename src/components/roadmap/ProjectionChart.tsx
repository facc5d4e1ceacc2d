import { range } from 'd3-array';
import type { ReactElement } from 'react';

import { useToday } from '@/hooks/app/useToday';
import { MONTHS_PER_YEAR } from '@/lib/calculators/term';
import { getYearOfDate } from '@/lib/dates/calendarDate';
import { formatCompactCents, formatRoundedCents } from '@/lib/money/formatMoney';
import { formatProjectedMonth } from '@/lib/roadmap/formatRoadmap';
import {
  PROJECTION_MONTH_COUNT,
  type ColumnProjection,
  type Milestone,
} from '@/lib/roadmap/projection';
import { COLUMN_LABELS } from '@/lib/roadmap/roadmapColumn';

import { ChartDot } from '../charts/ChartDot';
import { MARKER_ROW_HEIGHT, type ChartGuide } from '../charts/chartLayout';
import type { TooltipContent } from '../charts/ChartTooltip';
import { LineChart } from '../charts/LineChart';
import { COLUMN_COLORS } from './columnColors';

const PLOT_HEIGHT = 180;
const MAXIMUM_LABEL_LENGTH = 22;
const MONTH_COUNTS = range(PROJECTION_MONTH_COUNT + 1);
const TICKS = [0, PROJECTION_MONTH_COUNT / 2, PROJECTION_MONTH_COUNT];

interface ProjectionChartProps {
  projections: ColumnProjection[];
  /** The goals to mark. */
  milestones?: Milestone[];
}

function truncateLabel(title: string): string {
  const characters = [...title];
  if (characters.length <= MAXIMUM_LABEL_LENGTH) return title;
  return `${characters.slice(0, MAXIMUM_LABEL_LENGTH - 1).join('')}…`;
}

export function ProjectionChart({
  projections,
  milestones = [],
}: ProjectionChartProps): ReactElement {
  const today = useToday();
  const guides = milestones.flatMap(({ goal, monthCount }): ChartGuide[] =>
    monthCount === null ? [] : [{ value: monthCount, label: truncateLabel(goal.title) }],
  );
  const markedMonthCounts = [...guides.map(({ value }) => value), PROJECTION_MONTH_COUNT];

  function getTooltip(monthCount: number): TooltipContent {
    return {
      title: monthCount === 0 ? 'Today' : formatProjectedMonth(monthCount, today),
      rows: projections.map(({ column, netWorthCents }) => ({
        label: COLUMN_LABELS[column.id],
        value: formatRoundedCents(netWorthCents[monthCount]),
      })),
    };
  }

  const finalTexts = getTooltip(PROJECTION_MONTH_COUNT).rows.map(
    ({ label, value }) => `${label} ${value}`,
  );
  return (
    <LineChart
      accessibilityLabel={`Net worth in 10 years: ${finalTexts.join(', ')}`}
      height={PLOT_HEIGHT + guides.length * MARKER_ROW_HEIGHT}
      xValues={MONTH_COUNTS}
      series={projections.map(({ column, netWorthCents }, index) => ({
        values: netWorthCents,
        color: COLUMN_COLORS[column.id],
        hasFill: index === projections.length - 1,
      }))}
      xAxis={{
        ticks: TICKS,
        formatValue: (monthCount) => String(getYearOfDate(today) + monthCount / MONTHS_PER_YEAR),
      }}
      yAxis={{ formatValue: (cents) => formatCompactCents(cents) }}
      xGuides={guides}
      getTooltip={getTooltip}
      renderOverlay={({ xScale, yScale }) =>
        projections.flatMap(({ column, netWorthCents }) =>
          markedMonthCounts.map((monthCount, index) => (
            <ChartDot
              key={`${column.id}:${index}`}
              x={xScale(monthCount)}
              y={yScale(netWorthCents[monthCount])}
              color={COLUMN_COLORS[column.id]}
            />
          )),
        )
      }
    />
  );
}
