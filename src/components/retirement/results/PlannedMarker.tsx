import type { ReactElement } from 'react';

import { ChartDot } from '@/components/charts/ChartDot';
import { ChartLabel } from '@/components/charts/ChartLabel';
import type { ChartLayout } from '@/components/charts/chartLayout';
import type { SpendingPoint } from '@/lib/retirement/analysis/spending';

const LABEL_WIDTH = 48;
/** Clears the handle when it covers the dot. */
const LABEL_OFFSET = 16;

interface PlannedMarkerProps {
  layout: ChartLayout;
  point: SpendingPoint;
  /** The amount at the handle. The label takes the other side of the dot. */
  selectedSpend: number;
}

/** The plan's own point on the success-by-spending curve. */
export function PlannedMarker({ layout, point, selectedSpend }: PlannedMarkerProps): ReactElement {
  const { plot, xScale, yScale } = layout;
  const x = xScale(point.monthlySpend);
  const y = yScale(point.successRate);
  const isLabelRight = selectedSpend < point.monthlySpend;
  return (
    <>
      <ChartDot x={x} y={y} color="textSecondary" />
      <ChartLabel
        isBold
        layout={layout}
        align={isLabelRight ? 'left' : 'right'}
        x={
          isLabelRight ? x + LABEL_OFFSET / 2 : Math.max(x - LABEL_OFFSET, plot.left + LABEL_WIDTH)
        }
        y={Math.min(isLabelRight ? y - 6 : y + 12, plot.bottom - 14)}
        color="textSecondary"
      >
        Planned
      </ChartLabel>
    </>
  );
}
