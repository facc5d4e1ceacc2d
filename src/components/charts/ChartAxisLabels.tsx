import type { ReactElement } from 'react';

import { ChartLabel } from './ChartLabel';
import { MARKER_ROW_HEIGHT, type ChartGeometry, type ChartLayout } from './chartLayout';

export interface ChartLayerProps {
  geometry: ChartGeometry;
  layout: ChartLayout;
}

/** The text of the axes and guides. */
export function ChartAxisLabels({ geometry, layout }: ChartLayerProps): ReactElement {
  const { xAxis, yAxis, xGuides = [], yGuides = [] } = geometry;
  const { plot, xScale, yScale } = layout;
  return (
    <>
      {yAxis &&
        layout.yTicks.map((tick) => (
          <ChartLabel key={tick} layout={layout} x={plot.left - 5} y={yScale(tick)} align="right">
            {yAxis.formatValue(tick)}
          </ChartLabel>
        ))}
      {layout.xTicks.map((tick) => (
        <ChartLabel key={tick} layout={layout} x={xScale(tick)} y={plot.bottom + 14}>
          {xAxis.formatValue(tick)}
        </ChartLabel>
      ))}
      {xGuides.map(({ value, label, color = 'textSecondary' }, index) => (
        <ChartLabel
          key={index}
          isBold
          layout={layout}
          x={xScale(value) - 2}
          y={(index + 0.5) * MARKER_ROW_HEIGHT}
          align="left"
          color={color}
        >
          {label}
        </ChartLabel>
      ))}
      {yGuides.map(({ value, label, color, labelSide = 'right' }, index) => (
        // Labels alternate above and below their lines, so that two close guides stay legible.
        <ChartLabel
          key={index}
          isBold
          layout={layout}
          x={plot[labelSide]}
          y={yScale(value) + (index % 2 === 0 ? -10 : 10)}
          align={labelSide}
          color={color}
        >
          {label}
        </ChartLabel>
      ))}
    </>
  );
}
