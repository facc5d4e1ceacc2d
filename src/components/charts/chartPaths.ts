import { area, curveMonotoneX, line } from 'd3-shape';

import type { ChartLayout } from './chartLayout';

export type ChartScales = Pick<ChartLayout, 'xScale' | 'yScale'>;

/** Returns the SVG path through `values`. The monotone curve never overshoots a data point. */
export function buildLinePath(
  { xScale, yScale }: ChartScales,
  xValues: number[],
  values: number[],
): string {
  const generatePath = line<number>((_, index) => xScale(xValues[index]), yScale);
  return generatePath.curve(curveMonotoneX)(values) ?? '';
}

/** Returns the SVG path of the area under `upperValues`, down to `lowerValues` or the x axis. */
export function buildAreaPath(
  { xScale, yScale }: ChartScales,
  xValues: number[],
  upperValues: number[],
  lowerValues?: number[],
): string {
  const generatePath = area<number>(
    (_, index) => xScale(xValues[index]),
    (_, index) => yScale(lowerValues?.[index] ?? yScale.domain()[0]),
    yScale,
  );
  return generatePath.curve(curveMonotoneX)(upperValues) ?? '';
}
