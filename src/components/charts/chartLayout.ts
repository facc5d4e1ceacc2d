import { max } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';

import type { ColorToken } from '@/constants/colors';

import { estimateTextWidth } from '../ui/estimateTextWidth';

const X_AXIS_HEIGHT = 22;
const Y_LABEL_GAP = 8;
const EDGE_PADDING = 8;
const MINIMUM_X_LABEL_GAP = 20;
const MAXIMUM_Y_TICK_COUNT = 5;
export const MARKER_ROW_HEIGHT = 16;

export interface ChartAxis {
  formatValue: (value: number) => string;
  /** Replaces the round ticks that the chart would choose. */
  ticks?: number[];
}

/** A dashed, labelled line: vertical for an event, horizontal for a threshold. */
export interface ChartGuide {
  value: number;
  label: string;
  color?: ColorToken;
  /** The end of a horizontal guide that has the label. The default is `right`. */
  labelSide?: 'left' | 'right';
}

export interface ChartGeometry {
  height: number;
  xDomain: [number, number];
  /** Extended to round numbers. */
  yDomain: [number, number];
  xAxis: ChartAxis;
  /** Omitted only when each mark is labelled with its value. */
  yAxis?: ChartAxis;
  xGuides?: ChartGuide[];
  yGuides?: ChartGuide[];
}

export interface ChartLayout {
  width: number;
  plot: { left: number; right: number; top: number; bottom: number };
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
  xTicks: number[];
  yTicks: number[];
}

/** Gives a flat series or a single point a range to be drawn in. */
function widenEmptyDomain([low, high]: [number, number]): [number, number] {
  if (high > low) return [low, high];
  const padding = Math.abs(low) / 10;
  return low === 0 ? [0, 1] : [low - padding, low + padding];
}

/** Drops each tick whose label equals that of the previous tick. */
function removeRepeatedLabels(ticks: number[], { formatValue }: ChartAxis): number[] {
  return ticks.filter(
    (tick, index) => index === 0 || formatValue(tick) !== formatValue(ticks[index - 1]),
  );
}

/** Extends the domain to round numbers, unless a slight excess would add an almost empty band. */
function roundDomain(yScale: ChartLayout['yScale'], tickCount: number): number[] {
  const maximum = yScale.domain()[1];
  const ticks = yScale.nice(tickCount).ticks(tickCount);
  const [secondLastTick, lastTick] = ticks.slice(-2);
  const isTopBandUsed = maximum - secondLastTick > (lastTick - secondLastTick) / 4;
  if (isTopBandUsed || ticks.length <= 3) return ticks;
  yScale.domain([ticks[0], maximum]);
  return ticks.slice(0, -1);
}

function selectXTicks(xScale: ChartLayout['xScale'], xAxis: ChartAxis): number[] {
  const [left, right] = xScale.range();
  const labelWidth = estimateTextWidth(xAxis.formatValue(Math.floor(xScale.domain()[1])), 'axis');
  const maximumCount = Math.max(2, Math.floor((right - left) / (labelWidth + MINIMUM_X_LABEL_GAP)));
  const ticks = xAxis.ticks ?? xScale.ticks(5).filter(Number.isInteger);
  const stride = Math.ceil(ticks.length / maximumCount);
  return ticks.filter((_, index) => index % stride === 0);
}

export function calculateChartLayout(geometry: ChartGeometry, width: number): ChartLayout {
  const { height, xDomain, yDomain, xAxis, yAxis, xGuides = [] } = geometry;
  const yScale = scaleLinear().domain(widenEmptyDomain(yDomain));
  let yTicks: number[] = [];
  if (yAxis) {
    const tickCount =
      [4, 3].find(
        (count) => yScale.copy().nice(count).ticks(count).length <= MAXIMUM_Y_TICK_COUNT,
      ) ?? 2;
    yTicks = yAxis.ticks ?? removeRepeatedLabels(roundDomain(yScale, tickCount), yAxis);
  }
  const yLabelWidth = max(yTicks, (tick) =>
    estimateTextWidth(yAxis?.formatValue(tick) ?? '', 'axis'),
  );

  const plot = {
    left: yLabelWidth === undefined ? 0 : yLabelWidth + Y_LABEL_GAP,
    right: yAxis ? width - EDGE_PADDING / 2 : width,
    top: EDGE_PADDING + MARKER_ROW_HEIGHT * (yAxis ? xGuides.length : 1),
    bottom: height - X_AXIS_HEIGHT,
  };
  const xScale = scaleLinear(xDomain, [plot.left, plot.right]);
  yScale.range([plot.bottom, plot.top]);
  return { width, plot, xScale, yScale, xTicks: selectXTicks(xScale, xAxis), yTicks };
}

/** Returns the left edge of a box of `boxWidth` centered on `x` and kept inside the chart. */
export function clampBoxLeft(layout: ChartLayout, x: number, boxWidth: number): number {
  return Math.max(0, Math.min(layout.width - boxWidth, x - boxWidth / 2));
}
