import { Path } from '@shopify/react-native-skia';
import { extent } from 'd3-array';
import type { ReactElement } from 'react';

import type { ColorToken } from '@/constants/colors';

import { ChartFrame, type CartesianChartProps } from './ChartFrame';
import { buildAreaPath } from './chartPaths';
import { LineMark, type LineSeries } from './LineMark';

/** A shaded range: a percentile band of a fan chart, or a layer of a stacked area. */
export interface ChartBand {
  color: ColorToken;
  opacity: number;
  lowerValues: number[];
  upperValues: number[];
}

interface LineChartProps extends CartesianChartProps {
  series: LineSeries[];
  bands?: ChartBand[];
  /** The default is the range of `xValues`. */
  xDomain?: [number, number];
  /** The default covers every line, band and guide. */
  yDomain?: [number, number];
  /** `false` lets the default `yDomain` of a history start above 0. */
  includesZero?: boolean;
}

/** Lines over optional bands. Renders nothing without `xValues`. */
export function LineChart(props: LineChartProps): ReactElement | null {
  const { xValues, series, bands = [], yGuides = [], includesZero = true } = props;
  if (xValues.length === 0) return null;

  const [yMinimum = 0, yMaximum = 0] = extent([
    ...(includesZero ? [0] : []),
    ...series.flatMap(({ values }) => values),
    ...bands.flatMap(({ lowerValues, upperValues }) => [...lowerValues, ...upperValues]),
    ...yGuides.map(({ value }) => value),
  ]);

  return (
    <ChartFrame
      {...props}
      xDomain={props.xDomain ?? [xValues[0], xValues[xValues.length - 1]]}
      yDomain={props.yDomain ?? [yMinimum, yMaximum]}
      dotSeries={series}
      renderMarks={(layout, colors) => (
        <>
          {bands.map(({ color, opacity, lowerValues, upperValues }, index) => (
            <Path
              key={index}
              path={buildAreaPath(layout, xValues, upperValues, lowerValues)}
              color={colors[color]}
              opacity={opacity}
            />
          ))}
          {series.map((lineSeries, index) => (
            <LineMark
              key={index}
              scales={layout}
              colors={colors}
              xValues={xValues}
              series={lineSeries}
            />
          ))}
        </>
      )}
    />
  );
}
