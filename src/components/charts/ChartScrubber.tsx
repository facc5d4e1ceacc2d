import { bisectCenter } from 'd3-array';
import * as Haptics from 'expo-haptics';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '@/constants/colors';

import { HorizontalDragArea } from '../ui/HorizontalDragArea';
import { ChartDot } from './ChartDot';
import type { ChartLayout } from './chartLayout';
import { ChartTooltip, type TooltipContent } from './ChartTooltip';

/** The tooltip covers part of the chart, so it closes this long after the last movement. */
const TOOLTIP_TIMEOUT_MS = 8_000;

export interface ChartSeries {
  color: ColorToken;
  /** One value per x value. A line can end early with a shorter array. */
  values: number[];
}

export interface ScrubberProps {
  accessibilityLabel: string;
  /** Ascending. */
  xValues: number[];
  /** The series that get a dot at the selected x value. */
  dotSeries?: ChartSeries[];
  getTooltip: (index: number) => TooltipContent;
}

/** Owns the selected point, so that a drag does not redraw the canvas. */
export function ChartScrubber(props: ScrubberProps & { layout: ChartLayout }): ReactElement {
  const { layout, accessibilityLabel, xValues, dotSeries = [], getTooltip } = props;
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const tooltip = selectedIndex in xValues ? getTooltip(selectedIndex) : null;
  const x = layout.xScale(xValues[selectedIndex]);

  useEffect(() => {
    if (selectedIndex === -1) return undefined;
    const timer = setTimeout(() => setSelectedIndex(-1), TOOLTIP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [selectedIndex]);

  function selectIndex(index: number): void {
    if (index === selectedIndex || !(index in xValues)) return;
    void Haptics.selectionAsync();
    setSelectedIndex(index);
  }

  return (
    <HorizontalDragArea
      label={accessibilityLabel}
      valueText={tooltip ? formatTooltipText(tooltip) : undefined}
      onDrag={(dragX) => selectIndex(bisectCenter(xValues, layout.xScale.invert(dragX)))}
      onStep={(direction) => selectIndex(selectedIndex + direction)}
      style={StyleSheet.absoluteFill}
    >
      {dotSeries.map(
        ({ color, values }, index) =>
          selectedIndex in values && (
            <ChartDot key={index} x={x} y={layout.yScale(values[selectedIndex])} color={color} />
          ),
      )}
      {tooltip && <ChartTooltip {...tooltip} layout={layout} x={x} />}
    </HorizontalDragArea>
  );
}

function formatTooltipText({ title, rows }: TooltipContent): string {
  return [title, ...rows.map(({ label, value }) => `${label} ${value}`)].join(', ');
}
