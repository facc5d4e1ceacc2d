import { RoundedRect } from '@shopify/react-native-skia';
import { extent } from 'd3-array';
import { stack, stackOffsetDiverging } from 'd3-shape';
import type { ReactElement } from 'react';

import type { ColorToken } from '@/constants/colors';

import { ChartFrame, type CartesianChartProps } from './ChartFrame';
import { ChartLabel } from './ChartLabel';
import type { ChartSeries } from './ChartScrubber';

const BAR_WIDTH_FRACTION = 0.8;
const MAXIMUM_BAR_WIDTH = 44;

interface BarChartProps extends CartesianChartProps {
  /** Stacked in order, from 0. Negative values stack downward. */
  series: ChartSeries[];
  highlightedBar?: { index: number; color: ColorToken };
  /** Text above each bar. */
  barLabels?: string[];
  /** The top of the scale. The default is the tallest bar. */
  yMaximum?: number;
}

/** One bar per x value. `xValues` are consecutive integers, such as ages or indexes. */
export function BarChart(props: BarChartProps): ReactElement | null {
  const { xValues, series, highlightedBar, barLabels = [] } = props;
  if (xValues.length === 0) return null;

  const layers = stack<number, ChartSeries>()
    .keys(series)
    .value((barIndex, { values }) => values[barIndex] ?? 0)
    .offset(stackOffsetDiverging)(xValues.keys());
  const [yMinimum = 0, yMaximum = 0] = extent(layers.flat(2));

  return (
    <ChartFrame
      {...props}
      xDomain={[xValues[0] - 0.5, xValues[xValues.length - 1] + 0.5]}
      yDomain={[yMinimum, props.yMaximum ?? yMaximum]}
      renderMarks={({ xScale, yScale }, colors) => {
        const width = Math.min(MAXIMUM_BAR_WIDTH, (xScale(1) - xScale(0)) * BAR_WIDTH_FRACTION);
        return layers.flatMap((layer) =>
          layer.map(
            ([lower, upper], barIndex) =>
              upper > lower && (
                <RoundedRect
                  key={`${layer.index}-${barIndex}`}
                  x={xScale(xValues[barIndex]) - width / 2}
                  y={yScale(upper)}
                  width={width}
                  height={Math.max(0.5, yScale(lower) - yScale(upper) - 0.5)}
                  r={Math.min(5, width / 4)}
                  color={
                    colors[
                      barIndex === highlightedBar?.index ? highlightedBar.color : layer.key.color
                    ]
                  }
                />
              ),
          ),
        );
      }}
      renderOverlay={(layout) => (
        <>
          {barLabels.map((label, barIndex) => (
            <ChartLabel
              key={barIndex}
              layout={layout}
              x={layout.xScale(xValues[barIndex])}
              y={layout.yScale(Math.max(...layers.map((layer) => layer[barIndex][1]))) - 10}
              isBold={barIndex === highlightedBar?.index}
            >
              {label}
            </ChartLabel>
          ))}
          {props.renderOverlay?.(layout)}
        </>
      )}
    />
  );
}
